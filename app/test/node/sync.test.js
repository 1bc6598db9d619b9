import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createHospital } from "../../../server/test/support/hospital.js";
import { startTestServer } from "../../../server/test/support/server.js";
import { retryChange } from "../../utils/sync/resolve.js";
import { openPhone } from "../support/phone.js";

const server = await startTestServer();
after(server.close);
const { admin, coordinator, addDevice, deviceFields } = await createHospital(server);

test("a pending edit stays visible over what a pull brings, until it is confirmed", async () => {
  const id = await addDevice();
  const phone = await openPhone(server, coordinator.session);
  await phone.sync();
  await phone.store.update("Equipment", id, { model: "mine" });
  await admin.update("Equipment", id, { name: "theirs" });
  assert.equal((await phone.store.get("Equipment", id)).model, "mine");
  await phone.sync();
  assert.deepEqual(await phone.store.get("Equipment", id), await admin.get("Equipment", id));
  assert.deepEqual(await phone.store.changes.counts(), {
    queued: 0,
    sent: 0,
    accepted: 0,
    rejected: 0,
  });
});

test("a rejected change holds back the next until it is retried", async () => {
  const phone = await openPhone(server, coordinator.session);
  await phone.sync();
  const id = await phone.store.create("Equipment", deviceFields({ tag: "TWICE" }));
  await phone.store.update("Equipment", id, { model: "later" });
  await addDevice({ tag: "TWICE" });
  await phone.sync();
  const [first, second] = await phone.store.changes.inStates(["rejected"]);
  assert.deepEqual(
    [first.rejection.message, second.rejection.heldBy],
    ["Tag already in use", first.id],
  );
  await retryChange(phone.store, first.id, { ...first.payload, tag: "RENAMED" });
  await phone.sync();
  assert.equal((await admin.get("Equipment", id)).model, "later");
});
