/** A match's alert, and the mistyped numbers under which holds and orders may still name it. */
export const alertIdsOf = ({ alertId, formerAlertIds }) => [alertId, ...(formerAlertIds ?? [])];

/**
 * A match's copy of what its device knows: whether the alert's hold `isOn`, and the `releases`
 * that lifted one. Null for a unit that was never held.
 */
export function holdOf({ causes = [], releases = [], status }, match) {
  const isOurs = ({ kind, ref }) => kind === "alert" && alertIdsOf(match).includes(ref);
  const isOn = status !== "retired" && causes.some(isOurs);
  const ours = releases
    .filter((release) => release.causes.some(isOurs))
    .map(({ at, by, byName, reason }) => ({ at, by, byName, reason }));
  return isOn || ours.length > 0 ? { isOn, releases: ours } : null;
}
