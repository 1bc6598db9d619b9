import { fold } from "../text.js";

const REMOVAL =
  /\b(?:recolh\w+|devolu\w+|devolv\w+|destrui\w*|destrua\w*|inutiliza\w*)\b(?! (?:d?[oa]s? )?(?:formulario|carta|ficha|resposta|confirmacao|assinatura))/g;
const DENIAL = /\b(?:nao|sem|nem|nenhum|nenhuma)\b(?: [a-z]+){0,5} $/;
const DENIAL_AFTER = /^(?: [a-z]+){0,3} nao (?:e|sera|se faz) necessari/;

/** A recall collects, returns or destroys the product. Any other action makes an alert. */
export function typeOfAction(action) {
  const text = fold(action);
  for (const { 0: word, index } of text.matchAll(REMOVAL)) {
    const before = text.slice(Math.max(0, index - 80), index);
    const after = text.slice(index + word.length, index + word.length + 80);
    const isDenied = DENIAL.test(before) && !/\bnao (?:us|utiliz|conform)/.test(before);
    if (!isDenied && !DENIAL_AFTER.test(after)) return "recall";
  }
  return "alert";
}

const MARKED =
  /(?:^|[-–([*:] ?|\) )(?:alerta )?(?:revogado|cancelado)(?= ?(?:$|[-–)\]*:.]|em \d|pelo alerta))/;
const DECLARED =
  /\balerta(?: n\S{0,2})?(?: (\d+)(?:\/\d+)?)?(?: \(\w+\))? (?:foi |fica |esta )?(?:revogado|cancelado)\b/g;

/** Whether the alert says that it was itself revoked. A cancelled registration is another matter. */
export function isRevoked({ number, headings, texts }) {
  if (headings.some((heading) => MARKED.test(fold(heading)))) return true;
  return [...headings, ...texts]
    .filter((text) => /revogado|cancelado/i.test(text))
    .flatMap((text) => [...fold(text).matchAll(DECLARED)])
    .some(([, named]) => !named || Number(named) === number);
}
