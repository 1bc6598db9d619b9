import { hasRole, MANAGERS, requireRole } from "../access.js";
import { reasonOf } from "../change/payload.js";
import { forbidden, invalid, regression } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { withCause, withoutCause } from "../equipment/status.js";
import { count, reference } from "../fields.js";
import { deriveId, readableNumber } from "../ids.js";
import { changeDevice, takeOutOfService } from "./device.js";
import { cancelledOrder } from "./orderMoves.js";
import { openOrder, saveOrder } from "./orderRecord.js";
import { isFrozen, PRIORITIES, rankIn, TICKET_STATUSES } from "./states.js";
import { minutesBetween } from "./targets.js";
import { isLooseRepair, looseRepairsOf } from "./ticketFollowsOrder.js";
import { logged, NO_ORDER, saveTicket, withDeadlines } from "./ticketRecord.js";

const nextOrderId = (ticket) => deriveId("order", ticket.id, ticket.orderIds.length);

/** Who may close a resolved ticket, or say that it is still broken. */
export const mayConfirm = (user, ticket) =>
  user.role !== "technician" || ticket.openedBy === user.id;

/** The day of the repair target, or today once that has passed. */
export const proposedDueDate = (ticket, now, dayOf) =>
  dayOf(ticket.repairBy > now ? ticket.repairBy : now);

const responded = (rule, ticket) => ({
  ...ticket,
  responseMinutes: ticket.responseMinutes ?? minutesBetween(ticket.createdAt, rule.at),
});

/** Accepts an open ticket with this order as its latest. Saving the order then moves it on. */
export function attachOrder(rule, ticket, orderId) {
  saveTicket(rule, {
    ...logged(rule, responded(rule, ticket), "accepted", { number: readableNumber("OS", orderId) }),
    status: "accepted",
    workOrderId: orderId,
    orderIds: [...ticket.orderIds, orderId],
  });
}

async function acceptWithOrder(rule, ticket, orderId) {
  const order = await rule.need("WorkOrder", orderId, "useOrderId");
  if (!isLooseRepair(order) || !ticket.otherOrders.some(({ id }) => id === orderId)) {
    throw invalid("This work order cannot take the ticket", { field: "useOrderId" });
  }
  attachOrder(rule, ticket, orderId);
  await saveOrder(rule, { ...order, ticketId: ticket.id });
}

async function accept(rule, ticket) {
  requireRole(rule.actor, MANAGERS);
  const { assigneeId, dueDate, checklist, useOrderId } = rule.payload;
  if (validate(reference(), useOrderId, "useOrderId"))
    return acceptWithOrder(rule, ticket, useOrderId);
  const id = nextOrderId(ticket);
  attachOrder(rule, ticket, id);
  await openOrder(rule, {
    id,
    ticket,
    device: await rule.need("Equipment", ticket.equipmentId),
    description: ticket.description,
    priority: ticket.priority,
    assigneeId,
    dueDate: dueDate ?? proposedDueDate(ticket, rule.at, rule.dayOf),
    checklist: checklist ?? [],
  });
}

/** Gives a ticket's unfinished order its new description and priority. */
export async function passToOrder(rule, { workOrderId, description, priority }) {
  const order = await rule.get("WorkOrder", workOrderId);
  if (order?.isLive && !isFrozen(order)) await saveOrder(rule, { ...order, description, priority });
}

/** The original takes on the duplicate's urgency, and its repair will clear the duplicate's "cannot be used". */
async function mergeInto(rule, originalId, duplicate) {
  const original = await rule.need("Ticket", originalId, "duplicateOf");
  if (
    original.id === duplicate.id ||
    !original.isLive ||
    original.equipmentId !== duplicate.equipmentId
  ) {
    throw invalid("Choose another open ticket of the same equipment", { field: "duplicateOf" });
  }
  const isMoreUrgent =
    rankIn(PRIORITIES, duplicate.priority) < rankIn(PRIORITIES, original.priority);
  const { number, description: reason } = duplicate;
  saveTicket(rule, {
    ...logged(
      rule,
      isMoreUrgent ? withDeadlines(rule, { ...original, priority: duplicate.priority }) : original,
      "merged",
      { number, reason, ticketId: duplicate.id },
    ),
    usable: duplicate.usable === false ? false : original.usable,
    patientAffected: original.patientAffected || duplicate.patientAffected,
    downSince: [original.downSince, duplicate.downSince].filter(Boolean).sort()[0] ?? null,
  });
  if (isMoreUrgent) await passToOrder(rule, { ...original, priority: duplicate.priority });
  await changeDevice(rule, duplicate.equipmentId, (device) => {
    const reports = device.causes
      .filter(({ kind, ref }) => kind === "ticket" && [original.id, duplicate.id].includes(ref))
      .sort((a, b) => (a.at < b.at ? 1 : -1));
    if (reports.length === 0) return device;
    return withCause(reports.reduce(withoutCause, device), { ...reports[0], ref: original.id });
  });
  return original;
}

/** Cancels a live ticket and its live order. `kind` is "declined", "duplicate" or "retired". */
export async function cancelTicket(rule, ticket, { kind, reason = "", original }) {
  const details = { reason, number: original?.number, ticketId: original?.id };
  saveTicket(rule, {
    ...logged(rule, responded(rule, ticket), kind, details),
    ...NO_ORDER,
    status: "cancelled",
    cancelReason: reason,
    duplicateOf: original?.id ?? null,
    downSince: null,
    closedAt: rule.at,
  });
  const order = await rule.get("WorkOrder", ticket.workOrderId);
  if (order?.isLive) await saveOrder(rule, cancelledOrder(rule, order, reason));
}

async function decline(rule, ticket) {
  requireRole(rule.actor, MANAGERS);
  const originalId = validate(reference(), rule.payload.duplicateOf, "duplicateOf");
  const original = originalId ? await mergeInto(rule, originalId, ticket) : undefined;
  await cancelTicket(rule, ticket, {
    kind: original ? "duplicate" : "declined",
    reason: reasonOf(rule),
    original,
  });
}

function requireConfirmer({ actor }, ticket) {
  if (!mayConfirm(actor, ticket)) throw forbidden("Your role cannot do this");
}

function close(rule, ticket) {
  requireConfirmer(rule, ticket);
  saveTicket(rule, { ...logged(rule, ticket, "closed"), status: "closed", closedAt: rule.at });
}

async function reopen(rule, ticket) {
  const reason = reasonOf(rule);
  if (!reason)
    throw regression("Say what is still wrong to reopen this ticket", { field: "reason" });
  requireConfirmer(rule, ticket);
  const isDown = ticket.usable === false;
  if (isDown) await takeOutOfService(rule, ticket, "ticket");
  saveTicket(rule, {
    ...withDeadlines(rule, { ...logged(rule, ticket, "reopened", { reason }), queuedAt: rule.at }),
    ...NO_ORDER,
    status: "open",
    isRepeat: true,
    otherOrders: await looseRepairsOf(rule, ticket),
    downSince: isDown ? rule.at : null,
    outcome: null,
    repairMinutes: null,
    resolvedAt: null,
    autoCloseAt: null,
    autoClosed: false,
    closedAt: null,
  });
}

/** The steps that a person takes. The others follow from the order. */
const MOVES = {
  open: { accepted: accept, cancelled: decline },
  accepted: { cancelled: decline },
  in_progress: { cancelled: decline },
  resolved: { closed: close, open: reopen },
  closed: {},
  cancelled: {},
};

function refusal(rule, ticket, status) {
  const isAhead = TICKET_STATUSES.indexOf(status) > TICKET_STATUSES.indexOf(ticket.status);
  if (!ticket.isLive || !isAhead) return regression("This ticket is already further on");
  return hasRole(rule.actor, MANAGERS) || status === "closed"
    ? invalid("A ticket moves on only with its work order", { field: "status" })
    : forbidden("Your role cannot do this");
}

/** Saves the ticket at the status that the change asks for. */
export async function moveTicket(rule, ticket, status) {
  const orderCount = validate(count(), rule.payload.orderCount, "orderCount");
  // The count can agree by chance, when the sender's own earlier acceptance never arrived.
  const acceptsAgain = status === "accepted" && ticket.status === "accepted";
  if (orderCount !== null && (acceptsAgain || orderCount !== ticket.orderIds.length)) {
    throw regression("Someone else has acted on this ticket in the meantime");
  }
  if (status === ticket.status) return saveTicket(rule, ticket);
  const beatTheClose = ticket.autoClosed && status === "open" && rule.at < ticket.closedAt;
  const move = beatTheClose ? reopen : MOVES[ticket.status][status];
  if (!move) throw refusal(rule, ticket, status);
  await move(rule, ticket);
}
