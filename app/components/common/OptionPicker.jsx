import { Picker } from "@react-native-picker/picker";

/** The platform's own picker. `placeholder` names the choice of nothing, which is null. */
export default function OptionPicker({ label, options, value, placeholder, onChange, ...props }) {
  const items =
    placeholder === undefined ? options : [{ value: "", label: placeholder }, ...options];
  return (
    <Picker
      aria-label={label}
      selectedValue={value ?? ""}
      onValueChange={(_, index) => onChange(items[index].value === "" ? null : items[index].value)}
      {...props}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} label={item.label} value={item.value} />
      ))}
    </Picker>
  );
}
