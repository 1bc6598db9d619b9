import { changeDevice, withoutEarlierCauses } from "./device.js";
import { minutesBetween, plusHours } from "./targets.js";
import { AUTO_CLOSE_HOURS, logged, NO_ORDER, saveTicket } from "./ticketRecord.js";

const TICKET_STATUS_FOR = {
  draft: "accepted",
  assigned: "accepted",
  in_progress: "in_progress",
  awaiting_signature: "in_progress",
  done: "resolved",
};

/** The timeline steps between what the ticket shows of its order and how the order now stands. */
function stepsTo(order, ticket) {
  const reached = (status) => order.status === status && ticket.orderStatus !== status;
  const { assigneeName, dueDate, holdReason, signerName, outcome } = order;
  return [
    order.assigneeId !== ticket.assigneeId && ["assigned", { assigneeName }],
    ticket.dueDate && dueDate !== ticket.dueDate && ["rescheduled", { dueDate }],
    reached("in_progress") && ["started"],
    holdReason && holdReason !== ticket.holdReason && ["held", { reason: holdReason }],
    !holdReason && ticket.holdReason && order.status === "in_progress" && ["resumed"],
    reached("awaiting_signature") && ["awaiting_signature"],
    reached("done") && ["resolved", { signerName, outcome }],
  ].filter(Boolean);
}

async function resolved(rule, ticket, order) {
  await changeDevice(rule, ticket.equipmentId, (device) =>
    withoutEarlierCauses(device, { kind: "ticket", ref: ticket.id }, order.finishedAt),
  );
  const { downSince, downMinutes } = ticket;
  return {
    ...ticket,
    outcome: order.outcome,
    resolvedAt: order.completedAt,
    autoCloseAt: plusHours(rule.now, AUTO_CLOSE_HOURS),
    repairMinutes: minutesBetween(ticket.createdAt, order.finishedAt),
    downMinutes: downMinutes + (downSince ? minutesBetween(downSince, order.finishedAt) : 0),
    downSince: null,
  };
}

async function followOwnOrder(rule, order) {
  const ticket = await rule.get("Ticket", order.ticketId);
  if (!ticket?.isLive || ticket.status === "open" || ticket.workOrderId !== order.id) return;
  if (order.status === "cancelled") {
    const details = { reason: order.cancelReason, number: order.number };
    return saveTicket(rule, {
      ...logged(rule, ticket, "order_cancelled", details),
      ...NO_ORDER,
      status: "open",
    });
  }
  const steps = stepsTo(order, ticket);
  if (steps.length === 0 && ticket.orderStatus === order.status) return;
  const { assigneeId, assigneeName, dueDate, holdReason } = order;
  const next = {
    ...steps.reduce((soFar, step) => logged(rule, soFar, ...step), ticket),
    status: TICKET_STATUS_FOR[order.status],
    orderStatus: order.status,
    assigneeId,
    assigneeName,
    dueDate,
    holdReason,
  };
  saveTicket(rule, order.status === "done" ? await resolved(rule, next, order) : next);
}

/** A repair that somebody ordered straight from the device. */
export const isLooseRepair = (order) =>
  order.type === "corrective" && !order.ticketId && !order.origin && order.status !== "cancelled";

const repairSummary = ({ id, number, status, assigneeName }) => ({
  id,
  number,
  status,
  assigneeName,
});

async function showOnLiveTickets(rule, order) {
  const summary = isLooseRepair(order) ? [repairSummary(order)] : [];
  for (const ticket of await rule.find("Ticket", "equipmentId", order.equipmentId)) {
    if (!ticket.isLive || ticket.siteId !== order.siteId) continue;
    const others = ticket.otherOrders.filter(({ id }) => id !== order.id);
    const isNew = summary.length > 0 && others.length === ticket.otherOrders.length;
    const next = isNew ? logged(rule, ticket, "other_order", { number: order.number }) : ticket;
    saveTicket(rule, { ...next, otherOrders: [...others, ...summary] });
  }
}

/** Carries an order's change to its ticket, or for a repair with no ticket, to the device's live ones. */
export async function tellTickets(rule, before, order) {
  const isNews = ["status", "assigneeId", "ticketId"].some(
    (field) => before?.[field] !== order[field],
  );
  if (isNews && isLooseRepair(before ?? order)) await showOnLiveTickets(rule, order);
  if (order.ticketId) await followOwnOrder(rule, order);
}

/** The repairs already under way on a ticket's device, as the ticket shows them. */
export async function looseRepairsOf(rule, { equipmentId, siteId }) {
  const orders = await rule.find("WorkOrder", "liveEquipmentId", equipmentId);
  return orders
    .filter((order) => order.siteId === siteId && isLooseRepair(order))
    .map(repairSummary);
}
