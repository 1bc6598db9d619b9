import { StyleSheet, View } from "react-native";
import Text from "./Text";

/** A label over a control that is outside a form. */
export default function Labelled({ label, children }) {
  return (
    <View style={styles.field}>
      <Text kind="label">{label}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
