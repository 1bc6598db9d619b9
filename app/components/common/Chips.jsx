import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../../constants/theme.js";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

/** A few `{value, label}` choices, all in view. When `value` is a list, several can be chosen. */
export default function Chips({ options, value, onChange }) {
  const { colors, tones } = useTheme();
  const isMany = Array.isArray(value);
  const toggled = (item) =>
    value.includes(item) ? value.filter((other) => other !== item) : [...value, item];

  return (
    <Row>
      {options.map((option) => {
        const isChosen = isMany ? value.includes(option.value) : value === option.value;
        const { text, background } = tones[option.tone ?? "info"];
        const skin = isChosen
          ? { backgroundColor: background, borderColor: text }
          : { backgroundColor: colors.card, borderColor: colors.field };
        return (
          <Touchable
            key={String(option.value)}
            role={isMany ? "checkbox" : "radio"}
            aria-checked={isChosen}
            aria-label={option.name ?? option.label}
            onPress={() => onChange(isMany ? toggled(option.value) : option.value)}
            style={[styles.chip, skin]}
          >
            {isChosen && <Icon name="checkmark" size={16} color={text} />}
            <Text kind="label" style={[styles.label, isChosen && { color: text }]}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
