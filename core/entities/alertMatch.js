import { MANAGERS, requireRole, requireSite, staffAt } from "../access.js";
import { defineEntity } from "../change/defineEntity.js";
import { regression } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { stampOf } from "../cycle/comments.js";
import { openOrder } from "../cycle/orderRecord.js";
import { FROZEN_STATUSES } from "../cycle/states.js";
import { withCause } from "../equipment/status.js";
import { choice, count, day, flag, line, paragraph, reference, shape } from "../fields.js";
import { deriveId } from "../ids.js";
import { LIMITS } from "../limits.js";
import { alertName, withDecision, withOrder } from "../recalls/review.js";
import { phrase } from "../text.js";

export const decisionSchema = shape({
  decision: choice(["not_affected", "out_of_use", "work_order"]).required(),
  reason: paragraph().when("decision", {
    is: "not_affected",
    then: (reason) => reason.required(phrase("Say why the alert does not apply")),
  }),
  takeOutOfUse: flag(),
  assigneeId: reference(),
  dueDate: day(),
});

/** What the person had in front of them. A client that sends none of it decides on the present. */
const seenSchema = shape({ revision: line(), identity: line(2000), orderCount: count() });

export const seenOf = ({ revision, identity, orders }) => ({
  revision,
  identity,
  orderCount: orders.length,
});

/** The order that is already waiting for this unit, or a new one. */
async function orderFor(rule, device, { reason, assigneeId, dueDate }, orderCount) {
  const { alertId, orders } = rule.record;
  const latest = await rule.get("WorkOrder", orders.at(-1)?.id);
  if (latest?.isLive && !FROZEN_STATUSES.includes(latest.status)) return latest;
  if (orderCount !== null && orderCount !== orders.length)
    throw regression("A work order was opened for this unit meanwhile");

  const alert = await rule.need("AlertRecord", alertId);
  const label = alertName(alertId);
  const texts = [
    `${label}: ${alert.product}`,
    reason,
    alert.notice?.recommendations || alert.summary,
  ];
  return openOrder(rule, {
    id: deriveId("alert order", rule.id, orders.length),
    device,
    type: "corrective",
    priority: alert.type === "recall" ? "urgent" : "normal",
    description: [...texts.filter(Boolean).join("\n\n")].slice(0, LIMITS.textLength / 2).join(""),
    assigneeId,
    dueDate,
    origin: { kind: "alert", ref: alertId, label },
  });
}

/** One device under one alert. The server makes it; an update records a decision. */
export default defineEntity({
  name: "AlertMatch",
  label: phrase("Alert decision"),
  schema: decisionSchema,
  indexes: ["equipmentId"],
  listIndexes: [
    ["alertId", "rank", "sector"],
    ["state", "alertId", "siteId"],
  ],
  audience: (match) => [match.siteId, ...match.otherSiteIds].map(staffAt),
  searchText: (match) => [match.deviceTag, match.deviceName, match.serial, match.sector],

  async update(rule) {
    const { actor, at, record: match } = rule;
    requireRole(actor, MANAGERS);
    const device = await rule.need("Equipment", match.equipmentId);
    requireSite(actor, device.siteId);
    const fields = validate(decisionSchema, rule.payload);
    const seen = validate(seenSchema, rule.payload);
    const kind = fields.decision;

    const outOfUse = kind === "out_of_use" || (kind === "work_order" && fields.takeOutOfUse);
    const cause = { kind: "alert", ref: match.alertId, at };
    if (outOfUse) rule.put("Equipment", withCause(device, cause));
    const order = kind === "work_order" && (await orderFor(rule, device, fields, seen.orderCount));

    const decision = {
      kind,
      reason: fields.reason,
      outOfUse,
      workOrderId: order ? order.id : null,
      revision: seen.revision || match.revision,
      identity: seen.identity || match.identity,
      ...stampOf(rule),
    };
    rule.put("AlertMatch", withDecision(order ? withOrder(match, order) : match, decision));
  },
});
