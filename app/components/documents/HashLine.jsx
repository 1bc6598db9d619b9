import { View } from "react-native";
import Text from "../common/Text";

export default function HashLine({ label, hash }) {
  return (
    <View>
      <Text kind="small" muted>
        {label}
      </Text>
      <Text kind="caption" selectable>
        {hash}
      </Text>
    </View>
  );
}
