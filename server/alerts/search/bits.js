// A set as one bit for each place in an order, such as that of the alerts, newest first.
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

export function addPlace(set, place) {
  set[place >>> 5] |= 1 << place;
}

export function addPlaces(set, places, start = 0, end = places.length) {
  for (let at = start; at < end; at++) addPlace(set, places[at]);
  return set;
}

const lowestPlace = (word, at) => (at << 5) + 31 - Math.clz32(word & -word);

export function eachPlace(set, visit) {
  for (let at = 0; at < set.length; at++)
    for (let word = set[at]; word !== 0; word &= word - 1) visit(lowestPlace(word, at));
}

export function intersect(set, other) {
  for (let at = 0; at < set.length; at++) set[at] &= other[at];
  return set;
}

export function unite(set, other) {
  for (let at = 0; at < set.length; at++) set[at] |= other[at];
  return set;
}

function bitCount(word) {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** How many places the set has from `start` to before `end`, and the first `limit` of them from `pageStart`. */
export function pageOf(set, { start, end, pageStart, limit }) {
  const places = [];
  const [first, last] = [start >>> 5, (end - 1) >> 5];
  let total = 0;
  for (let at = first; at <= last; at++) {
    let word = set[at];
    if (word === 0) continue;
    if (at === first) word &= -1 << start;
    if (at === last) word &= -1 >>> -end;
    total += bitCount(word);
    for (; word !== 0 && places.length < limit; word &= word - 1) {
      const place = lowestPlace(word, at);
      if (place >= pageStart) places.push(place);
    }
  }
  return { places, total };
}
