import { after } from "node:test";
import { createHospital } from "../../../server/test/support/hospital.js";
import { startTestServer } from "../../../server/test/support/server.js";
import { faultyNetwork } from "./network.js";
import { openPhone } from "./phone.js";

export const NOTHING_PENDING = { queued: 0, sent: 0, accepted: 0, rejected: 0 };

export const ticketFor = (equipmentId, fields) => ({
  equipmentId,
  description: "It stopped",
  ...fields,
});

/** A server and a hospital for one test file. `phoneOf` gives a synced phone with its own faulty `network`. */
export async function setSyncStage() {
  const server = await startTestServer();
  after(server.close);

  async function phoneOf({ session }, options) {
    const network = faultyNetwork();
    const phone = await openPhone(server, session, { adapter: network.adapter, ...options });
    await phone.sync();
    return Object.assign(phone, { network });
  }
  return { server, phoneOf, hospital: await createHospital(server) };
}
