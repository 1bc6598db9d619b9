import { tagKeyOf } from "../../core/entities/equipment.js";

/** The device that a label's QR code or a typed tag names, or null. */
export async function findDevice(store, code) {
  const key = tagKeyOf(code);
  const [byId] = await store.list("Equipment", { where: { id: [code.trim(), key] } });
  return byId ?? (await store.find("Equipment", "tagKey", key))[0] ?? null;
}
