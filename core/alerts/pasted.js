import { choice, count, day, flag, line, list, shape } from "../fields.js";
import { phrase } from "../text.js";
import { alertId, ALERTS_PORTAL, readAlertText } from "./archive.js";
import { readDay } from "./dates.js";
import { makeEntry } from "./entry.js";
import { plainText, trimEdges, unique, webLink } from "./plainText.js";
import { ALERT_TYPES } from "./query.js";
import { cleanRegistration, isWholeRegistration } from "./registration.js";

const LONG_TEXT = 200_000;

// The headings of the regulator's old and new pages, by the archive's name for what follows each.
const HEADINGS = {
  titulo: "Resumo|T[íi]tulo",
  descricao_produto:
    "Identifica[çc][ãa]o do produto(?: ou caso)?|Descri[çc][ãa]o do produto|Produto",
  problema: "Problema|Descri[çc][ãa]o do problema",
  acao: "A[çc][ãa]o",
  motivacao: "Hist[óo]rico|Motiva[çc][ãa]o|Esclarecimento",
  fabricante: "Fabricante|Empresa",
  recomendacoes: "Recomenda[çc][õo]es",
  informacoes_complementares: "Informa[çc][õo]es complementares",
  anexos: "Anexos?|Refer[êe]ncias",
};
const FIELDS = Object.keys(HEADINGS);
const HEADING = new RegExp(
  `(?:^|(?<=\\. ))(?:${Object.values(HEADINGS)
    .map((words) => `(${words})`)
    .join("|")}) ?(?::|$)`,
  "gim",
);

function sectionsOf(text) {
  const record = {};
  let [field, start] = ["opening", 0];
  const close = (end) => (record[field] = text.slice(start, end).trim());
  for (const match of text.matchAll(HEADING)) {
    const next = FIELDS[match.slice(1).findIndex(Boolean)];
    // A heading counts once. Met again, the same word is part of the text.
    if (next in record || next === field) continue;
    close(match.index);
    [field, start] = [next, match.index + match[0].length];
  }
  close();
  return record;
}

/** Proposes the fields of `pastedAlertSchema` from the text of an alert's page. */
export function readPastedAlert(pasted) {
  const text = plainText(pasted);
  const { opening, ...record } = sectionsOf(text);
  const written = text.match(
    /(?:\balerta(?: n\S{0,2})?|^n[úu]mero(?: do alerta)?):?\s(\d{1,6})\b/im,
  );
  const number = written ? Number(written[1]) : null;
  const title = (record.titulo ?? opening.match(/^alerta\b.{0,20}\d.*/im)?.[0] ?? "").split(
    "\n",
  )[0];
  const companies = text.search(/(?:empresa )?detentora? do registro ?:|fabricante do produto ?:/i);
  const facts = readAlertText(
    {
      ...record,
      titulo: title,
      descricao_produto: record.descricao_produto ?? opening.replace(title, ""),
      fabricante:
        companies < 0 ? record.fabricante : Object.values(sectionsOf(text.slice(companies)))[0],
    },
    number,
  );
  const published = text.match(
    /(?:data d[ea] publica[çc][ãa]o|publicad[oa](?: em)?|^data)\s?:?\s(\d\S+)/im,
  );
  return {
    number,
    publishedAt: readDay(published?.[1]),
    type: facts.type,
    title: facts.title,
    product: trimEdges(facts.productName || facts.technicalName),
    maker: facts.maker,
    holder: facts.holder,
    registrationNumbers: facts.registrationNumbers,
    description: facts.description,
    models: facts.models,
    serials: facts.serials,
    problem: facts.problem,
    action: facts.action,
    recommendations: facts.recommendations,
    additional: facts.additional,
    sourceUrl: webLink(
      text.match(/https?:\/\/consultas\.anvisa\.gov\.br\/\S{0,20}alertas\S{0,200}[\w/]/)?.[0],
    ),
    revoked: facts.revoked,
  };
}

export const pastedTextSchema = shape({ text: line(2 * LONG_TEXT).required() });

export const pastedAlertSchema = shape({
  number: count().min(1).max(999_999).required(),
  publishedAt: day().required(),
  type: choice(ALERT_TYPES).required(),
  title: line(5000),
  product: line(10_000).required(),
  maker: line(1000),
  holder: line(1000),
  // A form gives these as one text.
  registrationNumbers: list(line(40).transform(cleanRegistration))
    .transform((value, typed) =>
      typeof typed === "string" ? (typed.match(/\d[\d.]*/g) ?? []) : value,
    )
    .test(
      "registrations",
      phrase("A registration number has 10 or 11 digits"),
      (numbers) => !Array.isArray(numbers) || numbers.every(isWholeRegistration),
    ),
  description: line(LONG_TEXT),
  models: line(LONG_TEXT),
  serials: line(LONG_TEXT),
  problem: line(LONG_TEXT),
  action: line(LONG_TEXT),
  recommendations: line(LONG_TEXT),
  additional: line(LONG_TEXT),
  sourceUrl: line(2000).test(
    "link",
    phrase("Enter an address that starts with https://"),
    (value) => !value || Boolean(webLink(value)),
  ),
  revoked: flag(),
});

/** The alert that an operator confirmed, from fields that `pastedAlertSchema` has validated. */
export const entryFromFields = ({ product, ...fields }) =>
  makeEntry({
    ...fields,
    id: alertId(fields.number),
    source: "technovigilance",
    productName: product,
    registrationNumbers: unique(fields.registrationNumbers),
    sourceUrl: fields.sourceUrl || ALERTS_PORTAL,
  });
