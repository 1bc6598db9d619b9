import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "../../constants/theme.js";

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export default function Touchable({ role = "button", style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      {...props}
      style={({ pressed, hovered }) => [
        styles.target,
        style,
        hovered && styles.hovered,
        (pressed || disabled) && styles.dimmed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH },
  hovered: { opacity: 0.97 },
  dimmed: { opacity: 0.55 },
});
