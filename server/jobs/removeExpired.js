import { removeAbandonedUploads } from "../media/files.js";

export default {
  name: "removeExpired",
  everyMs: 3600_000,
  async run({ db, clock, config }) {
    for (const table of ["sessions", "links", "sign_in_tallies"])
      await db.deleteFrom(table).where("expires_at", "<=", clock()).execute();
    await removeAbandonedUploads(config.dataDir, clock());
  },
};
