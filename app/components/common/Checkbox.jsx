import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Checkbox({ label, value, onChange, disabled }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(value)}
      aria-label={label}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={26}
        color={value ? colors.primary : colors.muted}
      />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10 },
  label: { flex: 1 },
});
