import { findRegistrations } from "./registration.js";

const NUMBER_OF = "(?:(?:n[úu]meros?(?:\\(s\\))?|n\\.?[º°o]s?\\.?) d[eo]s? )";
const UNITS = "(?:s[ée]ries?|lotes?|seria(?:l|is)|vers(?:[ãa]o|[õo]es))";
const UNITS_TAIL = `(?:[ /,()]{1,3}(?:${UNITS}|s|e|ou|d[eo]s?|n[úu]meros?|afetad[oa]s?|envolvid[oa]s?|impactad[oa]s?|sob risco|software|produtos?)){0,12}\\)?`;

// A weak label also turns up inside a list of serials ("Modelo: X, lotes: 1, 2"), and never ends one.
const LABELS = [
  { key: "distribution", pattern: "loca(?:l|is) de distribui[çc][ãa]o[^:.]{0,60}" },
  { key: "productName", pattern: "nomes? (?:comercia(?:l|is)(?: do produto)?|do produto)" },
  { key: "technicalName", pattern: "nomes? t[ée]cnicos?" },
  {
    key: "registrations",
    pattern: `${NUMBER_OF}(?:registro|cadastro|notifica[çc][ãa]o|regulariza[çc][ãa]o)[^:.;\\d]{0,40}`,
  },
  { key: "kind", pattern: "tipos? de produtos?" },
  { key: "riskClass", pattern: "classes? de risco" },
  { key: "models", pattern: "modelos?(?:\\(s\\))? afetados?(?:\\(s\\))?" },
  { key: "serials", pattern: `${NUMBER_OF}?${UNITS}${UNITS_TAIL}`, isWeak: true },
  { key: "models", pattern: "modelos?", isWeak: true },
  { key: "registrations", pattern: "registros?(?: (?:na )?anvisa)?", isWeak: true },
];
const LABEL = new RegExp(
  `\\b(?:${LABELS.map(({ pattern }) => `(${pattern})`).join("|")}) ?:`,
  "gi",
);

const WORDS_ONLY = ["kind", "riskClass", "distribution", "technicalName"];

function sectionsOf(text) {
  const sections = [{ key: "description", start: 0 }];
  for (const match of text.matchAll(LABEL)) {
    const { key, isWeak } = LABELS[match.slice(1).findIndex(Boolean)];
    const current = sections.at(-1);
    if (isWeak && current.key === "serials") continue;
    current.end = match.index;
    // "Lotes:" and "Versão:" stay in the text, since they say that what follows are not serials.
    const keepsLabel = key === "serials" && !/s[ée]ri/i.test(match[0]);
    sections.push({ key, start: match.index + (keepsLabel ? 0 : match[0].length) });
  }
  let afterSerials = false;
  return sections.map(({ key, start, end }) => {
    const own = text.slice(start, end).trim();
    afterSerials ||= key === "serials";
    // These labels take a word or two, so codes after one are the list of serials going on.
    const goesOn = afterSerials && WORDS_ONLY.includes(key) && /\d/.test(own);
    return { key: goesOn ? "serials" : key, text: own };
  });
}

function registrationsIn(labelled, sections) {
  // One by one, since the lots that end one section say nothing of the next.
  const listed = sections.flatMap(({ key, text }) =>
    key === "registrations" ? findRegistrations(text, key) : [],
  );
  if (listed.length === 0)
    listed.push(...findRegistrations(labelled.replaceAll(" ", ""), "registrations"));
  const elsewhere = sections.flatMap(({ key, text }) =>
    findRegistrations(text, listed.length > 0 || key === "serials" ? "codes" : "prose"),
  );
  return [...new Set([...listed, ...elsewhere])];
}

/** Splits an alert's product description at its labels. Text under no label is `description`. */
export function readDescription(text) {
  const sections = sectionsOf(text);
  const under = (wanted) =>
    sections
      .filter(({ key, text }) => key === wanted && text)
      .map(({ text }) => text)
      .join("\n");
  const labelled = under("registrations");
  const hasRemarks = /[a-z]{4}/i.test(labelled);
  return {
    description: [under("description"), hasRemarks && `Registro: ${labelled}`]
      .filter(Boolean)
      .join("\n"),
    distribution: under("distribution"),
    productName: under("productName"),
    technicalName: under("technicalName"),
    riskClass: under("riskClass"),
    models: under("models"),
    serials: under("serials"),
    registrationNumbers: registrationsIn(labelled, sections),
  };
}
