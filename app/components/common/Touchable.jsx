import { Pressable, StyleSheet } from "react-native";
import { TOUCH } from "../../constants/theme.js";

/** The key that works a control of each role, where react-native-web does not already listen for it. */
const KEYS = { link: "Enter", checkbox: " ", radio: " ", tab: " " };

/** Anything that can be tapped: big enough for a thumb, and dimmed while pressed. */
export default function Touchable({ role = "button", style, disabled, ...props }) {
  function onKeyDown(event) {
    if (disabled || event.key !== KEYS[role]) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={KEYS[role] && onKeyDown}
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
