import { MANAGERS, requireRole, staffAt } from "../access.js";
import { defineEntity } from "../change/defineEntity.js";
import { regression } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { adoptLateWork } from "../cycle/adoption.js";
import { stampOf } from "../cycle/comments.js";
import { choice, paragraph, shape } from "../fields.js";
import { phrase } from "../text.js";

const lateDecisionSchema = shape({
  status: choice(["adopted", "dismissed"]).required(),
  reason: paragraph(),
});

// Only a work order's `salvage` rule creates these, so there is no `create` rule.
export default defineEntity({
  name: "LateWork",
  label: phrase("Late work"),
  schema: lateDecisionSchema,
  audience: (late) => [staffAt(late.siteId)],
  searchText: (late) => [late.orderNumber, late.deviceTag, late.deviceName, late.technicianName],

  async update(rule) {
    requireRole(rule.actor, MANAGERS);
    const { record } = rule;
    const { status, reason } = validate(lateDecisionSchema, rule.payload);
    if (status === record.status) return;
    if (record.status === "adopted") throw regression("This work has already been adopted");
    const order = status === "adopted" ? await adoptLateWork(rule, record) : null;
    const decision = { ...stampOf(rule), reason };
    rule.put("LateWork", { ...record, status, decision, adoptedOrderId: order?.id ?? null });
  },
});
