import { hasOrganization } from "./accounts/accounts.js";
import { issueLink } from "./accounts/links.js";
import { buildApp } from "./app.js";
import { startJobs } from "./jobs/index.js";
import { openServices } from "./services.js";

/** Opens the database, listens and starts the jobs. `prepare(app, services)` runs before listening. */
export async function startServer(config, { clock, prepare } = {}) {
  const services = await openServices(config, clock);
  const { db } = services;
  const app = await buildApp(services);
  await prepare?.(app, services);
  const address = await app.listen({ port: config.port, host: config.host });
  const stopJobs = startJobs(services, app.log);
  const setupToken = (await hasOrganization(db))
    ? null
    : await issueLink(db, { purpose: "setup", time: services.clock() });

  return {
    app,
    services,
    address,
    url: app.publicUrl(),
    setupUrl: setupToken && `${app.publicUrl()}/setup/${setupToken}`,
    async close() {
      await Promise.all([app.close(), stopJobs()]);
      await db.destroy();
    },
  };
}
