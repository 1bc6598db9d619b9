import { ordersOf } from "../../../core/recalls/review.js";
import { ORDER_STATUS } from "../../constants/labels.js";

/** What was decided, with the order that it opened and how that stands. */
export function describeDecision(t, match, decision) {
  const orders = ordersOf(match, decision).map(({ number, status, outcome }) => {
    const isUnrepaired = status === "done" && outcome === "not_repaired";
    return `${number} (${isUnrepaired ? t("Not repaired") : t(ORDER_STATUS[status].label)})`;
  });
  return [
    decision.kind === "not_affected" && t("Not affected"),
    decision.outOfUse && t("Taken out of use"),
    ...orders,
    decision.revision !== match.revision && t("on an earlier version of the alert"),
  ]
    .filter(Boolean)
    .join(", ");
}
