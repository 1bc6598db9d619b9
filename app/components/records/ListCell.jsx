import { View } from "react-native";

/** What FlashList puts each row in. */
export default View;
