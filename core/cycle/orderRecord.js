import { hasRole, STAFF, worksAt } from "../access.js";
import { invalid } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { withCause, withoutRepair, withRepair } from "../equipment/status.js";
import { choice, day, paragraph, reference, shape } from "../fields.js";
import { readableNumber } from "../ids.js";
import { matchesFollowOrder } from "../recalls/review.js";
import { changeDevice, deviceLabel, withoutEarlierCauses } from "./device.js";
import { checklistSchema, laborMinutesAt, signatureSchema, workSchema } from "./orderContent.js";
import { LIVE_ORDER_STATUSES, ORDER_TYPES, PRIORITIES, rankIn } from "./states.js";
import { tellTickets } from "./ticketFollowsOrder.js";

/** What is decided when an order is opened. */
export const orderPlanSchema = shape({
  type: choice(ORDER_TYPES).default("corrective"),
  description: paragraph(),
  priority: choice(PRIORITIES).default("normal"),
  assigneeId: reference(),
  dueDate: day(),
  checklist: checklistSchema,
  templateId: reference(),
});

export const mayBeAssigned = (user, siteId) =>
  user.active && hasRole(user, STAFF) && worksAt(user, siteId);

/** The order in another person's hands. It keeps the labor so far, but no timer or signature. */
export async function assignedTo(rule, order, assigneeId) {
  const user = await rule.get("User", assigneeId);
  if (!user || !mayBeAssigned(user, order.siteId)) {
    throw invalid("Choose someone who works at this site", { field: "assigneeId" });
  }
  const handover = order.assigneeId && {
    formerAssigneeIds: [...new Set([...order.formerAssigneeIds, order.assigneeId])],
    laborMinutes: laborMinutesAt(order, rule.at),
    timerStartedAt: null,
    ...signatureSchema.getDefault(),
  };
  const status = order.status === "draft" ? "assigned" : order.status;
  return { ...order, ...handover, status, assigneeId, assigneeName: user.name };
}

/** An unsaved draft order for a device. It has every field, since adding one to a copy is slow. */
export const blankOrder = (rule, id, device) => ({
  id,
  orgId: rule.actor.orgId,
  number: readableNumber("OS", id),
  equipmentId: device.id,
  siteId: device.siteId,
  sector: device.sector,
  status: "draft",
  ticketId: null,
  origin: null,
  assigneeName: "",
  formerAssigneeIds: [],
  timerStartedAt: null,
  holdReason: "",
  cancelReason: "",
  comments: [],
  laterPhotoUrls: [],
  contentHash: null,
  pdfUrl: null,
  createdBy: rule.actor.id,
  createdAt: rule.at,
  startedAt: null,
  finishedAt: null,
  finishedBy: null,
  finishedByName: "",
  nameplate: null,
  completedAt: null,
  signedBy: null,
  signedByName: "",
  cancelledAt: null,
  isLive: true,
  liveEquipmentId: device.id,
  workKey: "",
  fieldTimes: {},
  ...deviceLabel(device),
  ...orderPlanSchema.getDefault(),
  ...workSchema.getDefault(),
  ...signatureSchema.getDefault(),
});

function deviceAfterRepair(device, order) {
  if (order.status === "cancelled") return withoutRepair(device, order.id);
  if (order.status !== "done") return withRepair(device, order.id);
  const idle = withoutRepair(device, order.id, { finished: true });
  return order.outcome === "not_repaired"
    ? withCause(idle, { kind: "repair", ref: order.id, at: order.finishedAt })
    : withoutEarlierCauses(idle, { kind: "repair" }, order.finishedAt);
}

/** The one way to store an order: its device and its ticket follow from how it changed. */
export async function saveOrder(rule, changed) {
  const before = await rule.get("WorkOrder", changed.id);
  const isLive = LIVE_ORDER_STATUSES.includes(changed.status);
  const order = {
    ...changed,
    isLive,
    // So that a device's open orders are found without reading its history.
    liveEquipmentId: isLive ? changed.equipmentId : null,
    workKey: `${changed.dueDate}${rankIn(PRIORITIES, changed.priority)}`,
  };
  rule.put("WorkOrder", order);
  if (order.type === "corrective" && order.startedAt && order.status !== before?.status) {
    await changeDevice(rule, order.equipmentId, (device) => deviceAfterRepair(device, order));
  }
  if (order.status !== before?.status) await matchesFollowOrder(rule, order);
  await tellTickets(rule, before, order);
  return order;
}

/**
 * Opens and saves an order, for any rule that has checked its actor's rights. `plan` holds the
 * fields of `orderPlanSchema`, and is validated here. `origin` is `{kind, ref, label}`.
 */
export async function openOrder(rule, { id, device, ticket, origin = null, ...plan }) {
  if (device.status === "retired") {
    throw invalid("A retired equipment item cannot get new work orders", { field: "equipmentId" });
  }
  if (await rule.get("WorkOrder", id)) throw invalid("This record already exists");
  const { assigneeId, dueDate, ...fields } = validate(orderPlanSchema, plan);
  if (fields.templateId) await rule.need("ProcedureTemplate", fields.templateId, "templateId");
  const order = {
    ...blankOrder(rule, id, device),
    ...(ticket && { ticketId: ticket.id, siteId: ticket.siteId, sector: ticket.sector }),
    ...fields,
    origin,
    dueDate: dueDate ?? rule.dayOf(rule.at),
  };
  return saveOrder(rule, assigneeId ? await assignedTo(rule, order, assigneeId) : order);
}
