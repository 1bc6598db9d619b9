import Labelled from "../common/Labelled";
import Select from "../common/Select";
import Text from "../common/Text";

/** A drop-down with its label, outside a form. */
export default function LabelledSelect({ hint, ...select }) {
  return (
    <Labelled label={select.label}>
      <Select {...select} />
      {hint ? (
        <Text kind="small" muted numberOfLines={1}>
          {hint}
        </Text>
      ) : null}
    </Labelled>
  );
}
