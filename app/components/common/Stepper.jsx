import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** Numbered steps across the top. Those before `current` are ticked, unless `isDone(index)` says otherwise. */
export default function Stepper({ steps, current, onSelect, isDone = (index) => index < current }) {
  const { colors } = useTheme();
  const link = (isShown, isReached) => [
    styles.link,
    isShown && { backgroundColor: isReached ? colors.primary : colors.border },
  ];

  return (
    <View style={styles.steps}>
      {steps.map((label, index) => {
        const isLit = index === current || isDone(index);
        return (
          <View
            key={label}
            aria-current={!onSelect && index === current ? "step" : undefined}
            style={styles.step}
          >
            <View style={styles.track}>
              <View style={link(index > 0, index <= current)} />
              <View
                style={[
                  styles.disc,
                  {
                    borderColor: isLit ? colors.primary : colors.field,
                    backgroundColor: isLit ? colors.primary : colors.card,
                  },
                ]}
              >
                {isDone(index) && index !== current ? (
                  <Icon name="checkmark" size={18} color={colors.onPrimary} />
                ) : (
                  <Text kind="label" style={{ color: isLit ? colors.onPrimary : colors.muted }}>
                    {index + 1}
                  </Text>
                )}
              </View>
              <View style={link(index < steps.length - 1, index < current)} />
            </View>
            <Text kind="caption" muted tone={index === current && "info"} style={styles.label}>
              {label}
            </Text>
            {onSelect && (
              <Touchable
                aria-label={label}
                aria-current={index === current ? "step" : undefined}
                onPress={() => onSelect(index)}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: "row" },
  step: { flex: 1, gap: 4 },
  track: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1, height: 2 },
  disc: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  label: { textAlign: "center" },
});
