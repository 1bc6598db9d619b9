import { cleanRegistration } from "./registration.js";

const LEFT_OUT = "[…]";

const EMAIL = /[\wÀ-ÿ.+%-]{1,64} ?@ ?[\w-]{1,63}(?:\.[\w-]{1,63}){1,5}/g;

const PHONE_WORD =
  /\b(?:tels?|telef[oô]n\w{1,4}|fones?|fax|cel|celular(?:es)?|whats\w{0,3}|ligue|ligar|ligando|sac|phone|contatos?(?=:))(?![a-z])/;
const CODE_WORD =
  /\b(?:lotes?|s[ée]ries?|seria(?:l|is)|s\/n|c[óo]digos?|ref|refer[êe]ncias?|cat[áa]logos?|modelos?|registros?|cadastros?|anvisa|cnpj|processo)(?![a-z])/;
const AREA = /(?:\( ?(?:0|0xx|55 ?)?\d{2,3} ?\)[ .-]{0,3}|0?\d\d[ .-]?)/;
const NUMBER = new RegExp(
  [
    /\+ ?\d[\d ().-]{7,18}\d/.source,
    /0[38]00[ .-]?\d{2,4}[ .-]?\d{3,4}/.source,
    `(?:55[ .-]?)?${AREA.source}?(?:9[ .-]?)?\\d{3,4}[ .-]?\\d{4}`,
  ].join("|"),
);
const TOKEN = new RegExp(
  `(${PHONE_WORD.source})|(${CODE_WORD.source})|(?<![\\w=])(?<!\\w-)(${NUMBER.source})(?!\\w|-\\d)|\\. (?=[a-zà-ú]{4})`,
  "gi",
);

const ONLY_A_PHONE = /^\+ ?55|^\+\d{1,3}[ (-]|\( ?(?:0|0xx|55 ?)?[1-9]{2} ?\)/i;
const LIKELY_A_PHONE =
  /^0[38]00|^(?:55[ .-]?)?0?[1-9]{2}(?:[ .-]?9[ .-]?\d{4}[ .-]?|[ .-]\d{4}[ .-])\d{4}$|^9[ .]?\d{4}-\d{4}$/;
const WORD_REACH = 40;

/**
 * Leaves out e-mail addresses and phone numbers. Serials and lots can look like phone numbers, so
 * after a word that announces codes, and throughout text that `holdsCodes`, a number goes only when
 * it can be nothing else. The alert's `registrations` always stay.
 */
export function removeContacts(text, { registrations = [], holdsCodes = false } = {}) {
  const kept = new Set(registrations);
  let amongCodes = holdsCodes;
  let phoneEnd = -Infinity;
  const withoutEmails = text.includes("@") ? text.replace(EMAIL, LEFT_OUT) : text;
  return withoutEmails.replace(TOKEN, (token, phoneWord, codeWord, number, start) => {
    if (phoneWord) phoneEnd = start + token.length;
    else if (codeWord) [amongCodes, phoneEnd] = [true, -Infinity];
    else if (!number) amongCodes = holdsCodes;
    if (!number || kept.has(cleanRegistration(number))) return token;
    const isAnnounced = start - phoneEnd <= WORD_REACH;
    if (isAnnounced) phoneEnd = start + token.length;
    const isPhone =
      isAnnounced || ONLY_A_PHONE.test(number) || (!amongCodes && LIKELY_A_PHONE.test(number));
    return isPhone ? LEFT_OUT : token;
  });
}
