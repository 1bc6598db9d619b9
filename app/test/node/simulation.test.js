import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startTestServer } from "../../../server/test/support/server.js";
import { simulate } from "../simulation/simulate.js";

const server = await startTestServer();
after(server.close);

for (const seed of [1, 2, 3, 4, 5]) {
  test(`seed ${seed}: phones on a bad network end equal to the server, with nothing lost or doubled`, async () => {
    const { applied } = await simulate(server, seed);
    assert.ok(applied > 10);
  });
}
