import { StyleSheet, View } from "react-native";
import IconTile from "./IconTile";
import Text from "./Text";

export default function EmptyState({ icon = "file-tray-outline", title, message, children }) {
  return (
    <View style={styles.empty}>
      <IconTile name={icon} tone="info" />
      <Text kind="strong" style={styles.centred}>
        {title}
      </Text>
      {message ? (
        <Text kind="small" muted style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", gap: 10, paddingVertical: 32, paddingHorizontal: 16 },
  centred: { textAlign: "center", maxWidth: 420 },
});
