import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { unauthorized } from "../errors.js";
import { digest, newSecret } from "./secrets.js";

const ACCESS_SECONDS = 15 * 60;
const REFRESH_MS = 90 * 24 * 3600_000;

/** Read on every request, so that a new role, new sites or deactivation apply at once. */
async function loadCaller(db, accountId) {
  const {
    rows: [row],
  } = await sql`
    select r.data, a.token_version, o.counter, o.epoch, o.is_operator
    from accounts a
    join organizations o on o.id = a.org_id
    join records r on r.org_id = a.org_id and r.entity = 'User' and r.id = a.id
    where a.id = ${accountId}`.execute(db);
  const user = row && JSON.parse(row.data);
  if (!user) throw unauthorized();
  if (!user.active) throw unauthorized("This account is deactivated");
  const isOperator = row.is_operator === 1 && user.role === "admin";
  return {
    user,
    isOperator,
    counter: row.counter,
    epoch: row.epoch,
    tokenVersion: row.token_version,
  };
}

export function createSessions({ db, clock }, jwt) {
  async function open(accountId, { family = randomUUID(), generation = 0 } = {}) {
    const { user, tokenVersion } = await loadCaller(db, accountId);
    const refreshToken = newSecret();
    await db
      .insertInto("refresh_tokens")
      .values({
        hash: digest(refreshToken),
        account_id: accountId,
        family,
        generation,
        expires_at: clock() + REFRESH_MS,
      })
      .execute();
    const until = clock() + ACCESS_SECONDS * 1000;
    return {
      accessToken: jwt.sign({ sub: accountId, version: tokenVersion, until }),
      refreshToken,
      user,
    };
  }

  const findToken = (token) =>
    db
      .selectFrom("refresh_tokens")
      .selectAll()
      .where("hash", "=", digest(token))
      .where("expires_at", ">", clock())
      .executeTakeFirst();

  function readClaims(authorization = "") {
    try {
      return jwt.verify(authorization.replace(/^Bearer /i, ""));
    } catch {
      throw unauthorized();
    }
  }

  return {
    open,

    /** A token stays valid until its successor is used, so a lost reply signs nobody out. */
    async refresh(refreshToken) {
      const token = await findToken(refreshToken);
      if (!token) throw unauthorized();
      const { family, generation } = token;
      await db
        .deleteFrom("refresh_tokens")
        .where("family", "=", family)
        .where("generation", "<", generation)
        .execute();
      return open(token.account_id, { family, generation: generation + 1 });
    },

    async close(refreshToken) {
      const token = await findToken(refreshToken);
      if (token) await db.deleteFrom("refresh_tokens").where("family", "=", token.family).execute();
    },

    async authenticate(authorization) {
      const claims = readClaims(authorization);
      if (claims.until <= clock()) throw unauthorized();
      const caller = await loadCaller(db, claims.sub);
      if (caller.tokenVersion !== claims.version) throw unauthorized();
      return caller;
    },
  };
}
