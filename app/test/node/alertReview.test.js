import assert from "node:assert/strict";
import { test } from "node:test";
import { matchIdOf } from "../../../core/recalls/review.js";
import { signedWork } from "../../../server/test/support/cycle.js";
import { recallsOf, RELEASE, stateOf } from "../../../server/test/support/recalls.js";
import { changedWords } from "../../utils/recalls/changedWords.js";
import { setSyncStage } from "../support/syncStage.js";

const { server, hospital, phoneOf } = await setSyncStage();
const { coordinator } = hospital;

test("a unit that is repaired and released offline is settled before and after the sync", async () => {
  const { alert, id, state } = await recallsOf(server, hospital).matchedUnit();
  const orderId = await alert.openOrder(id, { takeOutOfUse: true, assigneeId: coordinator.id });
  const { store, sync } = await phoneOf(coordinator);
  await store.update("WorkOrder", orderId, { status: "in_progress" });
  await store.update("WorkOrder", orderId, await signedWork(coordinator));
  await store.update("Equipment", id, RELEASE);
  assert.equal(stateOf(await store.get("AlertMatch", matchIdOf(alert.alertId, id))), "done");
  await sync();
  assert.equal(await state(), "done");
});

test("one changed serial in a long list is shown with only its neighbours", () => {
  const list = Array.from({ length: 2000 }, (_, index) => `S${index}`).join("; ");
  const runs = changedWords(list, list.replace("S1000;", "X7;").replaceAll("; ", ";\n"));
  const marked = (mark) => runs.filter((run) => run[mark]).map(({ text }) => text);
  assert.deepEqual([marked("removed"), marked("added")], [["S1000"], ["X7"]]);
  assert.ok(runs.map(({ text }) => text).join("").length < 120);
});
