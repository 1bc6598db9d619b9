import useGo from "../../hooks/useGo.js";
import useWording from "../../hooks/useWording.js";
import Button from "../common/Button";
import Card from "../common/Card";
import Stepper from "../common/Stepper";
import Text from "../common/Text";

const STEP_OF = { open: 0, accepted: 1, in_progress: 2, resolved: 3, closed: 4 };

function whileOpen({ otherOrders, unsent, respondBy }, { t, format }) {
  if (unsent === "ticket") return [t("Waiting for a connection")];
  const repair = otherOrders.find(({ assigneeName }) => assigneeName);
  const params = { name: repair?.assigneeName, number: repair?.number };
  return [
    t("Waiting for a coordinator"),
    !repair && t("Answer expected by {{time}}", { time: format.dateTime(respondBy) }),
    repair &&
      repair.status !== "done" &&
      t("{{name}} is already on this device, with work order {{number}}.", params),
    repair?.status === "done" &&
      t("{{name}} has finished work order {{number}} on this device.", params),
  ];
}

function whileWorking(
  { status, orderStatus, assigneeName: name, holdReason, dueDate },
  { t, format },
) {
  if (orderStatus === "awaiting_signature")
    return [t("{{name}} has finished", { name }), t("The work order is waiting for a signature.")];
  const expected = t("Expected by {{day}}", { day: format.day(dueDate) });
  if (!name) return [t("Waiting for a technician to be assigned"), expected];
  if (holdReason) return [t("{{name}} has put it on hold", { name }), holdReason, expected];
  return [
    status === "accepted"
      ? t("{{name}} will take care of it", { name })
      : t("{{name}} is working on it", { name }),
    expected,
  ];
}

const whenResolved = ({ outcome, autoCloseAt }, { t, format }) => [
  outcome === "not_repaired" ? t("It could not be repaired") : t("Is it working again?"),
  t("With no answer, this ticket closes on {{day}}.", { day: format.day(autoCloseAt) }),
];

/** Who has the ticket, what it waits for and when it is expected: a headline, then details. */
const STANDINGS = {
  open: whileOpen,
  accepted: whileWorking,
  in_progress: whileWorking,
  resolved: whenResolved,
  closed: ({ closedAt, outcome }, { t, format }) => [
    t("Closed on {{day}}", { day: format.day(closedAt) }),
    outcome === "not_repaired" && t("It could not be repaired"),
  ],
  cancelled: ({ duplicateOf, cancelReason }, { t }) => [
    duplicateOf ? t("Followed up in another ticket") : t("This ticket was cancelled"),
    cancelReason,
  ],
};

export default function TicketProgress({ ticket }) {
  const wording = useWording();
  const { t } = wording;
  const go = useGo();
  const [headline, ...details] = STANDINGS[ticket.status](ticket, wording).filter(Boolean);
  return (
    <Card style={{ gap: 4 }}>
      {ticket.status !== "cancelled" && (
        <Stepper
          steps={[t("Reported"), t("Accepted"), t("In repair"), t("Resolved")]}
          current={STEP_OF[ticket.status]}
        />
      )}
      <Text kind="heading" style={ticket.status !== "cancelled" && { marginTop: 8 }}>
        {headline}
      </Text>
      {details.map((detail) => (
        <Text key={detail} muted>
          {detail}
        </Text>
      ))}
      {ticket.duplicateOf && (
        <Button
          label={t("Open that ticket")}
          kind="outline"
          onPress={() => go("Ticket", { id: ticket.duplicateOf })}
        />
      )}
    </Card>
  );
}
