// Work done offline on an order that was meanwhile taken away. The change is rejected; the work is kept.
import { hasRole, MANAGERS, STAFF } from "../access.js";
import { isSame } from "../change/payload.js";
import { validate } from "../change/validate.js";
import { file } from "../fields.js";
import { deriveId } from "../ids.js";
import {
  finishedWork,
  missingFor,
  nameplateOf,
  pickFields,
  requireComplete,
  SIGNATURE_FIELDS,
  signatureSchema,
  WORK_FIELDS,
  contentHashOf,
} from "./orderContent.js";
import { cancelledOrder } from "./orderMoves.js";
import { blankOrder, saveOrder } from "./orderRecord.js";
import { FROZEN_STATUSES, isFrozen } from "./states.js";
import { attachOrder } from "./ticketMoves.js";
import { saveTicket } from "./ticketRecord.js";

const KEPT_FIELDS = [...WORK_FIELDS, ...SIGNATURE_FIELDS];
const PLACE_FIELDS = [
  "orgId",
  "equipmentId",
  "siteId",
  "sector",
  "deviceTag",
  "deviceName",
  "ticketId",
  "type",
];

const lateWorkId = (orderId, userId) => deriveId("late work", orderId, userId);

const isFinishing = ({ payload }) => FROZEN_STATUSES.includes(payload.status);

function whyLate(rule) {
  const { actor, record: order, payload, heldBy } = rule;
  const isManager = hasRole(actor, MANAGERS);
  const hadIt = [order.assigneeId, ...order.formerAssigneeIds].includes(actor.id);
  if (!hadIt && !(isManager && isFinishing(rule))) return null;
  if (order.status === "cancelled") return "cancelled";
  if (order.assigneeId !== actor.id && (!isManager || heldBy)) return "reassigned";
  const isSignedTwice = payload.signatureUrl && payload.signatureUrl !== order.signatureUrl;
  return isFrozen(order) && order.finishedBy !== actor.id && isSignedTwice ? "finished" : null;
}

const firstKept = ({ actor, record: order, at }, id) => ({
  id,
  ...pickFields(order, [...PLACE_FIELDS, ...WORK_FIELDS]),
  ...signatureSchema.getDefault(),
  workOrderId: order.id,
  orderNumber: order.number,
  technicianId: actor.id,
  technicianName: actor.name,
  pdfUrl: null,
  adoptedOrderId: null,
  createdAt: at,
  startedAt: order.startedAt ?? at,
  finishedAt: null,
});

function withSentWork(rule, late) {
  if (!isFinishing(rule)) return late.finishedAt ? late : rule.merged(KEPT_FIELDS, late);
  const signature = {
    ...pickFields(late, SIGNATURE_FIELDS),
    ...pickFields(rule.payload, SIGNATURE_FIELDS),
  };
  return {
    ...late,
    ...finishedWork(late, rule.payload),
    ...validate(signatureSchema, signature),
    finishedAt: late.finishedAt ?? rule.at,
  };
}

/** A work order's `salvage` rule. Sending the same rejected change again alters nothing. */
export async function keepLateWork(rule) {
  const { actor, record: order, payload } = rule;
  if (rule.change.op !== "update" || !order) return;
  if (!hasRole(actor, STAFF) || !rule.canSee("WorkOrder", order)) return;
  const why = whyLate(rule);
  const id = lateWorkId(order.id, actor.id);
  const known = await rule.get("LateWork", id);
  const hasWork = isFinishing(rule) || KEPT_FIELDS.some((field) => payload[field] !== undefined);
  if (known?.status === "adopted" || !(hasWork ? why : known)) return;

  const late = withSentWork(rule, known ?? firstKept(rule, id));
  if (late.signatureUrl) rule.requireFile(late.signatureUrl);
  const isNews = !known || KEPT_FIELDS.some((field) => !isSame(known[field], late[field]));
  const pdfUrl = late.pdfUrl ?? validate(file(), payload.pdfUrl, "pdfUrl");
  rule.put("LateWork", { ...late, pdfUrl, ...(isNews && { why, status: "pending" }) });
}

/** Work that reaches its order after all, as when the order was handed back, is no longer late. */
export async function forgetLateWork(rule, order) {
  const late = await rule.get("LateWork", lateWorkId(order.id, rule.actor.id));
  if (late?.status === "pending") rule.remove("LateWork", late.id);
}

async function adoptedOrder(rule, late, original) {
  const device = await rule.need("Equipment", late.equipmentId);
  const isSigned = missingFor(late).length === 0;
  const finishedAt = late.finishedAt ?? late.createdAt;
  const order = {
    ...blankOrder(rule, deriveId("adopted", late.id), device),
    ...pickFields(original, ["description", "priority", "dueDate", "templateId", "origin"]),
    ...pickFields(late, [...PLACE_FIELDS, ...KEPT_FIELDS, "startedAt"]),
    adoptedFrom: original.id,
    assigneeId: late.technicianId,
    assigneeName: late.technicianName,
    ticketId: original.ticketId,
    status: "awaiting_signature",
    finishedAt,
    finishedBy: late.technicianId,
    finishedByName: late.technicianName,
    nameplate: nameplateOf(device),
    ...(isSigned && {
      status: "done",
      completedAt: finishedAt,
      signedBy: late.technicianId,
      signedByName: late.technicianName,
      pdfUrl: late.pdfUrl,
    }),
  };
  return { ...order, contentHash: contentHashOf(order) };
}

/** The order that is still waiting to do what the late work has done. Adopting cancels it. */
export async function supersededOrder(reader, late) {
  const original = await reader.get("WorkOrder", late.workOrderId);
  const ticket = await reader.get("Ticket", original?.ticketId);
  const current = ticket ? await reader.get("WorkOrder", ticket.workOrderId) : original;
  return current?.isLive && !isFrozen(current) ? current : null;
}

/** Makes late work an order of its own: done, or awaiting its signature if it has none. */
export async function adoptLateWork(rule, late) {
  requireComplete(late, "awaiting_signature");
  const order = await adoptedOrder(rule, late, await rule.need("WorkOrder", late.workOrderId));
  if (order.signatureUrl) rule.requireFile(order.signatureUrl);
  const superseded = await supersededOrder(rule, late);
  if (superseded) {
    await saveOrder(rule, { ...cancelledOrder(rule, superseded, ""), replacedBy: order.id });
  }
  const ticket = await rule.get("Ticket", order.ticketId);
  if (ticket?.status === "open") attachOrder(rule, ticket, order.id);
  // A ticket never has a second live order, so unsigned work stands alone once its ticket has moved on.
  else if (order.status !== "done") return saveOrder(rule, { ...order, ticketId: null });
  else if (ticket) {
    // The ticket has moved on with another order, which stays its latest.
    saveTicket(rule, {
      ...ticket,
      orderIds: [...ticket.orderIds.slice(0, -1), order.id, ticket.workOrderId],
    });
  }
  return saveOrder(rule, order);
}
