export const REGISTRATION_DIGITS = 11;

export const cleanRegistration = (typed) => String(typed ?? "").replace(/\D/g, "");

/** What two registrations are compared by: a ten-digit number may have been padded with a zero. */
export const registrationKey = (typed) => cleanRegistration(typed).replace(/^0+/, "");

export const isWholeRegistration = (digits) => /^\d{10,11}$/.test(digits);

const REGISTRATION_WORD = /\b(?:registr[oa]\w{0,4}|cadastr[oa]\w{0,4}|reg|anvisa|r?ms)(?![a-z])/;
const OTHER_WORD =
  /\b(?:lotes?|s[ée]ries?|seria(?:l|is)|s\/?ns?|c[óo]d(?:igos?)?|refer[êe]ncias?|ref|cat[áa]logos?|udi|gtin|tel|telefones?|fones?|fax|celular|whatsapp|contato|ligue|cnpj|cpf|processo)(?![a-z])/;
const TOKEN = new RegExp(
  `(${REGISTRATION_WORD.source})|(${OTHER_WORD.source})|(\\d[\\d.-]*)|\\. (?=[a-zà-ú]{4})`,
  "gi",
);

// Device registrations begin with 10 or 8. Without a label, nothing else is taken for one.
const TYPICAL = /^(?:10|8\d)\d{9}$/;
const LABEL_REACH = 45;

function numbersOf(run) {
  const digits = cleanRegistration(run);
  const numbers =
    digits.length > REGISTRATION_DIGITS ? run.split("-").map(cleanRegistration) : [digits];
  return numbers.filter((number) => isWholeRegistration(number) && !/^0(?:0|800)/.test(number));
}

const isPartOfCode = (text, start, end) =>
  /(?<!\b(?:n|no|ms))(?<=[a-z])$/i.test(text.slice(Math.max(0, start - 4), start)) ||
  /\d[a-z]/i.test(text.slice(end - 1, end + 1));

/**
 * The registrations in free text. Lots and phone numbers have 11 digits too, so the words before a
 * number decide. `within` says what the text is known to hold: "registrations", or "codes", where
 * only a labelled or bracketed number counts.
 */
export function findRegistrations(text, within = "prose") {
  const found = new Set();
  let context = within;
  let wordEnd = -Infinity;
  let labelEnd = -Infinity;
  for (const match of text.matchAll(TOKEN)) {
    const [token, label, otherWord, run] = match;
    const [start, end] = [match.index, match.index + token.length];
    if (label) [context, labelEnd] = [within, end];
    else if (otherWord) [context, wordEnd, labelEnd] = ["codes", end, -Infinity];
    else if (!run) context = within;
    else if (!isPartOfCode(text, start, end)) {
      const isLabelled = context === "registrations" || start - labelEnd <= LABEL_REACH;
      const isBracketed = /[([]/.test(text.charAt(start - 1)) && start - wordEnd > 3;
      for (const number of numbersOf(run)) {
        if (isLabelled) labelEnd = end;
        if (isLabelled || (TYPICAL.test(number) && (isBracketed || context === "prose")))
          found.add(number);
      }
    }
  }
  return [...found];
}
