import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Children side by side, wrapping. With `fill`, they share the width, each at least that many points. */
export default function Row({ children, fill, spread, gap, align, style }) {
  const cell = { flexGrow: 1, flexShrink: 1, flexBasis: fill };
  return (
    <View
      style={[
        styles.row,
        gap !== undefined && { gap },
        align && { alignItems: align },
        spread && styles.spread,
        style,
      ]}
    >
      {fill
        ? Children.toArray(children).map((child) => (
            <View key={child.key} style={cell}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  spread: { justifyContent: "space-between" },
});
