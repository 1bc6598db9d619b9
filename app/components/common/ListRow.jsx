import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Card from "./Card";
import Icon from "./Icon";
import IconTile from "./IconTile";
import Row from "./Row";
import Text from "./Text";

/** One item of any list: a title, lines of detail, and pills as children. */
export default function ListRow({
  title,
  lines = [],
  icon,
  tone,
  selected,
  accessory,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={[styles.row, selected && { borderColor: colors.primary }]}>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.body}>
        <Text kind="strong" numberOfLines={2}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} kind="small" muted numberOfLines={2}>
            {line}
          </Text>
        ))}
        {children ? <Row style={styles.pills}>{children}</Row> : null}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-forward" size={18} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", padding: 12, borderRadius: 12 },
  body: { flex: 1, gap: 2 },
  pills: { gap: 6, marginTop: 4 },
});
