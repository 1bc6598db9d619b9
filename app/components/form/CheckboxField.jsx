import { useController } from "react-hook-form";
import Checkbox from "../common/Checkbox";

export default function CheckboxField({ form, name, label }) {
  const { field } = useController({ control: form.control, name });
  return <Checkbox label={label} value={field.value} onChange={field.onChange} />;
}
