import { registrationKey } from "../alerts/registration.js";
import { compact } from "../alerts/serialKeys.js";

/** The standings of a device that no registration number can vouch for. */
export const UNCHECKED = ["no_registration", "unknown_registration"];

/** What a device is to an alert. A check or a decision holds only while this stays the same. */
export const identityOf = ({ regRegistration, serial = "", manufacturer = "", model = "" }) =>
  `${registrationKey(regRegistration)}|${compact(serial)}|${compact(manufacturer)}|${compact(model)}`;

/** `isRegistered(number)` is null when no register is loaded. */
export function standingOf({ regRegistration }, isRegistered) {
  if (!registrationKey(regRegistration)) return "no_registration";
  return isRegistered(regRegistration) === false ? "unknown_registration" : "checked";
}

/** The standing that the server gave the device, or "not_synced" when it has yet to see it as it is now. */
export const syncedStandingOf = (device) =>
  device.alertCheck?.identity === identityOf(device) ? device.alertCheck.standing : "not_synced";
