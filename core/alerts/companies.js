import { legalNameIn, namesIn } from "./companyNames.js";
import { squash } from "./query.js";

const QUALIFIER =
  "(?: (?:d[eoa]s? (?:registros?|cadastros?|notifica[çc][ãa]o|regulariza[çc][ãa]o|produtos?|equipamentos?)(?:/\\w{1,12})?|n[oa] (?:brasil|exterior|anvisa)|lega(?:l|is)|rea(?:l|is)|internacional|nacional)){0,4}";
const role = (words) => `(?:nome d[oa] |empresas? )?(?:${words})(?:\\(e?s\\))?${QUALIFIER}`;
const roles = (words) => `${role(words)}(?:(?: e |, | ?/ ?)${role(words)}){0,3}`;

// "Importadora" and "Distribuidora" also begin and end names, so only a colon makes labels of them.
const SURE_ROLE = "fabricantes?|detentor(?:a|as|es)?|importador(?:es)?|distribuidor(?:es)?";
const ANY_ROLE = `${SURE_ROLE}|importadora|distribuidora|representante`;
const LABEL = new RegExp(
  [
    `\\((?:${roles(SURE_ROLE)}|registro no brasil)\\b[^()]{0,30}\\)`,
    `\\b${roles(ANY_ROLE)}(?: \\d| ?\\([^()]{1,40}\\))? ?:`,
    "(?:empresa )?detentora? d[eo] (?:(?! [-–—] )[^:.\\n]){1,40}:",
    `(?<=^|[\\n;#/] ?|[-–—.,)] )${roles(SURE_ROLE)}(?![\\wÀ-ÿ])`,
    "\\b(?:fabricad|importad|distribu[íi]d)[oa] (?:por|pela)\\b",
  ].join("|"),
  "gi",
);
const OF_THE_MAKER = /fabrica/i;
const OF_THE_HOLDER = /detentor|registro|importad|distribu|representante/i;
const NAME_LABEL = /^[\s:–—-]*(?:nome|raz[ãa]o social|empresa) ?:/i;
const NO_COMPANY = /tecnovigil[âa]ncia/i;

function withoutRepeats(names) {
  const kept = [];
  for (const name of names.slice(0, 50)) {
    const key = squash(name);
    if (key && !kept.some((other) => squash(other).includes(key))) kept.push(name);
  }
  return kept;
}

/** The names under each label. One in brackets may follow its name: "Nordlicht GmbH (fabricante)." */
function partiesIn(text) {
  const labels = [...text.matchAll(LABEL)];
  const namesUpTo = (start, label) =>
    namesIn(text.slice(start, label?.index).replace(NAME_LABEL, ""));
  const parties = [{ label: "", names: namesUpTo(0, labels[0]) }];
  labels.forEach(({ 0: label, index }, at) => {
    const end = index + label.length;
    const last = parties.at(-1);
    const follows =
      label[0] === "(" &&
      !last.label &&
      last.names.length > 0 &&
      !/^ ?[\wÀ-ÿ]/.test(text.slice(end, end + 2));
    if (follows) last.label = label;
    const names = follows && !labels[at + 1] ? [] : namesUpTo(end, labels[at + 1]);
    parties.push({ label: follows ? "" : label, names });
  });
  return parties;
}

const HOLDER_IN_TITLE = /\bempresa:? (.{3,200})/i;
const HOLDER_IN_ACTION = /responsabilidade da empresa:? (.{3,200})/i;
const REPORTED_BY =
  /^.{0,80}?\b(?:empresa|detentora? d[eo] registro(?: do produto)?(?: no brasil)?)[ :(]+(?!detentor)|^\S{1,20} volunt\S{1,8} (?:d[aeo] |pel[ao] )?/i;

/** `origin` says who reported the problem, which in old alerts is all that names the holder. */
function holderElsewhere({ title, action = "", origin = "" }) {
  const announced = title.match(HOLDER_IN_TITLE)?.[1];
  if (announced) return namesIn(announced)[0];
  return (
    legalNameIn(title) ??
    namesIn(action.match(HOLDER_IN_ACTION)?.[1].split(/\. (?=[A-Z]\S{6})/)[0] ?? "")[0] ??
    reporterIn(origin)
  );
}

function reporterIn(origin) {
  const name = legalNameIn(
    origin
      .slice(0, 300)
      .replace(REPORTED_BY, "")
      .replace(/\)\.?$/, ""),
  );
  return /notifica|comunica[çd]|secretaria|\bpel[ao]\b/i.test(name) ? undefined : name;
}

/**
 * The maker, whom the nameplate names, and the Brazilian registration holder, whom the title names.
 * A name with no label is the maker's, unless another is labelled so.
 */
export function readCompanies({ companies, ...texts }) {
  const parties = partiesIn(companies);
  const under = (kind) => parties.flatMap(({ label, names }) => (kind.test(label) ? names : []));
  const [makers, holders] = [under(OF_THE_MAKER), under(OF_THE_HOLDER)];
  const unlabelled = parties[0].label
    ? []
    : parties[0].names.filter((name) => !NO_COMPANY.test(name));
  const named = holders.length > 0 || makers.length === 0 ? holders : unlabelled;
  const elsewhere = holderElsewhere(named.length > 0 ? { title: texts.title } : texts);
  return {
    maker: withoutRepeats(makers.length > 0 ? makers : unlabelled).join(" / "),
    holder: withoutRepeats([...named, elsewhere]).join(" / "),
  };
}

/** An alert's `manufacturer`: the maker and, where different, the registration holder. */
export const nameBoth = (maker, holder) => withoutRepeats([maker, holder]).join(" / ");
