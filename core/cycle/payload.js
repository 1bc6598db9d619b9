import { validate } from "../change/validate.js";
import { choice, paragraph } from "../fields.js";

export const isSame = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** The status that a change asks for, if it names one. */
export const wantedStatus = ({ payload }, statuses) =>
  validate(choice(statuses).nullable(), payload.status, "status");

export const reasonOf = ({ payload }) => validate(paragraph(), payload.reason, "reason");

/** Whether the payload would alter one of these fields. Sending a value back unchanged is no edit. */
export const edits = ({ payload, record }, schema, fields) =>
  fields.some(
    (field) =>
      payload[field] !== undefined &&
      !isSame(validate(schema.fields[field], payload[field], field), record[field]),
  );
