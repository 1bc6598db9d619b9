import { sql } from "kysely";
import { matchEveryDevice } from "../alerts/matchDevices.js";
import { transact } from "../sync/transact.js";

/** A new release may judge differently, so each process matches every organization once. */
const matchedSinceStart = new WeakMap();

const coverageRows = (db) =>
  db
    .selectFrom("organizations")
    .leftJoin("records", (join) =>
      join
        .onRef("records.org_id", "=", "organizations.id")
        .on("records.entity", "=", sql.lit("AlertCoverage"))
        .onRef("records.id", "=", "organizations.id"),
    )
    .select(["organizations.id", "records.data"])
    .execute();

/** Matches again each organization that the alerts have moved on from, whichever process imported them. */
export default {
  name: "matchAlerts",
  everyMs: 1000,

  async run(services, { signal } = {}) {
    if (services.alerts.version === 0) return;
    if (!matchedSinceStart.has(services)) matchedSinceStart.set(services, new Set());
    const matched = matchedSinceStart.get(services);
    const faults = [];
    for (const { id, data } of await coverageRows(services.db)) {
      const { version, isBehind } = JSON.parse(data) ?? {};
      const isCurrent = matched.has(id) && version >= services.alerts.version && !isBehind;
      if (isCurrent || signal?.aborted) continue;
      const afresh = !matched.has(id);
      await transact(services, id, (batch) => matchEveryDevice(services, batch, { afresh })).then(
        () => matched.add(id),
        (fault) => faults.push(fault),
      );
    }
    if (faults.length > 0) throw new AggregateError(faults, "Matching devices to alerts failed");
  },
};
