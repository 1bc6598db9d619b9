import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { RADIUS } from "../../constants/theme.js";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Card({ title, accessory, onPress, children, style, ...props }) {
  const { colors } = useTheme();
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      onPress={onPress}
      {...props}
      style={[styles.card, { backgroundColor: colors.card, borderColor: colors.border }, style]}
    >
      {title ? (
        <Row spread>
          <Text kind="heading" style={styles.title}>
            {title}
          </Text>
          {accessory}
        </Row>
      ) : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.05)",
  },
  title: { flexShrink: 1 },
});
