import compress from "@fastify/compress";
import jwt from "@fastify/jwt";
import multipart from "@fastify/multipart";
import Fastify, { LogController } from "fastify";
import { LIMITS } from "../core/limits.js";
import { newSecret } from "./accounts/secrets.js";
import { createSessions } from "./accounts/sessions.js";
import { settleSetting } from "./db/settings.js";
import { replyWithError } from "./http/errorReplies.js";
import { protect } from "./http/protections.js";
import { serveWebApp } from "./http/webApp.js";
import alertRoutes from "./routes/alerts.js";
import authRoutes from "./routes/auth.js";
import leadRoutes from "./routes/leads.js";
import mediaRoutes from "./routes/media.js";
import operatorRoutes from "./routes/operator.js";
import serverInfoRoutes from "./routes/serverInfo.js";
import syncRoutes from "./routes/sync.js";
import userRoutes from "./routes/users.js";

const OPEN_ROUTES = [serverInfoRoutes, authRoutes, alertRoutes, leadRoutes];
const SIGNED_IN_ROUTES = [syncRoutes, mediaRoutes, userRoutes, operatorRoutes];

export async function buildApp(services) {
  const { config, db } = services;
  const app = Fastify({
    logger: { level: config.logLevel },
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setErrorHandler(replyWithError);

  await protect(app, services);
  await app.register(compress, {
    encodings: ["gzip"],
    zlibOptions: { level: 1 },
    threshold: 32 * 1024,
    globalDecompression: false,
  });
  await app.register(multipart, { limits: { fileSize: LIMITS.fileBytes, files: 1, fields: 10 } });
  await app.register(jwt, { secret: await settleSetting(db, "tokenSecret", newSecret()) });
  app.decorate("sessions", createSessions(services, app.jwt));
  app.decorate(
    "publicUrl",
    () => config.publicUrl ?? `http://localhost:${app.server.address().port}`,
  );

  for (const routes of OPEN_ROUTES) app.register(routes, { services });
  app.register(async (signedIn) => {
    signedIn.decorateRequest("caller", null);
    signedIn.addHook("onRequest", async (request) => {
      request.caller = await app.sessions.authenticate(request.headers.authorization);
    });
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes, { services });
  });
  await serveWebApp(app, config.webDir);
  return app;
}
