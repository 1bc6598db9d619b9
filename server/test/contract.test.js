// An outside client, which knows only the data model: it sends whole records, or one field at a time.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { cycleOf, signedWork } from "./support/cycle.js";
import { createHospital } from "./support/hospital.js";
import { startTestServer } from "./support/server.js";

const server = await startTestServer();
after(server.close);
const hospital = await createHospital(server);
const { admin, coordinator, technician, requester, siteA, addDevice } = hospital;
const cycle = cycleOf(hospital);

const DAY = 24 * 60 * 60 * 1000;
const daysAgo = (days) => new Date(Date.now() - days * DAY).toISOString();
const statusOf = async (entity, id) => (await admin.get(entity, id)).status;

async function fieldByField(user, orderId, fields, extra) {
  for (const [name, value] of Object.entries(fields))
    await user.update("WorkOrder", orderId, { [name]: value }, extra);
}

test("an order filled in one field at a time, days ago, is finished by a bare status", async () => {
  const { ticketId, orderId } = await cycle.started();
  const { status, ...work } = await signedWork(technician);
  await fieldByField(technician, orderId, { ...work, status }, { createdAt: daysAgo(9) });

  const order = await admin.get("WorkOrder", orderId);
  assert.deepEqual(order, { ...order, ...work, status: "done" });
  assert.equal(await statusOf("Ticket", ticketId), "resolved");
});

test("a requester signs a waiting order one field at a time", async () => {
  const { ticketId, orderId } = await cycle.started();
  const { checklist, diagnosis, signatureUrl, signerName } = await signedWork(requester);
  await fieldByField(technician, orderId, { checklist, diagnosis, status: "awaiting_signature" });
  await fieldByField(requester, orderId, { signatureUrl, signerName, status: "done" });
  assert.equal(await statusOf("Ticket", ticketId), "resolved");
});

test("changes made in one millisecond apply in the order sent", async () => {
  const change = { entity: "Equipment", op: "update", entityId: await addDevice() };
  const createdAt = daysAgo(0);
  await admin.push(["B", "C", "A"].map((model) => ({ ...change, createdAt, payload: { model } })));
  assert.equal((await admin.get("Equipment", change.entityId)).model, "A");
});

test("whole records, with nulls and empty lists, are kept as sent and can be sent back", async () => {
  async function roundTrip(entity, fields) {
    const id = randomUUID();
    await admin.apply(entity, "create", id, { id, orgId: randomUUID(), ...fields });
    const record = await admin.get(entity, id);
    assert.deepEqual(record, { ...record, ...fields, id, orgId: admin.user.orgId });
    await admin.update(entity, id, record);
    return id;
  }

  const siteId = await roundTrip("Site", { name: "Clinic", city: "", sectors: [] });
  const equipmentId = await roundTrip("Equipment", {
    tag: "BM-900",
    manufacturer: "Dräger",
    model: "Evita",
    serial: "0012",
    regRegistration: null,
    siteId,
    sector: "Not listed by its site",
    criticality: "high",
    status: "maintenance",
    lastInventoryAt: null,
    photoUrls: [],
  });
  await roundTrip("Ticket", {
    equipmentId,
    description: "Leaks",
    priority: "low",
    status: "open",
    workOrderId: null,
    photoUrls: [],
  });
  await roundTrip("WorkOrder", {
    equipmentId,
    ticketId: null,
    type: "installation",
    assigneeId: null,
    dueDate: "2030-02-01",
    status: "draft",
    checklist: [],
    laborMinutes: 0,
    parts: [],
    diagnosis: "",
    photoUrls: [],
    signatureUrl: null,
    signerName: null,
    pdfUrl: null,
    completedAt: null,
  });
  await roundTrip("ProcedureTemplate", {
    name: "Yearly check",
    kind: "preventive",
    intervalDays: 365,
    steps: [{ label: "Casing", type: "check", unit: null, reference: null, tolerance: null }],
  });
  await roundTrip("NonConformity", {
    origin: "Audit",
    description: "No label",
    rootCause: "",
    actions: [],
    status: "analysis",
  });
  await roundTrip("Implementation", {
    name: "New wing",
    siteIds: [],
    equipmentIds: [],
    tasks: [],
    progressPct: 0,
  });
  await roundTrip("Movement", {
    equipmentId,
    fromSiteId: siteId,
    toSiteId: null,
    toSector: null,
    external: true,
    reason: "Repair",
    movedAt: daysAgo(2),
    returnedAt: null,
  });
  const vehicleId = await roundTrip("Vehicle", { plate: "ABC1D23", model: "Van", odometerKm: 0 });
  await roundTrip("Trip", {
    vehicleId,
    driverId: coordinator.id,
    workOrderId: null,
    startKm: 0,
    endKm: 12,
    date: "2025-02-01",
  });
  await roundTrip("Document", {
    siteId: siteA,
    title: "Contract",
    fileUrl: await admin.upload(Buffer.from("%PDF-1.4\n%%EOF")),
    signers: [],
    status: "pending",
  });
});

test("a move between sectors need not name the site", async () => {
  const { admin, siteA, addDevice } = await createHospital(server);
  const equipmentId = await addDevice();
  await admin.create("Movement", {
    equipmentId,
    toSiteId: null,
    toSector: "Laboratory",
    reason: "Lent",
  });
  const { siteId, sector } = await admin.get("Equipment", equipmentId);
  assert.deepEqual([siteId, sector], [siteA, "Laboratory"]);
});
