import Papa from "papaparse";
import { invalid } from "../change/rejection.js";
import { decodeText } from "./decodeText.js";
import { unguarded } from "./toCsv.js";

const SEPARATORS = ["\t", ";", ",", "|"];
const SAMPLE_LENGTH = 100_000;
const DECLARED_SEPARATOR = /^"?sep=(.)"?\n/i;

const occurrences = (text, sought) => text.split(sought).length - 1;

/**
 * Papa Parse guesses from the first ten lines, which a logger's preamble can fill. This counts over
 * many more, and discounts the commas that may be decimal marks or punctuation.
 */
function separatorOf(text) {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/"[^"\n]*"/g, '""');
  const doubtfulCommas = occurrences(sample, /\d,(?=\d)|, /);
  const weights = SEPARATORS.map(
    (mark) => occurrences(sample, mark) - (mark === "," ? doubtfulCommas * 0.75 : 0),
  );
  return SEPARATORS[weights.indexOf(Math.max(...weights))];
}

/**
 * The rows of a CSV file, as trimmed text. Titles, preambles and blank rows are kept, so
 * `rows[n]` is the row that a spreadsheet numbers n + 1, and rows may differ in length.
 */
export function readTable(bytes) {
  const text = decodeText(bytes).replace(/\r\n?/g, "\n");
  if (text.includes("\0")) {
    throw invalid("This is not a text file that can be read. Save it as CSV UTF-8 and try again.");
  }
  const { data, errors } = Papa.parse(text.replace(DECLARED_SEPARATOR, "").trimEnd(), {
    delimiter: text.match(DECLARED_SEPARATOR)?.[1] ?? separatorOf(text),
    newline: "\n",
  });
  if (errors.length > 0) {
    throw invalid("Row {{row}} has a quotation mark that is not closed properly", {
      params: { row: errors[0].row + 1 },
    });
  }
  return data.map((row) => row.map((cell) => unguarded(cell.trim())));
}
