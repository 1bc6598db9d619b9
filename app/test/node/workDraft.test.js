import assert from "node:assert/strict";
import { after, test } from "node:test";
import { cycleOf } from "../../../server/test/support/cycle.js";
import { uniquePng } from "../../../server/test/support/files.js";
import { createHospital } from "../../../server/test/support/hospital.js";
import { calibrationOrder } from "../../../server/test/support/procedures.js";
import { startTestServer } from "../../../server/test/support/server.js";
import { missingBeforeSigning, orderToSign, wholeWork } from "../../utils/orders/finishing.js";
import {
  draftedWork,
  draftOf,
  progressOf,
  runningTimer,
  sendWithProgress,
  workDraftName,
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

async function signOn({ store, files }, order, draft) {
  const shown = await orderToSign(store, order, draft, store.now());
  const signature = {
    status: "done",
    signatureUrl: await files.add(uniquePng()),
    signerName: "Rita",
  };
  await store.update("WorkOrder", order.id, { ...wholeWork(shown), ...signature });
  return shown;
}

test("what is signed offline overrides a concurrent edit, and the server reaches the same hash", async () => {
  const { phone, order } = await onPhone();
  const typed = { diagnosis: "  Fuse  ", parts: [{ name: "Oil", qty: "0,5" }] };
  const shown = await signOn(phone, order, typed);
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
  const { phone, order } = await onPhone();
  const timed = { ...order, laborMinutes: 10, ...runningTimer("2027-01-04T10:00:00.000Z") };
  assert.equal(
    (await orderToSign(phone.store, timed, null, "2027-01-04T11:30:20.000Z")).laborMinutes,
    100,
  );
});

test("a checklist item planned after the draft was begun still has to be marked", async () => {
  const { order } = await onPhone({ checklist: [{ item: "Old" }, { item: "New" }] });
  assert.deepEqual(draftedWork(order, { checklist: [{ item: "Old", ok: true }] }).checklist, [
    { item: "Old", ok: true },
    { item: "New", ok: null },
  ]);
});

test("a hold sends what the draft changed without its empty part rows, and names a half-typed part", async () => {
  const { order } = await onPhone();
  const { seenWork, ...sent } = progressOf(order, {
    notes: "Needs a board",
    parts: [{ name: " ", qty: 1 }],
  });
  assert.deepEqual(sent, { notes: "Needs a board" });
  assert.throws(() => progressOf(order, { parts: [{ name: "Fuse", qty: "two" }] }), /part Fuse/);
});

test("an old draft continues from the work that a colleague recorded since", async () => {
  const { order } = await onPhone({ checklist: [{ item: "A" }, { item: "B" }] });
  const typed = {
    ...draftedWork(order),
    checklist: [
      { item: "A", ok: true },
      { item: "B", ok: null },
    ],
    notes: "Mine",
  };
  const theirs = {
    checklist: [
      { item: "A", ok: null },
      { item: "B", ok: false },
    ],
    diagnosis: "Board",
    parts: [{ name: "Board", qty: 1 }],
    photoUrls: [`/media/${"a".repeat(64)}`],
    notes: "Theirs",
  };
  // A draft stored by release 0.1.0 has no base.
  for (const draft of [draftOf(order, typed), typed]) {
    const work = draftedWork({ ...order, ...theirs }, draft);
    assert.deepEqual(work, {
      ...work,
      ...theirs,
      checklist: [
        { item: "A", ok: true },
        { item: "B", ok: false },
      ],
      notes: "Theirs\nMine",
    });
  }
});

test("work that an offline finish displaces stays on the order, and its failed check holds the device", async () => {
  const { phone, order } = await onPhone({ checklist: [{ item: "Leakage" }] });
  await signOn(phone, order, { diagnosis: "Fuse", checklist: [{ item: "Leakage", ok: true }] });
  const theirs = {
    diagnosis: "Wet board",
    parts: [{ name: "Seal", qty: 1 }],
    checklist: [{ item: "Leakage", ok: false }],
  };
  await coordinator.update("WorkOrder", order.id, theirs);
  await phone.sync();
  const { status, replacedWork } = await coordinator.get("WorkOrder", order.id);
  assert.equal(status, "done");
  assert.deepEqual(replacedWork, [{ ...replacedWork[0], ...theirs, byName: "Carla Coordinator" }]);
  assert.equal((await coordinator.get("Equipment", order.equipmentId)).status, "out_of_service");
});

test("an offline hold that loses to a later edit stays on the order too", async () => {
  const { phone, order } = await onPhone();
  await phone.store.update("WorkOrder", order.id, progressOf(order, { diagnosis: "Fuse" }));
  server.advance(60_000);
  await coordinator.update("WorkOrder", order.id, { diagnosis: "Board" });
  await phone.sync();
  const { diagnosis, replacedWork } = await coordinator.get("WorkOrder", order.id);
  assert.deepEqual([diagnosis, replacedWork[0].diagnosis], ["Board", "Fuse"]);
});

test("a run signed offline keeps its hash although the template was renamed and given another interval", async () => {
  const { orderId, templateId, runOf } = await calibrationOrder(hospital);
  const { phone } = await onPhone();
  await phone.store.create("ProcedureRun", runOf(10.2));
  const shown = await signOn(phone, await phone.store.get("WorkOrder", orderId), {
    diagnosis: "Done",
  });
  await hospital.admin.update("ProcedureTemplate", templateId, { name: "Other", intervalDays: 90 });
  await phone.sync();
  const { contentHash, contentVersion } = await coordinator.get("WorkOrder", orderId);
  assert.deepEqual([contentHash, contentVersion], [shown.contentHash, 2]);
});

test("a run that an earlier server held back is sent again when the app opens", async () => {
  const { orderId, equipmentId, runOf } = await calibrationOrder(hospital);
  const { store, device } = (await onPhone()).phone;
  await store.update("WorkOrder", orderId, { status: "in_progress" });
  await store.create("ProcedureRun", runOf(10.7));
  const [start, run] = await store.changes.inStates(["queued"]);
  await store.changes.reject(start.id, { reason: "forbidden" });
  await store.changes.reject(run.id, { reason: "validation", heldBy: start.id });
  await (await openPhone(server, technician.session, { device })).sync();
  assert.equal((await coordinator.get("Equipment", equipmentId)).status, "out_of_service");
});

test("after a failed check a repair has no preset outcome, and returning the device needs a reason", async () => {
  const { phone, order } = await onPhone();
  const failed = { diagnosis: "Fuse", checklist: [{ item: "Leakage", ok: false }] };
  const missing = async (more) =>
    missingBeforeSigning(
      await orderToSign(phone.store, order, { ...failed, ...more }, phone.store.now()),
    ).map(({ field }) => field);
  assert.deepEqual(await missing(), ["outcome"]);
  assert.deepEqual(await missing({ outcome: "repaired" }), ["returnReason"]);
  assert.deepEqual(await missing({ outcome: "not_repaired" }), []);
});

test("a finished order keeps its device's nameplate when the registry is corrected", async () => {
  const equipmentId = await hospital.addDevice({ serial: "FIRST" });
  const { orderId } = await cycle.resolved({ equipmentId });
  await coordinator.update("Equipment", equipmentId, { serial: "SECOND" });
  assert.equal((await coordinator.get("WorkOrder", orderId)).nameplate.serial, "FIRST");
});

test("a fault that never reached the technician is not resolved by their work, and keeps its hold", async () => {
  const { phone, order, ticketId } = await onPhone();
  await hospital.requester.update("Ticket", ticketId, {
    usable: false,
    comments: [{ text: "Smoke" }],
  });
  server.advance(60_000);
  await signOn(phone, order, { diagnosis: "Wheel oiled" });
  await phone.sync();
  assert.equal((await coordinator.get("Equipment", order.equipmentId)).status, "out_of_service");
  assert.equal(
    (await coordinator.get("WorkOrder", await cycle.accept(ticketId))).description,
    "Smoke",
  );
});

test("a repair from the device does not answer a ticket that arrives meanwhile, unless it is ticked", async () => {
  const equipmentId = await hospital.addDevice();
  const id = await technician.create("WorkOrder", { equipmentId, status: "in_progress" });
  server.advance(1000);
  const { ticketId } = await cycle.opened({ equipmentId });
  const { store } = (await onPhone()).phone;
  const answered = async (draft) =>
    wholeWork(await orderToSign(store, await store.get("WorkOrder", id), draft, store.now()))
      .ticketIds;
  assert.deepEqual(await answered(null), []);
  assert.deepEqual(await answered({ ticketChoices: [{ id: ticketId, isAnswered: true }] }), [
    ticketId,
  ]);
});

test("a draft's Not repaired outlasts a colleague's Repaired, and cancelling sends its failed check", async () => {
  const { phone, order } = await onPhone();
  const draft = draftOf(order, {
    outcome: "not_repaired",
    checklist: [{ item: "Leakage", ok: false }],
  });
  assert.equal(draftedWork({ ...order, outcome: "repaired" }, draft).outcome, "not_repaired");
  await phone.store.drafts.write(workDraftName(order.id), draft);
  await sendWithProgress(phone.store, order, { status: "cancelled" });
  await phone.sync();
  assert.equal((await coordinator.get("Equipment", order.equipmentId)).status, "out_of_service");
});
