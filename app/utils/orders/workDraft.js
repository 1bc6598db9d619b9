// What a technician types stays in a draft on their device until a hold or a finish sends it.
import { diffFields } from "../../../core/change/mergeFields.js";
import {
  contentHashOf,
  finishedWork,
  laborMinutesAt,
  pickFields,
  WORK_FIELDS,
  workSchema,
} from "../../../core/cycle/orderContent.js";
import workOrder from "../../../core/entities/workOrder.js";

/** Labor is not typed into the draft: the timer keeps it on the order. */
const DRAFT_FIELDS = WORK_FIELDS.filter((field) => field !== "laborMinutes");

export const draftSchema = workSchema.pick(DRAFT_FIELDS);

/** A repair's outcome until the technician chooses another. */
export const USUAL_OUTCOME = "repaired";

export const workDraftName = (orderId) => `work/${orderId}`;

/** The order's work with the draft over it. Checklist items that were planned since are kept. */
export function draftedWork(order, draft) {
  const work = pickFields({ ...order, ...draft }, DRAFT_FIELDS);
  const listed = new Set(work.checklist.map(({ item }) => item));
  const planned = order.checklist.filter(({ item }) => !listed.has(item));
  return { ...work, checklist: [...work.checklist, ...planned] };
}

/** The order as it would be frozen at `now`, with the hash that its signer vouches for. */
export function orderToSign(order, draft, now) {
  const work = { ...draftedWork(order, draft), laborMinutes: laborMinutesAt(order, now) };
  const outcome = work.outcome ?? (order.type === "corrective" ? USUAL_OUTCOME : null);
  const signed = { ...order, ...finishedWork(order, { ...work, outcome }) };
  return { ...signed, contentHash: contentHashOf(signed) };
}

export const wholeWork = (order) => pickFields(order, [...WORK_FIELDS, "contentHash"]);

export const runningTimer = (now) => ({
  status: "in_progress",
  holdReason: "",
  timerStartedAt: now,
});

export const stoppedTimer = (order, now) => ({
  laborMinutes: laborMinutesAt(order, now),
  timerStartedAt: null,
});

/** What a draft changes in its order, as a payload. Null when it is empty or holds a half-typed part. */
export function progressOf(order, draft) {
  const work = draft && draftedWork(order, draft);
  if (!work || !draftSchema.isValidSync(work)) return null;
  return diffFields(workOrder, order, draftSchema.cast(work));
}
