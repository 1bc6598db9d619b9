import assert from "node:assert/strict";
import { test } from "node:test";
import { textPdf } from "../../server/demo/drawings.js";
import { createEmptyOrganization, createHospital } from "../../server/test/support/hospital.js";
import { drawSignature } from "../support/media.js";
import { previewedPdf } from "../support/pdf.js";
import { setStage } from "../support/stage.js";

const { server, browser } = await setStage();
const { coordinator, technician, requester, addDevice } = await createHospital(server);
const equipmentId = await addDevice({ tag: "BM-001" });
const carla = await browser.signedIn(coordinator);

async function pick(person, field, row) {
  await person.tap(field);
  await person.tap(row);
}

test("an admin sets up the organization and a site, invites a user, and deactivates her", async () => {
  const admin = await createEmptyOrganization(server);
  const alice = await browser.signedIn(admin, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await alice.open("/settings");
  await alice.tap("Organization");
  await alice.fill("CNPJ", "12.abc.345/01de-36");
  await alice.tap("Save");
  await alice.sees("Not a valid CNPJ. Check its digits.");
  await alice.fill("CNPJ", "12.abc.345/01de-35");
  await alice.choose("Time zone", "America/Manaus");
  await alice.tap("Save");

  await alice.tap("Sites and sectors");
  await alice.tap("New site");
  await alice.fill("Name", "Riverside");
  await alice.tap("Add sector");
  await alice.fill("Sector 1", "ICU");
  await alice.tap("Save");
  await alice.sees("ICU");
  await alice.synced();
  await alice.tap("Back");

  await alice.tap("Users");
  await alice.sees("All sites");
  await alice.tap("Invite user");
  await alice.fill("Name", "Nina Nurse");
  await alice.fill("E-mail", "nina@example.com");
  await alice.tap("Requester", "radio");
  await alice.tap("Create link");
  await alice.tap("Copy link");
  await alice.sees("Copied");
  const link = await alice.page.evaluate("navigator.clipboard.readText()");
  await alice.tap("Close");

  const nina = await browser.visit(new URL(link).pathname);
  await nina.page.locator("input[type=password]").fill("a long password");
  await nina.tap("Save and sign in");
  await nina.sees("Hello, Nina");
  await alice.tap(/Nina Nurse/);
  await alice.tap("Active", "checkbox");
  await alice.tap("Save");
  await nina.control("Sign in").waitFor();

  const [[{ taxId, timeZone }], [site]] = [
    await admin.all("Organization"),
    await admin.all("Site"),
  ];
  assert.deepEqual([taxId, timeZone], ["12.ABC.345/01DE-35", "America/Manaus"]);
  assert.deepEqual((await admin.all("User")).find(({ active }) => !active).siteIds, [site.id]);
  await Promise.all([alice.leave(), nina.leave()]);
});

test("a non-conformity is counted on Home, and closes offline once its action is done", async () => {
  await carla.tap("Open non-conformities: 0");
  await carla.setOffline(true);
  await carla.tap("New non-conformity");
  await carla.fill("Origin", "Audit");
  await carla.fill("Description", "Expired label");
  await carla.tap("Save");
  await carla.tap("Add action");
  await carla.fill("What to do", "Relabel");
  await carla.choose("Owner", "Tiago Technician");
  await carla.fill("Due date", "2020-01-31");
  await carla.tap("Save");
  await carla.sees("Tiago Technician · 31 Jan 2020 · Overdue");
  for (const stage of ["analysis", "action", "verification"])
    await pick(carla, `Move to ${stage}`, "Confirm");
  await carla.sees("Every action must be done before closing");
  await carla.tap("Relabel", "checkbox");
  await pick(carla, "Verify and close", "Confirm");
  await carla.sees("Closed");
  await carla.setOffline(false);
  await carla.synced();
  const [{ status, actions }] = await coordinator.all("NonConformity");
  assert.deepEqual([status, actions[0].ownerId], ["closed", technician.id]);
});

test("a PDF is added offline and read, then signed with a location and with one that never comes", async () => {
  const pdf = textPdf("Contract", ["Terms"]);
  async function upload(name, buffer) {
    const chooser = carla.page.waitForEvent("filechooser");
    await carla.tap("Choose a PDF");
    await (await chooser).setFiles({ name, mimeType: "application/pdf", buffer });
  }
  await carla.open("/documents/new");
  await carla.setOffline(true);
  await upload("notes.pdf", Buffer.from("plain text"));
  await carla.sees("This file is not a PDF");
  await upload("Contract.pdf", pdf);
  await carla.choose("Site", "Central");
  for (const name of [/Rita/, /Carla/]) await pick(carla, "Signers", name);
  await carla.tap("Save");

  async function sign(person, aboutLocation) {
    await person.tap("Sign");
    await drawSignature(person);
    await person.sees(aboutLocation);
    await person.tap("Confirm signature");
    await person.sees("Signature hash");
  }
  await carla.tap("Sign");
  await carla.sees("No location is available. You can sign without it.");
  await carla.tap("Close");
  await carla.page.context().grantPermissions(["geolocation"]);
  await carla.page.evaluate("void (navigator.geolocation.getCurrentPosition = () => {})");
  await sign(carla, "Looking for your location. You can sign without it.");
  await carla.setOffline(false);

  const geolocation = { latitude: -22.9, longitude: -47.06 };
  const rita = await browser.signedIn(requester, { permissions: ["geolocation"], geolocation });
  await rita.tap("Documents for you to sign: 1");
  await rita.tap(/^Contract/);
  await rita.tap("View PDF");
  assert.deepEqual(await previewedPdf(rita), pdf);
  await rita.tap("Back");
  await sign(rita, "Your location is recorded with the signature.");
  await carla.sees("-22.90000, -47.06000");

  const [{ status, signers }] = await requester.all("Document");
  assert.deepEqual([status, ...signers.map(({ lat }) => lat)], ["signed", -22.9, null]);
  await rita.leave();
});

test("an implementation lists its equipment, and its progress follows its tasks, offline too", async () => {
  await carla.setOffline(true);
  await carla.open("/implementations/new");
  await carla.fill("Name", "New ICU");
  await carla.tap("Central", "checkbox");
  await pick(carla, "Equipment to install", /BM-001/);
  await carla.tap("Save");
  for (const title of ["Install", "Train", "Mistake"]) {
    await carla.tap("Add task");
    await carla.fill("What to do", title);
    await carla.tap("Save");
  }
  await carla.tap("Install", "checkbox");
  await carla.sees("33% done");
  await pick(carla, "Edit Mistake", "Delete");
  await carla.sees("50% done");
  await carla.setOffline(false);
  await carla.synced();
  const [{ progressPct, equipmentIds }] = await coordinator.all("Implementation");
  assert.deepEqual([progressPct, equipmentIds], [50, [equipmentId]]);
});

test("an offline trip is linked to a work order and advances the odometer", async () => {
  const orderId = await coordinator.create("WorkOrder", { equipmentId, type: "preventive" });
  await carla.open("/work-orders");
  await carla.sees(/BM-001/);
  await carla.setOffline(true);
  await carla.open("/fleet/new");
  await carla.fill("Plate", "abc1d23");
  await carla.fill("Odometer (km)", "1000");
  await carla.tap("Save");
  await carla.tap("Record trip");
  await carla.fill("End (km)", "990");
  await pick(carla, "Work order", /BM-001/);
  await carla.tap("Save");
  await carla.sees("A trip cannot end below its start");
  await carla.fill("End (km)", "1042");
  await carla.tap("Save");
  await carla.sees("1042 km");
  await carla.setOffline(false);
  await carla.synced();
  const [{ workOrderId, startKm }] = await coordinator.all("Trip");
  assert.deepEqual([workOrderId, startKm], [orderId, 1000]);
});

test("a signed document keeps its title and site, and its last waiting signer goes only when confirmed", async () => {
  const id = await coordinator.create("Document", {
    title: "Loan agreement",
    siteId: coordinator.user.siteIds[0],
    fileUrl: await coordinator.upload(textPdf("Loan", ["Terms"])),
    signers: [{ userId: requester.id }, { userId: technician.id }],
  });
  await requester.update("Document", id, { signers: [{ userId: requester.id }] });
  await carla.open(`/documents/${id}`);
  await carla.sees("Signature hash");
  await carla.tap("Edit");
  await carla.sees("Someone has signed, so the file, title and site cannot change.");
  for (const label of ["Title", "Site"]) assert.equal(await carla.field(label).count(), 0);
  await carla.tap("Remove Tiago Technician");
  await carla.tap("Save");
  await carla.sees(/^The document will count as signed without Tiago Technician/);
  await carla.tap("Cancel");
  await carla.synced();
  assert.equal((await requester.get("Document", id)).status, "partially_signed");
  await carla.tap("Save");
  await carla.tap("Remove signer");
  await carla.sees("Signature hash");
  await carla.synced();
  assert.equal((await requester.get("Document", id)).status, "signed");
});
