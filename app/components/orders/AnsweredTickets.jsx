import { useController } from "react-hook-form";
import { ticketsToAnswer } from "../../../core/cycle/looseRepairs.js";
import useLive from "../../hooks/useLive.js";
import useWording from "../../hooks/useWording.js";
import { ticketLine } from "../../utils/tickets/reportsIn.js";
import Card from "../common/Card";
import Checkbox from "../common/Checkbox";
import Text from "../common/Text";

/** The open tickets that a repair started from the device will resolve, unless they are unticked. */
export default function AnsweredTickets({ form, order }) {
  const { t } = useWording();
  const { data: tickets } = useLive(
    ["Ticket"],
    (store) => ticketsToAnswer(store, order),
    order.ticketId,
  );
  const { value: unansweredIds, onChange } = useController({
    control: form.control,
    name: "unansweredIds",
  }).field;
  if (!tickets?.length) return null;
  return (
    <Card title={t("Tickets that this repair answers")}>
      {tickets.map((ticket) => (
        <Checkbox
          key={ticket.id}
          label={ticketLine(ticket)}
          value={!unansweredIds.includes(ticket.id)}
          onChange={(isAnswered) =>
            onChange(
              isAnswered
                ? unansweredIds.filter((id) => id !== ticket.id)
                : [...unansweredIds, ticket.id],
            )
          }
        />
      ))}
      <Text kind="small" muted>
        {t("Untick any that it does not put right, and it stays in the queue.")}
      </Text>
    </Card>
  );
}
