import { setImmediate as nextTurn } from "node:timers/promises";
import { searchWords, SHORTEST_TEXT, squash } from "../../../core/alerts/query.js";
import { registrationKey } from "../../../core/alerts/registration.js";
import { wordsOf } from "../../../core/text.js";
import { addPlaces, emptySet, forEachPlace, intersect, unite } from "./bits.js";
import { firstIndex, newestFirst } from "./sorted.js";
import { termIndexBuilder } from "./termIndex.js";

const ALERTS_PER_TURN = 500;

/** A model is written "A300", "A 300" or "A-300", so a word is also indexed joined to a number. */
function productTerms({ alert, number, models, keywords }) {
  const words = wordsOf(`${alert.product} ${models}`);
  const joined = words.flatMap((word, at) => {
    const pair = word + (words[at + 1] ?? "");
    return /\d/.test(pair) && pair.length <= 16 ? pair : [];
  });
  return [...words, ...joined, ...wordsOf(`${keywords} ${number ?? ""}`)];
}

/** Finds text anywhere in the distinct company names, which are far fewer than the alerts. */
function nameScanner(companies) {
  const names = [...companies.keys()].map(squash);
  const places = [...companies.values()].map((company) => Int32Array.from(company.places));
  const text = names.join(" ");
  let end = 0;
  const ends = Int32Array.from(names, (name) => (end += name.length + 1));
  return (set, wanted) => {
    for (let found = text.indexOf(wanted); found >= 0;) {
      const at = firstIndex(ends.length, (index) => ends[index] > found);
      addPlaces(set, places[at]);
      found = text.indexOf(wanted, ends[at]);
    }
    return set;
  };
}

async function buildParts(entries) {
  const [registrations, companyWords, productWords] = [1, 2, 3].map(termIndexBuilder);
  const companies = new Map();
  const types = { alert: emptySet(entries.length), recall: emptySet(entries.length) };
  for (const [place, entry] of entries.entries()) {
    const { manufacturer, registrationNumbers, type } = entry.alert;
    if (!companies.has(manufacturer))
      companies.set(manufacturer, { words: wordsOf(manufacturer), places: [] });
    const company = companies.get(manufacturer);
    company.places.push(place);
    for (const word of company.words) companyWords.add(word, place);
    for (const term of productTerms(entry)) productWords.add(term, place);
    for (const number of registrationNumbers) registrations.add(registrationKey(number), place);
    addPlaces(types[type], [place]);
    if (place % ALERTS_PER_TURN === 0) await nextTurn();
  }
  return {
    registrations: registrations.seal(),
    companyWords: companyWords.seal(),
    productWords: productWords.seal(),
    addNamesWith: nameScanner(companies),
    types,
  };
}

/** The search over entries that are sorted newest first. It is built without holding up requests. */
export async function buildAlertIndex(entries) {
  const { registrations, companyWords, productWords, addNamesWith, types } =
    await buildParts(entries);
  const none = () => emptySet(entries.length);
  const withEvery = (words, find) => words.map(find).reduce(intersect);

  const FILTERS = {
    registration(digits) {
      const key = registrationKey(digits);
      return key ? registrations.addPrefixed(none(), key) : none();
    },
    manufacturer(text) {
      const set = withEvery(searchWords(text), (word) => companyWords.addPrefixed(none(), word));
      const whole = squash(text);
      return whole.length >= SHORTEST_TEXT ? addNamesWith(set, whole) : set;
    },
    // "drager oxylog" names a company and a product. At least one word has to be the product's.
    text(text) {
      const inProduct = none();
      const set = withEvery(searchWords(text), (word) => {
        const found = productWords.addPrefixed(none(), word);
        unite(inProduct, found);
        return companyWords.addPrefixed(found, word);
      });
      return productWords.addPrefixed(intersect(set, inProduct), squash(text));
    },
    type: (type) => types[type].slice(),
  };
  const firstPlace = (isPast) =>
    firstIndex(entries.length, (place) => isPast(entries[place].alert));

  return {
    withRegistration: (number) =>
      Array.from(registrations.placesOf(registrationKey(number)), (place) => entries[place]),

    /** One page of the alerts that pass every filter given. `after` is the last alert of the page before. */
    search({ from, to, after, limit, ...filters }) {
      const sets = Object.keys(FILTERS).flatMap((name) =>
        filters[name] ? [FILTERS[name](filters[name])] : [],
      );
      const set =
        sets.length > 0 ? sets.reduce(intersect) : unite(types.alert.slice(), types.recall);
      const start = to ? firstPlace(({ publishedAt }) => publishedAt <= to) : 0;
      const end = from ? firstPlace(({ publishedAt }) => publishedAt < from) : entries.length;
      const pageStart = after ? firstPlace((alert) => newestFirst(alert, after) > 0) : 0;
      const page = [];
      let [total, hasMore] = [0, false];
      forEachPlace(set, (place) => {
        if (place < start || place >= end) return;
        total++;
        if (place < pageStart) return;
        if (page.length < limit) page.push(entries[place]);
        else hasMore = true;
      });
      return { entries: page, total, hasMore };
    },
  };
}
