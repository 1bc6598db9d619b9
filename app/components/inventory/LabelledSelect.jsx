import { StyleSheet, View } from "react-native";
import Select from "../common/Select";
import Text from "../common/Text";

/** A drop-down with its label, outside a form. */
export default function LabelledSelect({ hint, ...select }) {
  return (
    <View style={styles.field}>
      <Text kind="label">{select.label}</Text>
      <Select {...select} />
      {hint ? (
        <Text kind="small" muted numberOfLines={1}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 4 } });
