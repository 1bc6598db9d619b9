// Runs the server's tests, or the test files named, against a throwaway PostgreSQL.
import { startPostgres } from "./lib/postgres.js";
import { runNode } from "./lib/project.js";

const files = process.argv.slice(2);
const args =
  files.length > 0 ? ["--test", "--test-reporter=spec", ...files] : ["scripts/test.js", "server"];
runNode(args, { env: { ...process.env, TEST_DATABASE_URL: await startPostgres() } });
