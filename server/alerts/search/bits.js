// A set of alerts, as one bit for each place in the newest-first order.
export const emptySet = (size) => new Int32Array((size + 31) >>> 5);

export function addPlaces(set, places, start = 0, end = places.length) {
  for (let at = start; at < end; at++) set[places[at] >>> 5] |= 1 << places[at];
  return set;
}

export function intersect(set, other) {
  for (let at = 0; at < set.length; at++) set[at] &= other[at];
  return set;
}

export function unite(set, other) {
  for (let at = 0; at < set.length; at++) set[at] |= other[at];
  return set;
}

/** Calls `visit` with each place in the set, in order. */
export function forEachPlace(set, visit) {
  for (let at = 0; at < set.length; at++) {
    for (let word = set[at]; word !== 0; word &= word - 1)
      visit((at << 5) + 31 - Math.clz32(word & -word));
  }
}
