import { setupSchema, signInSchema } from "../../core/accounts.js";
import { validate } from "../../core/change/validate.js";
import {
  accountByEmail,
  createOrganization,
  hashPassword,
  passwordMatches,
  setPasswordHash,
} from "../accounts/accounts.js";
import { redeemLink } from "../accounts/links.js";
import { unauthorized } from "../errors.js";
import { object, text } from "../http/schemas.js";

export default async function authRoutes(app, { services }) {
  const { db, clock } = services;
  const post = (url, summary, body, handler) =>
    app.post(url, { schema: { summary, body: object(body) } }, handler);

  post("/auth/login", "Sign in", { email: text(), password: text() }, async ({ body }) => {
    const { email, password } = validate(signInSchema, body);
    const account = await accountByEmail(db, email);
    if (!(await passwordMatches(account, password))) throw unauthorized("Wrong e-mail or password");
    return app.sessions.open(account.id);
  });

  post("/auth/refresh", "Renew the tokens", { refreshToken: text() }, ({ body }) =>
    app.sessions.refresh(body.refreshToken),
  );

  post("/auth/logout", "End a session", { refreshToken: text() }, async ({ body }) => {
    await app.sessions.close(body.refreshToken);
    return {};
  });

  post(
    "/auth/accept-invite",
    "Set a password from an invitation or reset link",
    { inviteToken: text(), password: text() },
    async ({ body }) => {
      const passwordHash = await hashPassword(body.password);
      const accountId = await db.transaction().execute(async (trx) => {
        const id = await redeemLink(trx, {
          purpose: "password",
          token: body.inviteToken,
          time: clock(),
        });
        await setPasswordHash(trx, id, passwordHash);
        return id;
      });
      return app.sessions.open(accountId);
    },
  );

  post(
    "/auth/setup",
    "Create the first organization from the set-up link",
    { setupToken: text() },
    async ({ body }) => {
      const { organization, timeZone, name, email, password } = validate(setupSchema, body);
      const passwordHash = await hashPassword(password);
      const admin = await db.transaction().execute(async (trx) => {
        await redeemLink(trx, { purpose: "setup", token: body.setupToken, time: clock() });
        return createOrganization(trx, services, {
          organization: { name: organization, timeZone },
          admin: { name, email },
          passwordHash,
        });
      });
      return app.sessions.open(admin.id);
    },
  );
}
