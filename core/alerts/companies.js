import { clip, trimEdges } from "./plainText.js";
import { squash } from "./query.js";

const HOLDER_LABEL =
  /(?:empresa )?detentora?(?: d[eo] (?:registro|cadastro|notifica[çc][ãa]o|regulariza[çc][ãa]o)[^:.]{0,30})? ?:|importadora? ?:/;
const MAKER_LABEL =
  /(?:nome d[oa] )?fabricantes?(?: (?:do produto|dos produtos|legal|real))? ?:|fabricado por:?/;
const LABEL = new RegExp(`(${HOLDER_LABEL.source})|${MAKER_LABEL.source}`, "gi");

const LEGAL_FORM =
  /[ ,](?:ltda|ltd|limited|eireli|s\/a|s\.a|s\.?a\.?s|s\.?p\.?a|s\.?r\.?l|sàrl|inc|incorporated|llc|corp|corporation|company|gmbh|ag|kg|kgaa|b\.?v|n\.v|oy|a\/s|plc|(?<!, )co)(?![\wÀ-ÿ-])/gi;
const ADDRESS =
  /(?:^|[ ,.(])(?:cnpj|endere[çc]o|end\.|rua |r\. |av\.|av |avenida|alameda|rodovia|estrada|pra[çc]a|cep\b|tel\b|telefone|fone\b|fax\b|e-?mail|contato|site\b|www\.|https?:|p\.? ?o\.? box|\S{1,64}@|\(?\+?\d\d\)? ?\d{4}|\d{3,5}[ ,])/i;
const PIECES = / [-–—] ?| ?[-–—] |\n|;| \/ /;
const NAME_LENGTH = 160;

/** The name that a piece of text begins with, before any address or contact. */
function nameIn(piece) {
  const text = piece
    .replace(/\(\d{10,11}\)/g, "")
    .trim()
    .slice(0, 2 * NAME_LENGTH);
  const name = text.slice(0, text.match(ADDRESS)?.index);
  const form = [...name.matchAll(LEGAL_FORM)].at(-1);
  const end = form && form.index + form[0].length;
  // After the legal form, a comma or full stop begins the address. Other words are still the name.
  const isCut = form && /^\.?(?:,|\. | \d|$)/.test(name.slice(end));
  const bare = clip(trimEdges(isCut ? name.slice(0, end) : name), NAME_LENGTH);
  return { name: bare.replace(/\b\w\.\w$/, "$&."), hasForm: Boolean(form) };
}

function withoutRepeats(names) {
  const kept = [];
  for (const name of names.slice(0, 50)) {
    const key = squash(name);
    if (key && !kept.some((other) => squash(other).includes(key))) kept.push(name);
  }
  return kept;
}

/** The first name, and any later one that its legal form tells from an address. */
function namesIn(text) {
  const pieces = trimEdges(text).split(PIECES).map(nameIn);
  return pieces.filter(({ hasForm }, index) => index === 0 || hasForm).map(({ name }) => name);
}

const HOLDER_IN_TITLE = /\bempresa:? (.{3,200})/i;
const HOLDER_IN_ACTION = /responsabilidade da empresa:? (.{3,200})/i;

function holderElsewhere(title, action) {
  const announced = title.match(HOLDER_IN_TITLE)?.[1];
  if (announced) return namesIn(announced)[0];
  const inTitle = title
    .split(PIECES)
    .map(nameIn)
    .find(({ hasForm }) => hasForm);
  return (
    inTitle?.name ??
    namesIn(action.match(HOLDER_IN_ACTION)?.[1].split(/\. (?=[A-Z]\S{6})/)[0] ?? "")[0]
  );
}

/**
 * The maker, whom the nameplate names, and the Brazilian registration holder, whom the title names.
 * Old alerts have no labels: their text begins with the maker.
 */
export function readCompanies({ companies, title, action }) {
  const labels = [...companies.matchAll(LABEL)];
  const [makers, holders] = [[], []];
  labels.forEach((label, index) => {
    const text = companies.slice(label.index + label[0].length, labels[index + 1]?.index);
    (label[1] ? holders : makers).push(namesIn(text));
  });
  if (makers.length === 0) makers.push(namesIn(companies.slice(0, labels[0]?.index)));
  holders.push([holderElsewhere(title, holders.length > 0 ? "" : action)]);
  return {
    maker: withoutRepeats(makers.flat()).join(" / "),
    holder: withoutRepeats(holders.flat()).join(" / "),
  };
}

/** An alert's `manufacturer`: the maker and, where different, the registration holder. */
export const nameBoth = (maker, holder) => withoutRepeats([maker, holder]).join(" / ");

const AFTER_BRAND = new RegExp(
  `${LEGAL_FORM.source}|,| \\(| (?:d[eo] )?bra[sz]il\\b| (?:ind[úu]stria|ind\\b|com[ée]rcio|comercial|com\\b|importa|distribui|produtos|equipamentos)`,
  "i",
);

/** The part of a company's name that people know it by: "Dräger" for "Dräger Indústria Ltda". */
export function brandOf(name) {
  const brand = trimEdges(name.slice(0, name.match(AFTER_BRAND)?.index));
  return squash(brand).length >= 3 ? brand : name;
}
