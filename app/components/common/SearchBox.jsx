import { StyleSheet, View } from "react-native";
import Icon from "./Icon";
import Input from "./Input";

export default function SearchBox({ label, ...props }) {
  return (
    <View style={styles.box}>
      <Input
        label={label}
        placeholder={label}
        role="searchbox"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: { paddingLeft: 40 },
  icon: { position: "absolute", left: 12, pointerEvents: "none" },
});
