import { addPlaces } from "./bits.js";
import { firstIndex } from "./sorted.js";

/**
 * Maps terms to places, which are added in order. Once sealed, the terms are sorted and their places
 * lie in one array, so all terms with a prefix are one run of it.
 */
export function termIndexBuilder() {
  const ids = new Map();
  const [counts, lastPlaces] = [[], []];
  let pairs = new Int32Array(1024);
  let length = 0;

  function add(term, place) {
    let id = ids.get(term);
    if (id === undefined) ids.set(term, (id = counts.push(0) - 1));
    if (lastPlaces[id] === place) return;
    lastPlaces[id] = place;
    counts[id]++;
    if (length === pairs.length) {
      const full = pairs;
      pairs = new Int32Array(2 * length);
      pairs.set(full);
    }
    pairs[length++] = id;
    pairs[length++] = place;
  }

  function seal() {
    const terms = [...ids.keys()].sort();
    const starts = new Int32Array(terms.length + 1);
    const nextFree = new Int32Array(terms.length);
    terms.forEach((term, at) => {
      nextFree[ids.get(term)] = starts[at];
      starts[at + 1] = starts[at] + counts[ids.get(term)];
    });
    const places = new Int32Array(length / 2);
    for (let at = 0; at < length; at += 2) places[nextFree[pairs[at]]++] = pairs[at + 1];
    return termIndex(terms, starts, places);
  }

  return { add, seal };
}

function termIndex(terms, starts, places) {
  const rankOf = (term) => firstIndex(terms.length, (at) => terms[at] >= term);
  return {
    addPrefixed: (set, prefix) =>
      addPlaces(set, places, starts[rankOf(prefix)], starts[rankOf(`${prefix}\uffff`)]),
    asMap: () =>
      new Map(terms.map((term, rank) => [term, places.subarray(starts[rank], starts[rank + 1])])),
    placesOf(term) {
      const rank = rankOf(term);
      return places.subarray(starts[rank], starts[terms[rank] === term ? rank + 1 : rank]);
    },
  };
}
