import { isSame } from "../../../core/change/payload.js";

/** A reading still holds if only its step's tolerance or position has changed. */
const questionOf = ({ label, type, unit, reference }) =>
  JSON.stringify([label, type, unit, reference]);

/** A run being typed, on the template's `steps` as they are now. `isRevised` says that they have changed. */
export function onCurrentSteps(typed, steps) {
  const unmatched = (typed.steps ?? []).map(questionOf);
  const results = steps.map((step, stepIndex) => {
    const index = unmatched.indexOf(questionOf(step));
    if (index < 0) return { stepIndex, type: step.type, ok: null, measured: "" };
    unmatched[index] = null;
    return { ...typed.results[index], stepIndex };
  });
  const isRevised = Boolean(typed.isRevised || (typed.steps && !isSame(typed.steps, steps)));
  return { ...typed, steps, results, isRevised };
}

/** A run begun from the device or the Schedule belongs to the open order that asks for it, if there is one. */
export async function orderAwaiting(store, { equipmentId, templateId }) {
  const orders = await store.list("WorkOrder", {
    where: { liveEquipmentId: equipmentId, templateId, finishedAt: null },
    orderBy: ["dueDate"],
  });
  return (orders.find(({ assigneeId }) => assigneeId === store.user.id) ?? orders[0])?.id ?? null;
}
