import { paragraph, shape } from "../../../core/fields.js";
import useWording from "../../hooks/useWording.js";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";

const reasonSchema = shape({ reason: paragraph().required() });

/** Asks why, then calls `onSubmit(reason)`. */
export default function ReasonSheet({ label, hint, onSubmit, ...sheet }) {
  const { t } = useWording();
  return (
    <FormSheet {...sheet} schema={reasonSchema} onSubmit={({ reason }) => onSubmit(reason)}>
      {(form) => (
        <TextField
          form={form}
          name="reason"
          type="paragraph"
          label={label ?? t("Reason")}
          hint={hint}
          autoFocus
        />
      )}
    </FormSheet>
  );
}
