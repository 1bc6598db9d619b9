import { audienceTest, requireSite } from "../access.js";
import { dayOf } from "../calendar.js";
import { ENTITIES } from "../entities/index.js";
import { checkEnvelope } from "./checkEnvelope.js";
import { mergeFields } from "./mergeFields.js";
import { forbidden, invalid, Rejection } from "./rejection.js";
import { validate } from "./validate.js";
import { createWorkspace } from "./workspace.js";

const NO_EFFECT = { writes: [], requiredFiles: [] };

/** Everything that an entity's rule may know and do. */
async function createRule({ change, heldBy, actor, at, now, skew = 0, reader }) {
  const entity = ENTITIES[change.entity];
  const { get, find, put, remove, writes } = createWorkspace(reader);
  const inAudience = audienceTest(actor);
  const canSee = (name, record) => inAudience(ENTITIES[name].audience(record));
  const organization = await get("Organization", actor.orgId);
  const record = await get(change.entity, change.entityId);
  const payload = change.payload ?? {};
  const requiredFiles = [];

  /** A record that the change names, which must exist and be visible to the actor. */
  async function need(name, id, field) {
    const named = await get(name, id);
    if (!named) throw invalid("It names a record that does not exist", { field });
    if (!canSee(name, named)) throw forbidden("You have no access to this record", { field });
    return named;
  }

  return {
    change,
    heldBy,
    payload,
    actor,
    organization,
    record,
    get,
    find,
    put,
    remove,
    need,
    canSee,
    id: change.entityId,
    /** When the user did it, by the server's clock. */
    at,
    /** When it is being applied: on the server, when it arrived. */
    now,
    /** How far, in milliseconds, the sender's clock is behind the server's. */
    skew,
    dayOf: (instant) => dayOf(instant, organization?.timeZone),

    /** A record may be given only to sites that exist and where the actor works. */
    async needOwnSites(siteIds, field) {
      for (const siteId of siteIds.filter(Boolean)) {
        requireSite(actor, siteId);
        await need("Site", siteId, field);
      }
    },

    /** A new record from the payload's writable fields, with their defaults. */
    created: (schema = entity.schema) => ({
      id: change.entityId,
      orgId: actor.orgId,
      ...validate(schema, payload),
      createdAt: at,
      fieldTimes: {},
    }),

    /** The record with the payload's writable fields merged in: all of them, or only `fields`. */
    merged: (fields, base = record) => mergeFields(entity, base, payload, Date.parse(at), fields),

    /** The server refuses the change until this file has been uploaded. */
    requireFile: (url) => requiredFiles.push(url),

    outcome: () => ({ writes: writes(), requiredFiles }),
  };
}

async function runRule(input) {
  const { heldBy } = input;
  const { entity, op } = input.change;
  if (heldBy) throw invalid("Waiting for an earlier change that was refused", { heldBy });
  const rule = await createRule(input);
  const handler = ENTITIES[entity][op];
  if (!handler)
    throw op === "delete"
      ? forbidden("This record cannot be deleted")
      : forbidden("Your role cannot do this");
  const isVisible = rule.record && rule.canSee(entity, rule.record);
  if (op === "create" && isVisible) throw invalid("This record already exists");
  if (op === "create" ? rule.record : !isVisible)
    throw forbidden("You have no access to this record");
  await handler(rule);
  return rule.outcome();
}

async function runSalvage(input) {
  const { salvage } = ENTITIES[input.change.entity];
  if (!salvage) return NO_EFFECT;
  const rule = await createRule(input);
  await salvage(rule);
  return rule.outcome();
}

async function attempt(step) {
  try {
    return (await step()) ?? NO_EFFECT;
  } catch (error) {
    if (error instanceof Rejection) return { rejection: error, ...NO_EFFECT };
    throw error;
  }
}

/**
 * The one way that records change, on the server and on a phone.
 *
 * Returns `{writes, requiredFiles, rejection?}` and stores nothing. A rejected change has writes
 * only where its entity salvages something from it, as with work done on a cancelled order.
 * `heldBy` is the id of an earlier, refused change that this one has to wait for.
 */
export async function applyChange(input) {
  const envelope = await attempt(() => checkEnvelope(input.change));
  if (envelope.rejection) return envelope;
  const outcome = await attempt(() => runRule(input));
  if (!outcome.rejection) return outcome;
  return { ...(await attempt(() => runSalvage(input))), rejection: outcome.rejection };
}
