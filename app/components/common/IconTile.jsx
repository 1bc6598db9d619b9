import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { TOUCH } from "../../constants/theme.js";
import Icon from "./Icon";

export default function IconTile({ name, tone }) {
  const { colors, tones } = useTheme();
  const { text, background } = tones[tone] ?? { text: colors.primary, background: colors.tint };
  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon name={name} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
  },
});
