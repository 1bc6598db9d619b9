import ListRow from "../../components/common/ListRow";
import Screen from "../../components/common/Screen";
import useGo from "../../hooks/useGo.js";
import useRouteSlots from "../../hooks/useRouteSlots.js";
import useWording from "../../hooks/useWording.js";

const byOrder = (a, b) => (a.order ?? 100) - (b.order ?? 100);

/** Every route's `settingsItem`, those with an `order` first. */
export default function SettingsScreen() {
  const { t } = useWording();
  const go = useGo();
  return (
    <Screen>
      {useRouteSlots("settingsItem")
        .sort(byOrder)
        .map(({ route, label, icon }) => (
          <ListRow key={route} icon={icon} title={t(label)} onPress={() => go(route)} />
        ))}
      <ListRow
        icon="language-outline"
        title={t("Language and password")}
        onPress={() => go("Account")}
      />
    </Screen>
  );
}
