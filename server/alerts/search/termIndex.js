import { addPlaces } from "./bits.js";
import { firstIndex } from "./sorted.js";

/**
 * Maps terms to the places of the alerts that have them. Once sealed, the terms are sorted and their
 * places lie in one array, so all terms with a prefix are one run of it.
 */
export function termIndexBuilder() {
  const placesByTerm = new Map();
  let count = 0;
  return {
    add(term, place) {
      const places = placesByTerm.get(term);
      if (places?.at(-1) === place) return;
      if (places) places.push(place);
      else placesByTerm.set(term, [place]);
      count++;
    },
    seal() {
      const terms = [...placesByTerm.keys()].sort();
      const starts = new Int32Array(terms.length + 1);
      const places = new Int32Array(count);
      terms.forEach((term, at) => {
        const own = placesByTerm.get(term);
        places.set(own, starts[at]);
        starts[at + 1] = starts[at] + own.length;
      });
      placesByTerm.clear();
      const startOf = (term) => starts[firstIndex(terms.length, (at) => terms[at] >= term)];
      return {
        addPrefixed: (set, prefix) =>
          addPlaces(set, places, startOf(prefix), startOf(`${prefix}\uffff`)),
        placesOf: (term) => places.subarray(startOf(term), startOf(`${term}\0`)),
      };
    },
  };
}
