import { useState } from "react";
import { mayConfirm } from "../../../core/cycle/ticketMoves.js";
import { ticketSchema } from "../../../core/entities/ticket.js";
import { useWorkplace } from "../../contexts/WorkplaceContext.js";
import useGo from "../../hooks/useGo.js";
import useTask from "../../hooks/useTask.js";
import useWording from "../../hooks/useWording.js";
import Button from "../common/Button";
import ListRow from "../common/ListRow";
import ReasonSheet from "../common/ReasonSheet";
import Row from "../common/Row";
import Sheet from "../common/Sheet";
import Text from "../common/Text";
import FormSheet from "../form/FormSheet";
import PriorityField from "../orders/PriorityField";
import { useLiveTickets } from "./DeviceTickets";

const FULL_HEIGHT = { flexGrow: 1 };
const priorityForm = ticketSchema.pick(["priority"]);

/** A move carries the count of orders that was on screen, so that a stale one is refused. */
function useMove({ id, orderIds }) {
  const { store } = useWorkplace();
  return (status, fields) =>
    store.update("Ticket", id, { status, orderCount: orderIds.length, ...fields });
}

function Confirmation({ ticket }) {
  const { t } = useWording();
  const move = useMove(ticket);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Row fill={130} align="stretch">
        <Button
          label={t("Still broken")}
          kind="outline"
          style={FULL_HEIGHT}
          danger
          onPress={() => setAsking(true)}
        />
        <Button label={t("Close ticket")} style={FULL_HEIGHT} onPress={() => move("closed")} />
      </Row>
      {isAsking && (
        <ReasonSheet
          title={t("Still broken")}
          label={t("What is still wrong?")}
          action={t("Reopen ticket")}
          onSubmit={(reason) => move("open", { reason })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function SignButton({ ticket }) {
  const { t } = useWording();
  const go = useGo();
  return (
    <Button
      label={t("Read and sign")}
      icon="pencil"
      onPress={() => go("OrderSignature", { id: ticket.workOrderId })}
    />
  );
}

/** The one thing that the ticket waits for from this user, if anything, for the screen's footer. */
export function mainAction({ ticket, user, acceptance, t }) {
  if (acceptance)
    return <Button label={t("Accept")} icon="checkmark" onPress={acceptance.accept} />;
  if (ticket.status === "resolved" && mayConfirm(user, ticket))
    return <Confirmation ticket={ticket} />;
  return (
    ticket.orderStatus === "awaiting_signature" &&
    user.role === "requester" && <SignButton ticket={ticket} />
  );
}

function DuplicateSheet({ others, onChoose, onClose }) {
  const { t } = useWording();
  const [choose] = useTask((id) => onChoose(id).then(onClose));
  return (
    <Sheet title={t("Mark as duplicate")} onClose={onClose}>
      <Text muted>
        {t("Choose the ticket that stays open. This one is cancelled and points to it.")}
      </Text>
      {others.map(({ id, number, description, openedByName }) => (
        <ListRow
          key={id}
          title={number}
          lines={[description, openedByName]}
          onPress={() => choose(id)}
        />
      ))}
    </Sheet>
  );
}

/** What a coordinator can do with a live ticket besides accepting it. */
export default function TicketActions({ ticket }) {
  const { t } = useWording();
  const { store } = useWorkplace();
  const move = useMove(ticket);
  const others = useLiveTickets(ticket.equipmentId).filter(({ id }) => id !== ticket.id);
  const [sheet, setSheet] = useState(null);
  const onClose = () => setSheet(null);
  const isOpen = ticket.status === "open";
  const declineLabel = isOpen ? t("Decline") : t("Cancel ticket");

  return (
    <>
      <Row fill={170}>
        <Button label={t("Change priority")} kind="outline" onPress={() => setSheet("priority")} />
        {others.length > 0 && (
          <Button
            label={t("Mark as duplicate")}
            kind="outline"
            onPress={() => setSheet("duplicate")}
          />
        )}
        <Button label={declineLabel} kind="outline" danger onPress={() => setSheet("decline")} />
      </Row>
      {sheet === "priority" && (
        <FormSheet
          title={t("Change priority")}
          action={t("Save")}
          schema={priorityForm}
          initial={{ priority: ticket.priority }}
          onSubmit={(values) => store.update("Ticket", ticket.id, values)}
          onClose={onClose}
        >
          {(form) => <PriorityField form={form} />}
        </FormSheet>
      )}
      {sheet === "duplicate" && (
        <DuplicateSheet
          others={others}
          onChoose={(duplicateOf) => move("cancelled", { duplicateOf })}
          onClose={onClose}
        />
      )}
      {sheet === "decline" && (
        <ReasonSheet
          danger
          title={declineLabel}
          action={declineLabel}
          message={
            isOpen
              ? t("The requester sees this reason.")
              : t("The requester sees this reason. The work order is cancelled too.")
          }
          onSubmit={(reason) => move("cancelled", { reason })}
          onClose={onClose}
        />
      )}
    </>
  );
}
