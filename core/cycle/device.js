import { withCause, withoutCause } from "../equipment/status.js";

/** What tickets and orders keep of their device, for rows and search. */
export const deviceLabel = (device) => ({
  deviceTag: device.tag,
  deviceName: device.name || device.model,
  criticality: device.criticality,
});

/**
 * Saves `change(device)`. A requester's phone holds only the device's card, without its causes, so
 * there a change can take the device out of service but never put it back.
 */
export async function changeDevice(rule, equipmentId, change) {
  const device = await rule.get("Equipment", equipmentId);
  if (!device) return;
  if (device.causes) return rule.put("Equipment", change(device));
  const { status } = change({ ...device, causes: [], repairIds: [] });
  if (status === "out_of_service") rule.put("Equipment", { ...device, status });
}

/** `kind` is "ticket" for a device that cannot be used, and "incident" when a patient was affected. */
export const takeOutOfService = (rule, ticket, kind) =>
  changeDevice(rule, ticket.equipmentId, (device) =>
    withCause(device, { kind, ref: ticket.id, at: rule.at }),
  );

/** Clears the causes that existed by `time`: yesterday's repair never clears today's report. */
export const withoutEarlierCauses = (device, { kind, ref }, time) =>
  device.causes
    .filter((cause) => cause.kind === kind && (!ref || cause.ref === ref) && cause.at <= time)
    .reduce(withoutCause, device);
