import useSchemaForm from "../../hooks/useSchemaForm.js";
import Sheet from "../common/Sheet";
import SubmitButton from "./SubmitButton";

/** A short form in a dialog, which closes once `onSubmit` succeeds. `children` is a function of the form. */
export default function FormSheet({
  title,
  schema,
  initial,
  action,
  danger,
  onSubmit,
  onClose,
  children,
}) {
  const form = useSchemaForm(schema, {
    initial,
    async onSubmit(values) {
      await onSubmit(values);
      onClose();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      {children(form)}
      <SubmitButton form={form} label={action} danger={danger} />
    </Sheet>
  );
}
