import Select from "../common/Select";
import Field from "./Field";

/** Give it a `placeholder` when it can be empty. */
export default function SelectField({ options, placeholder, ...field }) {
  return (
    <Field {...field}>
      {(control) => <Select {...control} options={options} placeholder={placeholder} />}
    </Field>
  );
}
