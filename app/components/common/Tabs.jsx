import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Strip from "./Strip";
import Text from "./Text";
import Touchable from "./Touchable";

/** Underlined tabs. `options` are `{value, label}`. */
export default function Tabs({ options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.rule, { borderColor: colors.border }]}>
      <Strip role="tablist">
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isChosen && { borderColor: colors.primary }]}
            >
              <Text kind="label" muted tone={isChosen && "info"}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1 },
  tab: {
    justifyContent: "center",
    paddingHorizontal: 12,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
});
