import { Text as PlainText } from "react-native";
import { useTheme } from "react-native-paper";

const VARIANTS = {
  display: "displaySmall",
  figure: "headlineSmall",
  title: "titleLarge",
  heading: "titleMedium",
  strong: "titleSmall",
  body: "bodyMedium",
  small: "bodySmall",
  label: "labelMedium",
  caption: "labelSmall",
};
const HEADING_LEVELS = { display: 1, title: 1, heading: 2 };

export default function Text({ kind = "body", muted, tone, style, ...props }) {
  const { colors, fonts, tones } = useTheme();
  const color = tones[tone]?.text ?? (muted ? colors.muted : colors.text);
  const heading = HEADING_LEVELS[kind] && { role: "heading", "aria-level": HEADING_LEVELS[kind] };
  return <PlainText {...heading} {...props} style={[fonts[VARIANTS[kind]], { color }, style]} />;
}
