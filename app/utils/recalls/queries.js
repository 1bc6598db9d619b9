import { UNCHECKED } from "../../../core/recalls/unit.js";

/** A user also sees devices that have moved away. Reviews and reports are about their own sites. */
export const ownSites = (user) => (user.role === "admin" ? undefined : user.siteIds);

/** The matches that ask for a decision or have had one. */
export const matchesAt = (siteId) => ({ siteId, state: ["review", "in_progress", "done"] });

export const devicesInUse = (siteId) => ({ siteId, status: { not: "retired" } });

export const uncheckedAt = (siteId) => ({
  ...devicesInUse(siteId),
  "alertCheck.standing": UNCHECKED,
});

const unitsByAlert = (store, user, state) =>
  store.countBy("AlertMatch", "alertId", { where: { state, siteId: ownSites(user) } });

export const countAlertsToReview = async (store, { user }) =>
  Object.keys(await unitsByAlert(store, user, "review")).length;

/** A page of the alerts that have units in the state `view`, with their `units` by state and how many open ones are `affected`. */
export async function readAlertReviews(store, user, { view, search, orderBy, limit }) {
  const counts = {};
  for (const state of matchesAt().state) counts[state] = await unitsByAlert(store, user, state);
  const shown = counts[view] ? [counts[view]] : Object.values(counts);
  const where = { id: [...new Set(shown.flatMap(Object.keys))] };
  const alerts = await store.list("AlertRecord", { where, search, orderBy, limit });
  const affected = await store.countBy("AlertMatch", "alertId", {
    where: {
      alertId: alerts.map(({ id }) => id),
      rank: 0,
      state: { not: "done" },
      lapse: null,
      siteId: ownSites(user),
    },
  });
  const unitsOf = ({ id }) =>
    Object.fromEntries(Object.entries(counts).map(([state, byId]) => [state, byId[id] ?? 0]));
  return alerts.map((alert) => ({
    ...alert,
    units: unitsOf(alert),
    affected: affected[alert.id] ?? 0,
  }));
}

/** A device's alerts, newest first, as `{alert, match}`. Until it has synced, some may lack a match. */
export async function readDeviceAlerts(store, device, isSynced) {
  const all = await store.find("AlertMatch", "equipmentId", device.id);
  const shown = all.filter(({ lapse, state }) => lapse !== "unmatched" || state !== "lapsed");
  const matches = new Map(shown.map((match) => [match.alertId, match]));
  const options = [{ id: [...matches.keys()] }];
  if (!isSynced && device.regRegistration)
    options.push({ registrationNumbers: { has: device.regRegistration } });
  const query = { where: { anyOf: options }, orderBy: ["-publishedAt"] };
  const alerts = await store.list("AlertRecord", query);
  return alerts.map((alert) => ({ alert, match: matches.get(alert.id) }));
}
