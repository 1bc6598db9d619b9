import { earliestFirst, withHold } from "./review.js";

const decisionKey = ({ at, by, kind, reason }) => [at, by, kind, reason].join();

function lacking(own, others, keyOf) {
  const known = new Set(own.map(keyOf));
  return others.filter((item) => !known.has(keyOf(item)));
}

const restingOn = ({ revision, twinRevisions }, decision) =>
  twinRevisions.includes(decision.revision) ? { ...decision, revision } : decision;

/** A match with all that was done about its device under the alert's mistyped number. */
export const takeOver = (match, former, device, alert) =>
  withHold(
    {
      ...match,
      formerAlertIds: [...new Set([...(match.formerAlertIds ?? []), former.alertId])],
      decisions: [
        ...match.decisions,
        ...lacking(match.decisions, former.decisions, decisionKey).map((made) =>
          restingOn(alert, made),
        ),
      ].sort(earliestFirst),
      orders: [...match.orders, ...lacking(match.orders, former.orders, ({ id }) => id)],
    },
    device,
  );
