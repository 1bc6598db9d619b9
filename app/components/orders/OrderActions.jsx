import { useState } from "react";
import { hasRole, MANAGERS } from "../../../core/access.js";
import { diffFields } from "../../../core/change/mergeFields.js";
import { isFrozen } from "../../../core/cycle/states.js";
import workOrder, { PLAN_FIELDS } from "../../../core/entities/workOrder.js";
import { PRIORITY } from "../../constants/labels.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useWording from "../../hooks/useWording.js";
import Button from "../common/Button";
import ReasonSheet from "../common/ReasonSheet";
import Row from "../common/Row";
import ChipsField from "../form/ChipsField";
import DateField from "../form/DateField";
import FormSheet from "../form/FormSheet";
import TextField from "../form/TextField";
import AssigneeField from "./AssigneeField";
import HoldSheet from "./HoldSheet";

const PLAN_SCHEMA = workOrder.schema.pick(PLAN_FIELDS);

function PlanSheet({ order, isManager, onClose }) {
  const { t, optionsOf } = useWording();
  const { store } = useWorkplace();
  const [before] = useState(() => PLAN_SCHEMA.cast(order, { stripUnknown: true }));

  async function save(plan) {
    const payload = diffFields(workOrder, before, plan);
    if (Object.keys(payload).length > 0) await store.update("WorkOrder", order.id, payload);
  }

  return (
    <FormSheet
      title={order.number}
      schema={PLAN_SCHEMA}
      initial={before}
      action={t("Save")}
      onSubmit={save}
      onClose={onClose}
    >
      {(form) => (
        <>
          {isManager && (
            <AssigneeField
              form={form}
              siteId={order.siteId}
              isRequired={Boolean(order.assigneeId)}
            />
          )}
          <DateField form={form} name="dueDate" label={t("Due date")} />
          <ChipsField
            form={form}
            name="priority"
            label={t("Priority")}
            options={optionsOf(PRIORITY)}
          />
          <TextField form={form} name="description" type="paragraph" label={t("Description")} />
        </>
      )}
    </FormSheet>
  );
}

/** Reassign, reschedule, hold and cancel, for someone who may edit a live order. */
export default function OrderActions({ order }) {
  const { t } = useWording();
  const { store, user } = useWorkplace();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const isManager = hasRole(user, MANAGERS);
  const reassign = order.assigneeId ? t("Reassign or reschedule") : t("Assign");
  const action = (name, label, props) => (
    <Button label={label} kind="outline" onPress={() => setSheet(name)} {...props} />
  );

  return (
    <>
      <Row fill={200}>
        {!isFrozen(order) &&
          action("plan", isManager ? reassign : t("Reschedule"), { icon: "calendar-outline" })}
        {order.status === "in_progress" &&
          !order.holdReason &&
          action("hold", t("Put on hold"), { icon: "pause" })}
        {action("cancel", t("Cancel work order"), { icon: "close", danger: true })}
      </Row>
      {sheet === "plan" && <PlanSheet order={order} isManager={isManager} onClose={close} />}
      {sheet === "hold" && <HoldSheet order={order} onClose={close} />}
      {sheet === "cancel" && (
        <ReasonSheet
          title={t("Cancel work order")}
          message={order.ticketId && t("Its ticket goes back to the queue, and shows this reason.")}
          action={t("Cancel work order")}
          danger
          onSubmit={(reason) =>
            store.update("WorkOrder", order.id, { status: "cancelled", reason })
          }
          onClose={close}
        />
      )}
    </>
  );
}
