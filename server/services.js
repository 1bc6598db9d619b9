import { openAlertCatalog } from "./alerts/catalog.js";
import { openDatabase } from "./db/open.js";

/** What routes, commands and jobs depend on. Tests pass their own clock. */
export async function openServices(config, clock = Date.now) {
  const db = await openDatabase(config);
  return { config, clock, db, alerts: await openAlertCatalog({ db, clock }) };
}

export async function withServices(config, work) {
  const services = await openServices(config);
  try {
    return await work(services);
  } finally {
    await services.db.destroy();
  }
}
