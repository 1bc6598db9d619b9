import {
  everyoneAt,
  hasRole,
  MANAGERS,
  requireRole,
  requireSite,
  STAFF,
  staffAt,
} from "../access.js";
import { byValue, defineEntity } from "../change/defineEntity.js";
import { forbidden, invalid } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { relocated } from "../equipment/location.js";
import { withChosenStatus } from "../equipment/status.js";
import { choice, instant, line, paragraph, photos, reference, shape } from "../fields.js";
import { phrase } from "../text.js";

export const CRITICALITIES = ["low", "medium", "high"];
export const EQUIPMENT_STATUSES = ["active", "maintenance", "out_of_service", "retired"];

export const equipmentSchema = shape({
  tag: line(60).required(phrase("Tag is required")),
  name: line(),
  manufacturer: line(),
  model: line(),
  serial: line().required(phrase("Serial is required")),
  assetNumber: line(),
  regRegistration: line()
    .transform((value) =>
      typeof value === "string" ? value.replace(/[\s./-]/g, "") || null : value,
    )
    .matches(/^\d{1,11}$/, phrase("Use digits only, 11 at most"))
    .nullable()
    .default(null),
  siteId: reference().required(),
  sector: line(),
  criticality: choice(CRITICALITIES).default("medium"),
  status: choice(EQUIPMENT_STATUSES).default("active"),
  lastInventoryAt: instant(),
  photoUrls: photos(),
});

/** What a photo inventory may write, which is all that a technician may. */
const INVENTORY_FIELDS = [
  "manufacturer",
  "model",
  "serial",
  "regRegistration",
  "lastInventoryAt",
  "photoUrls",
];
const CARD_FIELDS = [
  "id",
  "orgId",
  "qrCode",
  "tag",
  "tagKey",
  "name",
  "model",
  "siteId",
  "sector",
  "criticality",
  "status",
];

/** Tags are the same whatever their case or surrounding spaces. */
export const tagKeyOf = (tag) => tag.trim().normalize("NFC").toLowerCase();

export const equipmentTitle = (device) =>
  device ? [device.tag, device.name || device.model].filter(Boolean).join(" · ") : "";

async function withUniqueTag(rule, device) {
  const tagKey = tagKeyOf(device.tag);
  if (tagKey !== device.tagKey && (await rule.find("Equipment", "tagKey", tagKey)).length > 0) {
    throw invalid("Tag already in use", { field: "tag" });
  }
  return { ...device, tagKey };
}

function chooseStatus({ at, actor, payload }, device, status) {
  const reason = validate(paragraph(), payload.releaseReason, "releaseReason");
  return withChosenStatus(device, status, { at, actor, reason });
}

function requireInventoryOnly({ payload, record }) {
  const edits = (field) => payload[field] !== undefined && payload[field] !== record[field];
  const others = Object.keys(equipmentSchema.fields).filter(
    (field) => !INVENTORY_FIELDS.includes(field),
  );
  if (!payload.lastInventoryAt || others.some(edits)) throw forbidden("Your role cannot do this");
}

export default defineEntity({
  name: "Equipment",
  label: phrase("Equipment"),
  schema: equipmentSchema,
  itemLists: { photoUrls: byValue },
  indexes: ["tagKey"],
  audience: (device) => [
    ...[device.siteId, ...(device.ticketSiteIds ?? [])].flatMap(everyoneAt),
    ...(device.orderSiteIds ?? []).map(staffAt),
  ],
  requesterView: (device) => Object.fromEntries(CARD_FIELDS.map((field) => [field, device[field]])),
  searchText: (device) => [
    device.tag,
    device.name,
    device.manufacturer,
    device.model,
    device.serial,
    device.assetNumber,
    device.regRegistration,
    device.sector,
  ],

  async create(rule) {
    requireRole(rule.actor, rule.payload.lastInventoryAt ? STAFF : MANAGERS);
    const fields = rule.created();
    requireSite(rule.actor, fields.siteId);
    await rule.need("Site", fields.siteId, "siteId");
    const device = {
      ...fields,
      qrCode: rule.id,
      causes: [],
      repairIds: [],
      releases: [],
      plans: [],
    };
    rule.put("Equipment", await withUniqueTag(rule, chooseStatus(rule, device, fields.status)));
  },

  async update(rule) {
    const { actor, record, payload } = rule;
    requireRole(actor, STAFF);
    requireSite(actor, record.siteId);
    if (!hasRole(actor, MANAGERS)) requireInventoryOnly(rule);

    const { siteId, sector, status, ...fields } = rule.merged();
    if (siteId !== record.siteId) {
      requireSite(actor, siteId);
      await rule.need("Site", siteId, "siteId");
    }
    let device = await relocated(rule, { ...record, ...fields }, { siteId, sector });
    if (status === payload.status && status !== record.status)
      device = chooseStatus(rule, device, status);
    rule.put("Equipment", await withUniqueTag(rule, device));
  },
});
