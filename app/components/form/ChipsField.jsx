import Chips from "../common/Chips";
import Field from "./Field";

export default function ChipsField({ options, ...field }) {
  return <Field {...field}>{(control) => <Chips {...control} options={options} />}</Field>;
}
