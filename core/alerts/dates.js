import { isExists } from "date-fns/isExists";

const YEAR_FIRST = /^(\d{4})[-/](\d\d)[-/](\d\d)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})(?!\d)/;

const asDay = (year, month, day) =>
  year >= 1900 && isExists(Number(year), month - 1, Number(day))
    ? `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`
    : null;

/** The calendar day as written, whatever time and zone follow it, or null. */
export function readDay(value, { monthFirst = false } = {}) {
  const text = typeof value === "string" ? value.trim() : "";
  const iso = text.match(YEAR_FIRST);
  if (iso) return asDay(iso[1], iso[2], iso[3]);
  const [, first, second, year] = text.match(YEAR_LAST) ?? [];
  if (!year) return null;
  return monthFirst ? asDay(year, first, second) : asDay(year, second, first);
}

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / 86_400_000;
