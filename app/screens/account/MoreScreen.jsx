import { useContext } from "react";
import ListRow from "../../components/common/ListRow";
import Screen from "../../components/common/Screen";
import { RouterContext } from "../../contexts/RouterContext.js";
import useWording from "../../hooks/useWording.js";

/** On a phone, the menu items that have no tab. */
export default function MoreScreen() {
  const { t } = useWording();
  const { routes, tabs, go } = useContext(RouterContext);
  return (
    <Screen>
      {routes
        .filter((route) => route.menu !== undefined && !tabs.includes(route))
        .map(({ name, icon, title }) => (
          <ListRow key={name} icon={`${icon}-outline`} title={t(title)} onPress={() => go(name)} />
        ))}
    </Screen>
  );
}
