import assert from "node:assert/strict";
import { after, test } from "node:test";
import { cycleOf } from "../../../server/test/support/cycle.js";
import { uniquePng } from "../../../server/test/support/files.js";
import { createHospital } from "../../../server/test/support/hospital.js";
import { startTestServer } from "../../../server/test/support/server.js";
import {
  draftedWork,
  orderToSign,
  progressOf,
  runningTimer,
  wholeWork,
} from "../../utils/orders/workDraft.js";
import { openPhone } from "../support/phone.js";

const server = await startTestServer();
after(server.close);
const hospital = await createHospital(server);
const { coordinator, technician } = hospital;
const cycle = cycleOf(hospital);

async function onPhone(acceptance) {
  const ids = await cycle.started({}, acceptance);
  const phone = await openPhone(server, technician.session);
  await phone.sync();
  return { ...ids, phone, order: await phone.store.get("WorkOrder", ids.orderId) };
}

test("what is signed offline overrides a concurrent edit, and the server reaches the same hash", async () => {
  const { phone, order } = await onPhone();
  const typed = { diagnosis: "  Fuse  ", parts: [{ name: "Oil", qty: "0,5" }] };
  const shown = orderToSign(order, typed, phone.store.now());
  const signatureUrl = await phone.files.add(uniquePng());
  const finish = { ...wholeWork(shown), status: "done", signatureUrl, signerName: "Rita" };
  await phone.store.update("WorkOrder", order.id, finish);
  await coordinator.update("WorkOrder", order.id, { diagnosis: "Other", notes: "Added meanwhile" });
  await phone.sync();

  const { contentHash, diagnosis, notes, parts, outcome } = await coordinator.get(
    "WorkOrder",
    order.id,
  );
  assert.deepEqual(
    { contentHash, diagnosis, notes, parts, outcome },
    {
      contentHash: shown.contentHash,
      diagnosis: "Fuse",
      notes: "",
      parts: [{ name: "Oil", qty: 0.5 }],
      outcome: "repaired",
    },
  );
});

test("the labor to sign counts the time that the timer ran, to the minute", async () => {
  const { order } = await onPhone();
  const timed = { ...order, laborMinutes: 10, ...runningTimer("2027-01-04T10:00:00.000Z") };
  assert.equal(orderToSign(timed, null, "2027-01-04T11:30:20.000Z").laborMinutes, 100);
});

test("a checklist item planned after the draft was begun still has to be marked", async () => {
  const { order } = await onPhone({ checklist: [{ item: "Old" }, { item: "New" }] });
  assert.deepEqual(draftedWork(order, { checklist: [{ item: "Old", ok: true }] }).checklist, [
    { item: "Old", ok: true },
    { item: "New", ok: null },
  ]);
});

test("a hold sends only what the draft changed, and leaves a half-typed draft on the device", async () => {
  const { order } = await onPhone();
  assert.deepEqual(progressOf(order, { notes: "Needs a board" }), { notes: "Needs a board" });
  assert.equal(progressOf(order, { parts: [{ name: "", qty: 1 }] }), null);
});

test("a finished order keeps its device's nameplate when the registry is corrected", async () => {
  const equipmentId = await hospital.addDevice({ serial: "FIRST" });
  const { orderId } = await cycle.resolved({ equipmentId });
  await coordinator.update("Equipment", equipmentId, { serial: "SECOND" });
  assert.equal((await coordinator.get("WorkOrder", orderId)).nameplate.serial, "FIRST");
});
