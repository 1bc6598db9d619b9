import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../../constants/theme.js";
import Text from "./Text";
import Touchable from "./Touchable";

/** Two or three short `{value, label, name, tone}` answers on one line. They keep their place when one is chosen. */
export default function Segments({ options, value, onChange }) {
  const { colors, tones } = useTheme();
  return (
    <View style={styles.row}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.name}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              index === 0 ? styles.first : styles.joined,
              index === options.length - 1 && styles.last,
              { borderColor: colors.field },
              isChosen && { backgroundColor: tones[option.tone].text },
            ]}
          >
            <Text kind="label" style={[styles.label, isChosen && { color: colors.onPrimary }]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderWidth: 1,
  },
  first: { borderTopLeftRadius: RADIUS.control, borderBottomLeftRadius: RADIUS.control },
  joined: { borderLeftWidth: 0 },
  last: { borderTopRightRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  label: { textAlign: "center" },
});
