// The work that a signer vouches for: its fields, when it is complete, and its hash.
import * as yup from "yup";
import { invalid } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { choice, count, decimal, file, line, list, paragraph, photos, shape } from "../fields.js";
import { hashContent } from "../hash.js";
import { phrase } from "../text.js";
import { minutesBetween } from "./targets.js";

const OUTCOMES = ["repaired", "no_fault_found", "not_repaired"];
const FAILURE_CODES = [
  "use_error",
  "accessory",
  "battery",
  "electrical",
  "mechanical",
  "software",
  "physical_damage",
  "wear",
  "out_of_calibration",
  "utility",
  "other",
];

/** Unmarked is `ok: null`. Not applicable is `ok: true` with `notApplicable: true`. */
export const checklistSchema = list(
  shape({
    item: line(500).required(),
    ok: yup.boolean().nullable().default(null),
    notApplicable: yup.boolean(),
  }),
);

export const workSchema = shape({
  checklist: checklistSchema,
  laborMinutes: count()
    .transform((minutes) => minutes ?? 0)
    .default(0),
  parts: list(shape({ name: line().required(), qty: decimal().required().min(0).default(1) })),
  diagnosis: paragraph(),
  failureCode: choice(FAILURE_CODES).nullable().default(null),
  outcome: choice(OUTCOMES).nullable().default(null),
  notes: paragraph(),
  photoUrls: photos(),
});

export const signatureSchema = shape({
  signatureUrl: file(),
  signerName: line()
    .transform((name) => (name === "" ? null : name))
    .nullable()
    .default(null),
});

export const WORK_FIELDS = Object.keys(workSchema.fields);
export const SIGNATURE_FIELDS = Object.keys(signatureSchema.fields);

export const pickFields = (record, fields) =>
  Object.fromEntries(
    fields.filter((field) => record[field] !== undefined).map((field) => [field, record[field]]),
  );

/** The work as a finishing change carries it. What it carries overrides concurrent edits. */
export const finishedWork = (base, payload) =>
  validate(workSchema, { ...pickFields(base, WORK_FIELDS), ...pickFields(payload, WORK_FIELDS) });

/** It holds no times, which the server corrects, so a PDF made offline shows the server's hash. */
const signedContent = (order) => ({
  orderId: order.adoptedFrom ?? order.id,
  equipmentId: order.equipmentId,
  type: order.type,
  ...finishedWork(order, {}),
});

export const contentHashOf = (order) => hashContent(signedContent(order));

/** "passed", "failed", "not_applicable", or null for an unmarked item. */
export function markOf({ ok, notApplicable }) {
  if (ok === false) return "failed";
  if (notApplicable === true) return "not_applicable";
  return ok === true ? "passed" : null;
}

export const withMark = ({ item }, mark) => ({
  item,
  ok: mark !== "failed",
  ...(mark === "not_applicable" && { notApplicable: true }),
});

export const isMarked = (line) => markOf(line) !== null;

/** What identifies the device on the day of the work, whatever is corrected in the registry later. */
export const nameplateOf = (device) =>
  pickFields(device ?? {}, ["manufacturer", "model", "serial", "regRegistration"]);

const NEEDS = [
  {
    field: "checklist",
    text: phrase("Mark every checklist item"),
    isMet: (items) => items.every(isMarked),
  },
  { field: "diagnosis", text: phrase("Write the diagnosis"), isMet: (text) => text?.trim() },
  { field: "signatureUrl", text: phrase("Take the signature"), isMet: Boolean },
  { field: "signerName", text: phrase("Enter the signer's name"), isMet: (name) => name?.trim() },
];

/** What keeps an order from `status`, as `{field, text}`. */
export const missingFor = (order, status = "done") =>
  NEEDS.filter(({ field }) => status === "done" || !SIGNATURE_FIELDS.includes(field))
    .filter(({ field, isMet }) => !isMet(order[field]))
    .map(({ field, text }) => ({ field, text }));

export function requireComplete(order, status) {
  const missing = missingFor(order, status);
  if (missing.length === 0) return;
  const [{ field, text }, ...rest] = missing;
  const rejection = invalid(text, { field, missing: missing.map((need) => need.field) });
  rejection.message = [text, ...rest.map((need) => need.text)].join(". ");
  throw rejection;
}

/** The labor so far, with the running timer's share. */
export const laborMinutesAt = ({ laborMinutes, timerStartedAt }, now) =>
  laborMinutes + (timerStartedAt ? minutesBetween(timerStartedAt, now) : 0);
