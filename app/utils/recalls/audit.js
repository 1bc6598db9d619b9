import { caveatsOf } from "../../../core/alerts/coverage.js";
import { UNCHECKED } from "../../../core/recalls/unit.js";
import { devicesInUse, matchesAt, ownSites } from "./queries.js";

export const NO_COVERAGE = { sources: [], missingNumbers: 0 };

const STANDING = "alertCheck.standing";
const DEVICE_FIELDS = ["siteId", "sector", "tag", "name", "model", "serial", STANDING];

/** Everything that the audit report says, for the user's sites or one, and for every alert or one. */
export async function readAudit({ store, user, organization, today }, { siteId, alertId }) {
  const siteIds = siteId ? [siteId] : ownSites(user);
  const coverage = (await store.get("AlertCoverage", user.orgId)) ?? NO_COVERAGE;
  const caveats = caveatsOf(coverage, today);
  const hasData = !caveats.some(({ code }) => code === "no_data");
  const devices = await store.pick("Equipment", DEVICE_FIELDS, { where: devicesInUse(siteIds) });
  const standingOf = ({ [STANDING]: standing }) =>
    UNCHECKED.includes(standing) || hasData ? (standing ?? "not_synced") : "no_data";

  const matches = await store.list("AlertMatch", {
    where: { ...matchesAt(siteIds), alertId },
    orderBy: ["rank", "siteId", "sector", "deviceTag"],
  });
  const byAlert = new Map(matches.map((match) => [match.alertId, []]));
  for (const match of matches) byAlert.get(match.alertId).push(match);
  const alerts = await store.list("AlertRecord", {
    where: { id: [...byAlert.keys()] },
    orderBy: ["-publishedAt"],
  });
  const { queued, sent } = await store.changes.counts();

  return {
    organization,
    author: user.name,
    madeAt: store.now(),
    syncedAt: store.copy.pulledAt,
    unsent: queued + sent,
    alertId,
    coverage,
    caveats,
    sites: await store.list("Site", { where: { id: siteIds }, orderBy: ["name"] }),
    deviceCount: devices.length,
    unchecked: devices
      .map((device) => ({ ...device, standing: standingOf(device) }))
      .filter(({ standing }) => standing !== "checked")
      .sort((a, b) => (a.tag < b.tag ? -1 : 1)),
    matchCount: matches.length,
    alerts: alerts.map((alert) => ({ alert, matches: byAlert.get(alert.id) })),
  };
}
