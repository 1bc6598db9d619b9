import DateInput from "../common/DateInput";
import Field from "./Field";

export default function DateField(field) {
  return <Field {...field}>{(control) => <DateInput {...control} />}</Field>;
}
