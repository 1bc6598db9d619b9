// A set of alerts, as one bit for each place in the newest-first order.
export const emptySet = (size) => new Int32Array((size + 31) >>> 5);

/** Lends empty sets to one search at a time, since making one costs more than most searches. */
export function setLender(size) {
  const sets = [];
  let lent = 0;
  return {
    lend: () => (sets[lent++] ??= emptySet(size)).fill(0),
    takeBack: () => (lent = 0),
  };
}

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

/** How many places the set has from `start` to before `end`, and the first `limit` of them from `pageStart`. */
export function pageOf(set, { start, end, pageStart, limit }) {
  const places = [];
  let total = 0;
  for (let at = start >>> 5; at < set.length; at++) {
    for (let word = set[at]; word !== 0; word &= word - 1) {
      const place = (at << 5) + 31 - Math.clz32(word & -word);
      if (place < start || place >= end) continue;
      total++;
      if (place >= pageStart && places.length < limit) places.push(place);
    }
  }
  return { places, total };
}
