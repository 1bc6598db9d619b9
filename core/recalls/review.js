// A match's state is worked out from its decisions and orders, and no decision is ever removed.
import { LIVE_ORDER_STATUSES } from "../cycle/states.js";
import { deriveId } from "../ids.js";

export const matchIdOf = (alertId, equipmentId) => deriveId("alert match", alertId, equipmentId);

const OPEN_STATES = ["review", "in_progress"];

const isLive = (order) => LIVE_ORDER_STATUSES.includes(order.status);
const isRemedy = (order) => order.status === "done" && order.outcome !== "not_repaired";

/** The latest decision made on this revision of the alert, about the device as it is now. */
const standingDecision = ({ decisions, revision, identity }) =>
  decisions.findLast((made) => made.revision === revision && made.identity === identity);

/** A decision's order, and any late work that was adopted in its place. */
export const ordersOf = ({ orders }, { workOrderId }) =>
  orders.filter(({ id, adoptedFrom }) => workOrderId && [id, adoptedFrom].includes(workOrderId));

/** Why a person has to look: "new", "revised", "device_changed" or "order_failed". Null when nobody has to. */
function reviewCause(match) {
  const decision = standingDecision(match);
  if (decision) {
    const isHandled = ordersOf(match, decision).some((order) => isLive(order) || isRemedy(order));
    return decision.workOrderId && !isHandled ? "order_failed" : null;
  }
  const last = match.decisions.at(-1);
  if (!last) return "new";
  return last.revision === match.revision ? "device_changed" : "revised";
}

function stateOf(match, cause) {
  if (cause && !match.lapse) return "review";
  if (match.orders.some(isLive)) return "in_progress";
  return match.decisions.length > 0 ? "done" : "lapsed";
}

/** `state` is "review", "in_progress", "done", or "lapsed" when it ceased to apply undecided. */
export function progressOf(match) {
  const cause = reviewCause(match);
  return { state: stateOf(match, cause), reviewCause: match.lapse ? null : cause };
}

const withState = (match) => ({ ...match, ...progressOf(match) });

export function withOrder(match, { id, number, status, outcome, adoptedFrom = null }) {
  const order = { id, number, status, outcome, adoptedFrom };
  const isKnown = match.orders.some((other) => other.id === id);
  const orders = isKnown
    ? match.orders.map((other) => (other.id === id ? order : other))
    : [...match.orders, order];
  return withState({ ...match, orders });
}

/** Decisions stay in the order in which they were made, however late one arrives. */
export function withDecision(match, decision) {
  const earlier = match.decisions.filter(({ at }) => at <= decision.at);
  const decisions = [...earlier, decision, ...match.decisions.slice(earlier.length)];
  return withState({ ...match, decisions });
}

/** A device that is held out of use keeps its alert in view until it is released. */
export const isOpenFor = (device, match) =>
  OPEN_STATES.includes(match.state) ||
  (device.causes ?? []).some(({ kind, ref }) => kind === "alert" && ref === match.alertId);

/** How people name an alert: "ANVISA 4318", or the id that its source gave it. */
export const alertName = (alertId) => alertId.replace(/^anvisa-/, "ANVISA ");
