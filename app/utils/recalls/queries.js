import { stillApplies } from "../../../core/recalls/review.js";

/** A user also sees devices that have moved away. Reviews and reports are about their own sites. */
export const ownSites = (user) => (user.role === "admin" ? undefined : user.siteIds);

/** The matches that ask for a decision or have had one. */
export const matchesAt = (siteId) => ({ siteId, state: ["review", "in_progress", "done"] });

export const devicesInUse = (siteId) => ({ siteId, status: { not: "retired" } });

/** A device's alerts, newest first, as `{alert, match}`. Until it has synced, some may lack a match. */
export async function readDeviceAlerts(store, device, isSynced) {
  const all = await store.find("AlertMatch", "equipmentId", device.id);
  const shown = all.filter((match) => stillApplies(match) || match.state !== "lapsed");
  const matches = new Map(shown.map((match) => [match.alertId, match]));
  const options = [{ id: [...matches.keys()] }];
  if (!isSynced && device.regRegistration)
    options.push({ registrationNumbers: { has: device.regRegistration }, withdrawal: null });
  const query = { where: { anyOf: options }, orderBy: ["-publishedAt"] };
  const alerts = await store.list("AlertRecord", query);
  return alerts.map((alert) => ({ alert, match: matches.get(alert.id) }));
}
