import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import useLive from "../../hooks/useLive.js";
import useObserved from "../../hooks/useObserved.js";
import useWording from "../../hooks/useWording.js";
import Card from "../common/Card";
import IconTile from "../common/IconTile";
import Text from "../common/Text";
import Touchable from "../common/Touchable";

/**
 * A route's `homeCount`, opening its list: how many records match `where(workplace)`, or what
 * `count(store, workplace)` gives.
 */
export default function CountCard({ route, params, label, icon, entity, where, count, Caveat }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const go = useGo();
  const workplace = useWorkplace();
  const { isComplete } = useObserved(workplace.engine.status);
  const filter = { where: where?.(workplace) };
  const { data } = useLive(
    [entity].flat(),
    (store) => (count ? count(store, workplace) : store.count(entity, filter)),
    [filter, workplace.today, workplace.user],
  );
  const figure = isComplete && data !== undefined ? data : "…";

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${t(label)}: ${figure}`}
        onPress={() => go(route, params)}
        style={styles.count}
      >
        <IconTile name={icon} />
        <Text kind="small" muted style={styles.label}>
          {t(label)}
        </Text>
        <Text kind="figure" style={{ color: colors.primary }}>
          {figure}
        </Text>
      </Touchable>
      {Caveat && <Caveat />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4, padding: 14 },
  label: { marginTop: 6 },
  count: { gap: 4, margin: -14, padding: 14 },
});
