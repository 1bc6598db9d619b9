import { squash } from "../../../core/alerts/query.js";
import { addPlaces } from "./bits.js";

const GRAM = 3;
const NONE = [];

/**
 * Finds three or more characters anywhere in the distinct company names, which are far fewer than the
 * alerts. Only the names that have the text's rarest trigram are compared with it.
 */
export function buildNameIndex(placesByName) {
  const byTrigram = new Map();
  for (const [name, places] of placesByName) {
    const company = { name: squash(name), places: Int32Array.from(places) };
    for (let at = 0; at + GRAM <= company.name.length; at++) {
      const trigram = company.name.slice(at, at + GRAM);
      const companies = byTrigram.get(trigram);
      if (!companies) byTrigram.set(trigram, [company]);
      else if (companies.at(-1) !== company) companies.push(company);
    }
  }
  return function addNamesWith(set, wanted) {
    let fewest = byTrigram.get(wanted.slice(0, GRAM)) ?? NONE;
    for (let at = 1; at + GRAM <= wanted.length; at++) {
      const companies = byTrigram.get(wanted.slice(at, at + GRAM)) ?? NONE;
      if (companies.length < fewest.length) fewest = companies;
    }
    for (const { name, places } of fewest) if (name.includes(wanted)) addPlaces(set, places);
    return set;
  };
}
