import { pastedAlertSchema } from "../../../core/alerts/pasted.js";
import { useDraftSaving } from "../../hooks/useDraft.js";
import useSchemaForm from "../../hooks/useSchemaForm.js";
import useWording from "../../hooks/useWording.js";
import { ALERT_TYPE } from "../alerts/labels.js";
import Card from "../common/Card";
import Text from "../common/Text";
import CheckboxField from "../form/CheckboxField";
import ChipsField from "../form/ChipsField";
import DateField from "../form/DateField";
import ListField from "../form/ListField";
import SubmitButton from "../form/SubmitButton";
import TextField from "../form/TextField";

export default function PastedAlertForm({ initial, text, draft, onSubmit }) {
  const { t, optionsOf } = useWording();
  const form = useSchemaForm(pastedAlertSchema, { initial, onSubmit });
  useDraftSaving(form, draft, (fields) => ({ text, fields }));
  const field = (name, label, type) => (
    <TextField form={form} name={name} label={label} type={type} />
  );
  return (
    <Card>
      <Text muted>
        {t("Compare each field with the portal, above all the registration numbers and serials.")}
      </Text>
      {field("number", t("Alert number"), "digits")}
      <DateField form={form} name="publishedAt" label={t("Published")} />
      <ChipsField form={form} name="type" label={t("Type")} options={optionsOf(ALERT_TYPE)} />
      {field("product", t("Product"))}
      {field("maker", t("Manufacturer"))}
      {field("holder", t("Registration holder"))}
      <ListField
        form={form}
        name="registrationNumbers"
        label={t("Registration numbers")}
        hint={t("With none, devices are matched only by maker and model.")}
        addLabel={t("Add a registration number")}
        newItem={() => ""}
        renderItem={(name, index) =>
          field(name, `${t("Registration number")} ${index + 1}`, "digits")
        }
      />
      {field("models", t("Models"), "paragraph")}
      {field("serials", t("Serials"), "paragraph")}
      {field("title", t("Title"), "paragraph")}
      {field("description", t("Description"), "paragraph")}
      {field("problem", t("Problem"), "paragraph")}
      {field("action", t("Action"), "paragraph")}
      {field("recommendations", t("Recommendations"), "paragraph")}
      {field("sourceUrl", t("Link to the source"), "url")}
      <CheckboxField form={form} name="revoked" label={t("Revoked")} />
      <SubmitButton form={form} label={t("Save alert")} />
    </Card>
  );
}
