import { setImmediate as nextTurn } from "node:timers/promises";
import { searchWords, SHORTEST_TEXT, squash } from "../../../core/alerts/query.js";
import { registrationKey } from "../../../core/alerts/registration.js";
import { wordsOf } from "../../../core/text.js";
import { addPlaces, emptySet, intersect, pageOf, setLender, unite } from "./bits.js";
import { buildCompanyGuide } from "./companyGuide.js";
import { buildNameIndex } from "./nameIndex.js";
import { firstIndex, newestFirst } from "./sorted.js";
import { termIndexBuilder } from "./termIndex.js";

const ALERTS_PER_TURN = 500;

/** A model is written "A300", "A 300" or "A-300", so a word is also indexed joined to a number. */
function productTerms(product, { number, models, keywords }) {
  const words = wordsOf(`${product} ${models}`);
  const joined = words.flatMap((word, at) => {
    const pair = word + (words[at + 1] ?? "");
    return /\d/.test(pair) && pair.length <= 16 ? pair : [];
  });
  return [...words, ...joined, ...wordsOf(`${keywords} ${number ?? ""}`)];
}

async function buildParts(entries) {
  const [registrations, companyWords, productWords] = [1, 2, 3].map(termIndexBuilder);
  const [placesByName, wordsByName] = [new Map(), new Map()];
  const types = { alert: emptySet(entries.length), recall: emptySet(entries.length) };
  for (const [place, entry] of entries.entries()) {
    const { product, manufacturer, registrationNumbers, type } = entry.alert;
    if (!placesByName.has(manufacturer)) {
      placesByName.set(manufacturer, []);
      wordsByName.set(manufacturer, wordsOf(manufacturer));
    }
    placesByName.get(manufacturer).push(place);
    for (const word of wordsByName.get(manufacturer)) companyWords.add(word, place);
    for (const term of productTerms(product, entry)) productWords.add(term, place);
    for (const number of registrationNumbers) registrations.add(registrationKey(number), place);
    addPlaces(types[type], [place]);
    if (place % ALERTS_PER_TURN === 0) await nextTurn();
  }
  return {
    types,
    registrations: await nextTurn(registrations.seal()),
    companyWords: await nextTurn(companyWords.seal()),
    productWords: await nextTurn(productWords.seal()),
    addNamesWith: await nextTurn(buildNameIndex(placesByName)),
    guide: buildCompanyGuide(placesByName),
  };
}

/** For each filter, a function from its value to the set of alerts that pass it. */
function filtersOver({ registrations, companyWords, productWords, addNamesWith, types }, lend) {
  const withEvery = (words, find) => words.map(find).reduce(intersect);
  return Object.entries({
    registration(digits) {
      const key = registrationKey(digits);
      return key ? registrations.addPrefixed(lend(), key) : lend();
    },
    manufacturer(text) {
      const typed = wordsOf(text);
      const whole = typed.join("");
      const isLong = whole.length >= SHORTEST_TEXT;
      // A name with a word that begins with the whole text also holds it.
      if (isLong && typed.length === 1) return addNamesWith(lend(), whole);
      const set = withEvery(searchWords(text), (word) => companyWords.addPrefixed(lend(), word));
      return isLong ? addNamesWith(set, whole) : set;
    },
    // "drager oxylog" names a company and a product. At least one word has to be the product's.
    text(text) {
      const inProduct = lend();
      const set = withEvery(searchWords(text), (word) => {
        const found = productWords.addPrefixed(lend(), word);
        unite(inProduct, found);
        return companyWords.addPrefixed(found, word);
      });
      return productWords.addPrefixed(intersect(set, inProduct), squash(text));
    },
    type: (type) => unite(lend(), types[type]),
  });
}

/** The search over entries that are sorted newest first. It is built without holding up requests. */
export async function buildAlertIndex(entries) {
  const parts = await buildParts(entries);
  const { lend, takeBack } = setLender(entries.length);
  const filters = filtersOver(parts, lend);
  const firstPlace = (isPast) => firstIndex(entries.length, (place) => isPast(entries[place]));

  function passing(query) {
    let set;
    takeBack();
    for (const [name, find] of filters) {
      if (query[name]) set = set ? intersect(set, find(query[name])) : find(query[name]);
    }
    return set ?? lend().fill(-1);
  }

  return {
    guide: parts.guide,
    withRegistration: (number) =>
      Array.from(parts.registrations.placesOf(registrationKey(number)), (place) => entries[place]),

    /** One page of the alerts that pass every filter given. `after` is the last alert of the page before. */
    search(query) {
      const { from, to, after, limit } = query;
      const { places, total } = pageOf(passing(query), {
        start: to ? firstPlace(({ publishedAt }) => publishedAt <= to) : 0,
        end: from ? firstPlace(({ publishedAt }) => publishedAt < from) : entries.length,
        pageStart: after ? firstPlace((entry) => newestFirst(entry, after) > 0) : 0,
        limit: limit + 1,
      });
      const hasMore = places.length > limit;
      if (hasMore) places.pop();
      return { entries: places.map((place) => entries[place]), total, hasMore };
    },
  };
}
