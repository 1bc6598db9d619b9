import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "react-native-paper";

/** Decoration only: the control around it carries the accessible name. */
export default function Icon({ name, size = 22, color }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.muted} aria-hidden />;
}
