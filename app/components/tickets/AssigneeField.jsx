import useAssignees from "../../hooks/useAssignees.js";
import useWording from "../../hooks/useWording.js";
import Field from "../form/Field";
import AssigneeChips from "./AssigneeChips";

export default function AssigneeField({ form, siteId, allowNobody }) {
  const { t } = useWording();
  const people = useAssignees(siteId) ?? [];
  return (
    <Field form={form} name="assigneeId" label={t("Assignee")}>
      {(control) => <AssigneeChips {...control} people={people} allowNobody={allowNobody} />}
    </Field>
  );
}
