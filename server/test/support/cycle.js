import { uniquePng } from "./files.js";

/** The payload that finishes an order, with a signature that `signer` has uploaded. */
export const signedWork = async (signer, fields) => ({
  status: "done",
  checklist: [{ item: "Functional test", ok: true }],
  diagnosis: "Worn battery replaced",
  signatureUrl: await signer.upload(uniquePng()),
  signerName: "Rita Requester",
  ...fields,
});

/** Takes a new ticket of a `createHospital` hospital to each stage. Each gives `{equipmentId, ticketId, orderId}`. */
export function cycleOf({ addDevice, requester, coordinator, technician }) {
  async function opened(fields = {}) {
    const equipmentId = fields.equipmentId ?? (await addDevice());
    const ticketId = await requester.create("Ticket", {
      description: "Does not turn on",
      ...fields,
      equipmentId,
    });
    return { equipmentId, ticketId };
  }

  async function accept(ticketId, fields) {
    await coordinator.update("Ticket", ticketId, {
      status: "accepted",
      assigneeId: technician.id,
      ...fields,
    });
    return (await coordinator.get("Ticket", ticketId)).workOrderId;
  }

  async function accepted(fields, acceptance) {
    const ids = await opened(fields);
    return { ...ids, orderId: await accept(ids.ticketId, acceptance) };
  }

  async function started(fields, acceptance) {
    const ids = await accepted(fields, acceptance);
    await technician.update("WorkOrder", ids.orderId, { status: "in_progress" });
    return ids;
  }

  const finish = async (orderId, work) =>
    technician.update("WorkOrder", orderId, await signedWork(technician, work));

  async function resolved(fields, work) {
    const ids = await started(fields);
    await finish(ids.orderId, work);
    return ids;
  }

  return { opened, accepted, started, resolved, accept, finish };
}

/** Short ways to ask what became of a hospital's tickets and devices. */
export const ticketChecks = ({ admin, requester }) => ({
  ticket: (id) => requester.get("Ticket", id),
  deviceStatus: async (id) => (await admin.get("Equipment", id)).status,
  ordersOf: async (id) =>
    (await admin.all("WorkOrder")).filter(({ equipmentId }) => equipmentId === id),
  /** Adopts the late work of an order, and returns the order that it becomes. */
  async adopt(orderId) {
    const { id } = (await admin.all("LateWork")).find(({ workOrderId }) => workOrderId === orderId);
    await admin.update("LateWork", id, { status: "adopted" });
    return admin.get("WorkOrder", (await admin.get("LateWork", id)).adoptedOrderId);
  },
  refusal: async (user, id, payload) =>
    (await user.attempt("Ticket", "update", id, payload)).reason,
});
