import { prepareJudgement, VERDICTS } from "../alerts/verdict.js";
import { indexLookAlikes } from "./lookAlikes.js";
import { matchIdOf, withState } from "./review.js";
import { identityOf, standingOf } from "./unit.js";

const BY_LOOKS = { verdict: "check", reason: "maker_model" };

/**
 * Returns a function from a device to its `standing` and the ids of the alerts that name its
 * registration (`named`) or only its maker and model (`alike`). It serves one version of a catalog.
 */
export function createFinder(catalog) {
  let amongUnnumbered;
  let amongAll;
  function lookAlikes(device, standing) {
    if (standing !== "checked") return (amongAll ??= indexLookAlikes(catalog.all()))(device);
    amongUnnumbered ??= indexLookAlikes(
      catalog.all().filter(({ alert }) => alert.registrationNumbers.length === 0),
    );
    return amongUnnumbered(device);
  }

  return (device) => {
    const standing = standingOf(device, catalog.isRegistered);
    const entries =
      standing === "no_registration" ? [] : catalog.withRegistration(device.regRegistration);
    const named = entries.map(({ id }) => id);
    const alike = lookAlikes(device, standing).filter((id) => !named.includes(id));
    return { standing, named, alike };
  };
}

/** What a match repeats of its device, for lists to sort and search by. */
export const unitFacts = (device) => ({
  siteId: device.siteId,
  otherSiteIds: [...new Set([...(device.ticketSiteIds ?? []), ...(device.orderSiteIds ?? [])])],
  sector: device.sector,
  deviceTag: device.tag,
  deviceName: device.name || device.model,
  serial: device.serial,
});

/** Reads each entry's lists at most once, however many units are judged by it. */
export function judgeBy(entries) {
  const judges = new Map(entries.map((entry) => [entry.alert.id, { entry }]));
  return (alertId, device, isNamed) => {
    const known = judges.get(alertId);
    if (!known) return null;
    const { revision } = known.entry;
    if (!isNamed) return { ...BY_LOOKS, revision };
    known.judge ??= prepareJudgement(known.entry);
    return {
      ...known.judge({ registration: device.regRegistration, serial: device.serial }),
      revision,
    };
  };
}

const newMatch = (alertId, device, now) => ({
  id: matchIdOf(alertId, device.id),
  orgId: device.orgId,
  alertId,
  equipmentId: device.id,
  createdAt: now,
  decisions: [],
  orders: [],
});

/**
 * Every match of one device, from what the finder `found` and the matches `stored` for it. One that
 * no longer applies is kept with its `lapse`, so that a decision made on it offline is not lost.
 */
export function matchesOf({ device, found, stored, judge, now, identity = identityOf(device) }) {
  const left = new Map(stored.map((match) => [match.alertId, match]));
  const facts = { ...unitFacts(device), identity };
  const lapse = device.status === "retired" ? "retired" : null;
  const matches = [...found.named, ...found.alike].flatMap((alertId, index) => {
    const judged = judge(alertId, device, index < found.named.length);
    if (!judged) return [];
    const match = left.get(alertId) ?? newMatch(alertId, device, now);
    left.delete(alertId);
    const rank = VERDICTS.indexOf(judged.verdict);
    return withState({ ...match, ...facts, ...judged, rank, lapse });
  });
  const unmatched = (match) => withState({ ...match, ...facts, lapse: "unmatched" });
  return [...matches, ...[...left.values()].map(unmatched)];
}
