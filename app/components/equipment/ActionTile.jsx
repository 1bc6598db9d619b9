import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Card from "../common/Card";
import Icon from "../common/Icon";
import Text from "../common/Text";

/** One of a device's actions, in a grid of them. */
export default function ActionTile({ label, icon, onPress }) {
  const { colors } = useTheme();
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} color={colors.primary} />
      <Text kind="caption" tone="info" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 2,
    paddingVertical: 10,
    borderRadius: 12,
  },
  label: { textAlign: "center" },
});
