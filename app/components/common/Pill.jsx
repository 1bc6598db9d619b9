import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../../constants/theme.js";
import useWording from "../../hooks/useWording.js";
import Icon from "./Icon";
import Text from "./Text";

/** Give it `of`, an entry of a label table, or a translated `label` and a `tone`. */
export default function Pill({ of, label, tone = of?.tone ?? "neutral", icon }) {
  const { t } = useWording();
  const { text, background } = useTheme().tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text kind="caption" tone={tone} style={styles.label}>
        {label ?? t(of?.label)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
