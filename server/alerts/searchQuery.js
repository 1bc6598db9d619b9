import { readDay } from "../../core/alerts/dates.js";
import { isSearchableText, isTypedNumber } from "../../core/alerts/query.js";
import { cleanRegistration, REGISTRATION_DIGITS } from "../../core/alerts/registration.js";
import { badRequest } from "../errors.js";

export const cursorAfter = ({ publishedAt, id }) =>
  Buffer.from(`${publishedAt} ${id}`).toString("base64url");

function readCursor(cursor) {
  const [, publishedAt, id] =
    Buffer.from(cursor, "base64url")
      .toString()
      .match(/^(\d{4}-\d\d-\d\d) (.+)$/s) ?? [];
  if (!id) throw badRequest("after must be the next of an earlier page");
  return { publishedAt, id };
}

export function readRegistration(typed) {
  const digits = cleanRegistration(typed);
  if (!isTypedNumber(typed) || digits.length > REGISTRATION_DIGITS)
    throw badRequest("registration takes digits only, 11 at most");
  return digits;
}

function readText(typed, name) {
  if (!isSearchableText(typed))
    throw badRequest(`${name} needs at least 3 characters, with a letter or digit`);
  return typed;
}

function readPeriodEnd(typed, name) {
  if (readDay(typed) !== typed) throw badRequest(`${name} must be a date such as 2024-05-02`);
  return typed;
}

/** The catalog's query for a request's parameters. A blank parameter is one that was not given. */
export function readSearchQuery({
  registration,
  manufacturer,
  text,
  recent,
  type,
  from,
  to,
  after,
  limit,
}) {
  if (!registration && !manufacturer && !text && !recent)
    throw badRequest("Give a registration, a manufacturer or a text to search for");
  if (from && to && from > to) throw badRequest("from must not be later than to");
  return {
    registration: registration && readRegistration(registration),
    manufacturer: manufacturer && readText(manufacturer, "manufacturer"),
    text: text && readText(text, "text"),
    type,
    from: from && readPeriodEnd(from, "from"),
    to: to && readPeriodEnd(to, "to"),
    after: after && readCursor(after),
    limit,
  };
}
