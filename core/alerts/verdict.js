import { registrationKey } from "./registration.js";
import { readSerial, serialKey } from "./serialKeys.js";
import { readSerialList } from "./serialList.js";

export const VERDICTS = ["affected", "check", "not_listed"];

const MARKER =
  /(?:\bregistros?(?: anvisa)?(?: n\S{0,2})?:? ?)?\(?(?<![\w.])(\d[\d.]{8,14}\d)(?!\w)\)?:?/gi;
const PROSE_PARTS = [
  "title",
  "productName",
  "description",
  "models",
  "problem",
  "action",
  "recommendations",
  "additional",
];
const TELLING_LENGTH = 5;

/**
 * Splits "(registration) serials; (registration) serials" into a text for each registration. When
 * the numbers do not lead their lists, each one named gets the whole text.
 */
function textsByRegistration(text, registrations) {
  const markers = [...text.matchAll(MARKER)].filter(([, number]) =>
    registrations.has(registrationKey(number)),
  );
  const textAfter = (marker, index) =>
    text.slice(marker.index + marker[0].length, markers[index + 1]?.index);
  const leads =
    markers.length > 0 && !/\d|tod[oa]s|anex|lote|vers/i.test(text.slice(0, markers[0].index));
  const whole = leads
    ? null
    : [text.slice(0, markers[0]?.index), ...markers.map(textAfter)].join("; ");
  const texts = new Map();
  let waiting = new Set();
  markers.forEach((marker, index) => {
    waiting.add(registrationKey(marker[1]));
    const own = whole ?? textAfter(marker, index);
    if (!whole && /^[\s;,/e]*$/.test(own)) return;
    for (const key of waiting)
      texts.set(key, whole ?? (texts.has(key) ? `${texts.get(key)}; ${own}` : own));
    waiting = new Set();
  });
  return markers.length > 0 ? texts : new Map([...registrations, ""].map((key) => [key, text]));
}

/** The codes that the rest of the notice mentions: updates add serials there. */
function codesInProse(text) {
  const codes = new Set();
  for (const { 0: tail, index } of text.matchAll(/\d[\w./-]*/g)) {
    const lead =
      text.slice(Math.max(0, index - 12), index).match(/[A-Za-z][A-Za-z-]{0,10} ?$/)?.[0] ?? "";
    const word = lead.endsWith(" ") ? tail : lead + tail;
    for (const code of [lead + tail, word, ...word.split("/")]) codes.add(serialKey(code));
  }
  return codes;
}

const once = (make) => {
  let value;
  return () => (value ??= make());
};

/** A unit is judged by several alerts in a row, so the last one read is kept. */
let lastUnit = null;

function readUnit({ registration, serial: typed }) {
  if (!lastUnit || lastUnit.registration !== registration || lastUnit.typed !== typed)
    lastUnit = {
      registration,
      typed,
      key: registrationKey(registration),
      serial: readSerial(typed),
    };
  return lastUnit;
}

/**
 * Reads an alert once and returns a function from `{registration, serial}` to `{verdict, reason}`.
 * It errs toward "check": "not_listed" needs a usable serial and a list understood in full.
 */
export function prepareJudgement({ alert, notice }) {
  const registrations = new Set(alert.registrationNumbers.map(registrationKey));
  const hasList = Boolean(notice?.serials);
  const texts = textsByRegistration(notice?.serials || notice?.description || "", registrations);
  const read = new Map([...new Set(texts.values())].map((text) => [text, readSerialList(text)]));
  const everyList = [...read.values()];
  const listOf = new Map([...texts].map(([key, text]) => [key, [read.get(text)]]));
  const coversAll = everyList.length > 0 && [...registrations].every((key) => texts.has(key));
  const mentioned = once(() =>
    codesInProse(notice ? PROSE_PARTS.map((part) => notice[part]).join("\n") : alert.summary),
  );
  // Some alerts repeat their models or catalogue numbers where the serials belong.
  const complete = once(() => {
    const models = codesInProse(notice.models);
    return new Set(
      everyList.filter(
        (list) => list.isComplete && !list.codes.every((code) => models.has(serialKey(code))),
      ),
    );
  });
  const answer = (verdict, reason) => ({ verdict, reason });

  return (unit) => {
    const { key, serial } = readUnit(unit);
    if (key && registrations.size > 0 && !registrations.has(key))
      return answer("check", "other_registration");
    const own = listOf.get(key) ?? (key && registrations.size > 0 ? [] : everyList);
    const isKnown = hasList && (listOf.has(key) || (own.length > 0 && coversAll));
    if (isKnown && own.every((list) => list.isAll)) return answer("affected", "all");

    if (!serial) return answer("check", "no_serial");
    if (own.some((list) => list.lists(serial))) return answer("affected", "listed");
    if (everyList.some((list) => list.lists(serial) || list.excepts(serial)))
      return answer("check", "mentioned");
    const mention = serial.keys.find((code) => code.length >= 3 && mentioned().has(code));
    if (mention?.length >= TELLING_LENGTH) return answer("affected", "listed");
    if (mention) return answer("check", "mentioned");
    if (!isKnown || !own.every((list) => complete().has(list)))
      return answer("check", "unclear_list");
    if (!serial.isUsable) return answer("check", "no_serial");
    if (own.some((list) => list.resembles(serial))) return answer("check", "similar");
    return answer("not_listed", "not_listed");
  };
}

/** Like `prepareJudgement`, for callers that need only the verdict. */
export function prepareVerdict(entry) {
  const judge = prepareJudgement(entry);
  return (unit) => judge(unit).verdict;
}
