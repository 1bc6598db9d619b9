// What an order does to its device: repairs under way, what the work found, and what it put right.
import { isSame } from "../change/payload.js";
import {
  causeKey,
  everyCauseOf,
  withCause,
  withoutCauses,
  withoutRepair,
  withRepair,
} from "../equipment/status.js";
import { changeDevice } from "./device.js";
import { itemsMarked } from "./orderContent.js";
import { workedOrderId } from "./signedContent.js";

/** Failed checks that someone overwrote without having seen them. */
export const overlookedChecks = ({ replacedWork = [] }) =>
  replacedWork.flatMap(({ isUnseen, checklist = [] }) =>
    isUnseen ? itemsMarked(checklist, "failed") : [],
  );

/** The failed checks in spite of which nobody has chosen to return the device. */
const openChecks = (work) => [
  ...new Set([
    ...(work.returnReason && work.finishedAt ? [] : itemsMarked(work.checklist ?? [], "failed")),
    ...overlookedChecks(work),
  ]),
];

/** Why the work leaves its device unfit for use, as part of a cause. Null when it does not. */
export function faultLeftBy(work) {
  if (work.finishedAt && work.outcome === "not_repaired") return { kind: "repair" };
  const items = openChecks(work);
  return items.length > 0 ? { kind: "check", items, note: items.join("; ") } : null;
}

/** To a ticket or an alert, work that leaves the device out of service did not repair it. */
export const netOutcomeOf = (order) =>
  faultLeftBy(order) || order.hasFailedRun ? "not_repaired" : order.outcome;

/** The device held for what the work left, once: a release is not undone by the signature that follows. */
export function withFaultOf(device, work, { ref, at, byName }) {
  const fault = faultLeftBy(work);
  const cause = { ...fault, ref, at, byName };
  const isKnown = (other) =>
    causeKey(other) === causeKey(cause) && other.at === at && other.note === cause.note;
  return !fault || everyCauseOf(device).some(isKnown) ? device : withCause(device, cause);
}

export const finishStampOf = (order) => ({
  at: order.finishedAt,
  by: order.finishedBy,
  byName: order.finishedByName,
});

/** A repair answers any earlier order's fault. Other work answers its own, and checks that it passed. */
function withoutAnsweredFaults(device, order) {
  const isRepair = order.type === "corrective";
  const passed = new Set(itemsMarked(order.checklist, "passed"));
  const answersCheck = ({ ref, items }) =>
    isRepair || ref === workedOrderId(order) || items.every((item) => passed.has(item));
  const answers = (cause) =>
    cause.kind === "check" ? answersCheck(cause) : isRepair && cause.kind === "repair";
  return withoutCauses(device, answers, finishStampOf(order));
}

function withProgressOf(device, { id, type, startedAt, isLive, status }) {
  if (type !== "corrective" || !startedAt) return device;
  return isLive
    ? withRepair(device, id)
    : withoutRepair(device, id, { finished: status === "done" });
}

export async function tellDevice(rule, before, order) {
  const fault = faultLeftBy(order);
  const hasMoved = order.startedAt && order.status !== before?.status;
  if (!hasMoved && isSame(fault, before && faultLeftBy(before))) return;
  const stamp = order.finishedAt ? finishStampOf(order) : order.workStamps?.checklist;
  const found = { ref: workedOrderId(order), at: rule.at, ...stamp };
  await changeDevice(rule, order.equipmentId, (stored) => {
    const device = withProgressOf(stored, order);
    if (fault) return withFaultOf(device, order, found);
    return order.status === "done" ? withoutAnsweredFaults(device, order) : device;
  });
}
