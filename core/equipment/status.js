// A device's status is worked out from its causes, so that clearing one never hides another.
import { invalid } from "../change/rejection.js";

/** Causes that no repair or later test clears: only a coordinator's release, with a reason. */
const NEEDS_RELEASE = ["alert", "incident"];
const BY_HAND = "manual";

function settled(device) {
  if (device.status === "retired") return device;
  if (device.causes.length > 0) return { ...device, status: "out_of_service" };
  return { ...device, status: device.repairIds.length > 0 ? "maintenance" : "active" };
}

/**
 * Takes a device out of service. `kind` is "ticket", "incident", "repair", "run", "alert" or
 * "manual"; `ref` is the id of the ticket, order, procedure template or alert behind it.
 */
export function withCause(device, cause) {
  return settled({ ...device, causes: [...withoutCause(device, cause).causes, cause] });
}

/** Clears the cause of this kind and ref, or every cause of the kind when no ref is given. */
export function withoutCause(device, { kind, ref }) {
  const stays = (cause) => cause.kind !== kind || (ref !== undefined && cause.ref !== ref);
  return settled({ ...device, causes: device.causes.filter(stays) });
}

export const withRepair = (device, orderId) =>
  settled({ ...device, repairIds: [...new Set([...device.repairIds, orderId])] });

/** Ends a repair. A finished one also ends a "maintenance" that was set by hand. */
export function withoutRepair(device, orderId, { finished = false } = {}) {
  const stays = (id) => id !== orderId && !(finished && id === BY_HAND);
  return settled({ ...device, repairIds: device.repairIds.filter(stays) });
}

export const causeKey = ({ kind, ref }) => `${kind}/${ref}`;

export const needsRelease = (device) =>
  device.causes.some(({ kind }) => NEEDS_RELEASE.includes(kind));

/**
 * A status chosen by a person at time `at`. Returning a device to service clears only the causes
 * that existed by then, so a release written offline never clears a later failure. Where the change
 * says which causes the person had `seen`, it clears no others.
 */
export function withChosenStatus(device, status, { at, actor, reason, seen }) {
  if (status === "retired")
    return { ...device, status, retirement: { at, byName: actor.name, reason } };
  const { retirement: _, ...revived } = { ...device, status };
  if (status === "out_of_service")
    return withCause(revived, { kind: BY_HAND, ref: null, at, note: reason });
  if (status === "maintenance")
    return withRepair(withoutCause(revived, { kind: BY_HAND }), BY_HAND);

  const cleared = device.causes.filter(
    (cause) => cause.at <= at && (seen?.includes(causeKey(cause)) ?? true),
  );
  if (needsRelease({ causes: cleared }) && !reason) {
    throw invalid("Give a reason to release this device to service", { field: "releaseReason" });
  }
  const release = { at, by: actor.id, byName: actor.name, reason, causes: cleared };
  return settled({
    ...revived,
    causes: device.causes.filter((cause) => !cleared.includes(cause)),
    repairIds: device.repairIds.filter((id) => id !== BY_HAND),
    releases: cleared.length > 0 ? [...device.releases, release] : device.releases,
  });
}
