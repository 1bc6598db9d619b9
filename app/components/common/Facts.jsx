import { StyleSheet, View } from "react-native";
import Row from "./Row";
import Text from "./Text";

/** `[label, value]` pairs in a grid. A value may be an element; an empty one shows a dash. */
export default function Facts({ items }) {
  return (
    <Row gap={12} align="flex-start">
      {items.filter(Boolean).map(([label, value]) => (
        <View key={label} style={styles.fact}>
          <Text kind="small" muted>
            {label}
          </Text>
          {value && typeof value === "object" ? (
            <Row>{value}</Row>
          ) : (
            <Text selectable>{value === 0 ? 0 : value || "—"}</Text>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { width: "46%", flexGrow: 1, gap: 2 } });
