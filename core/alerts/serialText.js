import { sortCodes } from "./codeRoles.js";
import { readSerialList } from "./serialList.js";
import { rangeFinder } from "./serialRanges.js";

const nothing = () => false;
const finderIn = (text) => (text ? readSerialList(text).lists : nothing);

/**
 * What a list or prose says of a unit's serial: that it is affected (`names`), or that it is not
 * (`excepts`). See `sortCodes` for the `context`.
 */
export function readSerialText(text, context) {
  const { units, excepted, exceptedRanges, hasException, hasOpenEnd } = sortCodes(text, context);
  const isExcepted = finderIn(excepted);
  const isBeyondLimit = rangeFinder(exceptedRanges);
  return {
    hasException,
    hasOpenEnd,
    names: finderIn(units),
    excepts: (serial) => hasException && (isExcepted(serial) || serial.keys.some(isBeyondLimit)),
  };
}
