import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

// The stack would hide a covered screen with `display: none`, which throws its layout away and
// tells its list that every row fits. It leaves those beneath a transparent modal alone.
export const presentation = "transparentModal";

/** Out of sight and of the keyboard's reach, but laid out, so that coming back costs nothing. */
function Cover({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const screenLayout = ({ children }) => <Cover>{children}</Cover>;

const styles = StyleSheet.create({
  scene: { flex: 1, contain: "strict" },
  covered: CSS.supports("content-visibility", "hidden")
    ? { contentVisibility: "hidden" }
    : { visibility: "hidden" },
});
