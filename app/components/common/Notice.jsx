import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "./Icon";
import Text from "./Text";

const ICONS = {
  info: "information-circle",
  neutral: "information-circle",
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
};

/** A tinted message. Buttons or more text go in as children. */
export default function Notice({ tone = "info", icon = ICONS[tone], title, message, children }) {
  const { text, background } = useTheme().tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: background, borderColor: `${text}40` }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.body}>
        {title ? (
          <Text kind="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text kind="small" tone={tone}>
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: 10, padding: 12, borderRadius: 12, borderWidth: 1 },
  body: { flex: 1, gap: 6, justifyContent: "center" },
});
