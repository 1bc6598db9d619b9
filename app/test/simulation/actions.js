// What people do on their phones. Each looks only at what its phone shows, as a screen would.
import { uniquePng } from "../../../server/test/support/files.js";

const ROLES = ["requester", "technician", "coordinator"];

export function actionsFor({ dice, hospital, templateId, users }, { store, files }) {
  const one = async (entity, where) =>
    dice.pick(await store.list(entity, { where, orderBy: ["id"] }));
  const update = (entity, record, payload) =>
    record && { entity, op: "update", entityId: record.id, payload };
  const onDevice = async (entity, payload) => {
    const device = await one("Equipment");
    return device && { entity, op: "create", payload: { equipmentId: device.id, ...payload } };
  };
  const photo = () => files.add(uniquePng());
  const site = () => dice.pick([hospital.siteA, hospital.siteA, hospital.siteB]);
  const tag = () => `BM-${dice.below(8)}`;
  const assigneeId = () =>
    dice.pick([hospital.technician.id, hospital.technician.id, dice.pick(users).id]);
  const myOrder = (status) => one("WorkOrder", { assigneeId: store.user.id, status });

  const openTicket = async () =>
    onDevice("Ticket", {
      description: "It stopped",
      priority: "normal",
      photoUrls: dice.chance(0.3) ? [await photo()] : [],
    });
  const comment = async () =>
    update("Ticket", await one("Ticket"), { comments: [{ id: dice.id(), text: "Any news?" }] });
  const close = async () =>
    update("Ticket", await one("Ticket", { status: "resolved" }), { status: "closed" });
  const reopen = async () =>
    update("Ticket", await one("Ticket", { status: "resolved" }), {
      status: "open",
      reason: "Still broken",
    });

  const start = async () =>
    update("WorkOrder", await myOrder("assigned"), { status: "in_progress" });
  const finish = async () => {
    const order = await myOrder("in_progress");
    return (
      order &&
      update("WorkOrder", order, {
        status: "done",
        checklist: [{ item: "Tested", ok: true }],
        diagnosis: "Loose cable",
        signerName: "Rita",
        signatureUrl: await photo(),
        photoUrls: [await photo()],
      })
    );
  };
  const run = () =>
    onDevice("ProcedureRun", { templateId, results: [{ stepIndex: 0, ok: dice.chance(0.6) }] });

  const accept = async () => {
    const ticket = await one("Ticket", { status: "open" });
    return update("Ticket", ticket, {
      status: "accepted",
      assigneeId: assigneeId(),
      orderCount: ticket?.orderIds.length,
    });
  };
  const liveOrder = () => one("WorkOrder", { status: ["assigned", "in_progress"] });
  const cancel = async () =>
    update("WorkOrder", await liveOrder(), { status: "cancelled", reason: "Not needed" });
  const reassign = async () => update("WorkOrder", await liveOrder(), { assigneeId: assigneeId() });
  const register = () => ({
    entity: "Equipment",
    op: "create",
    payload: hospital.deviceFields({ tag: tag(), siteId: site() }),
  });
  const edit = async () =>
    update(
      "Equipment",
      await one("Equipment"),
      dice.pick([{ tag: tag() }, { model: `M${dice.below(99)}` }, { photoUrls: [await photo()] }]),
    );
  const move = () =>
    onDevice("Movement", { toSiteId: site(), toSector: "ICU", reason: "Needed there" });
  const changeAccess = () =>
    update(
      "User",
      dice.pick(users),
      dice.pick([
        { role: dice.pick(ROLES) },
        { siteIds: [site()] },
        { siteIds: [hospital.siteA, hospital.siteB] },
      ]),
    );

  const workOn = async () => (await finish()) ?? start();
  const coordinating = [
    accept,
    accept,
    accept,
    cancel,
    reassign,
    register,
    edit,
    move,
    openTicket,
    comment,
    accept,
    workOn,
  ];
  return {
    requester: [openTicket, openTicket, comment, close, reopen],
    technician: [workOn, workOn, workOn, workOn, workOn, run, comment, openTicket],
    coordinator: coordinating,
    admin: [...coordinating, move, changeAccess, changeAccess],
  };
}
