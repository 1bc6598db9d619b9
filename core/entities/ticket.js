import * as yup from "yup";
import { everyoneAt, hasRole, MANAGERS, requireSite } from "../access.js";
import { byValue, defineEntity } from "../change/defineEntity.js";
import { edits, wantedStatus } from "../change/payload.js";
import { forbidden } from "../change/rejection.js";
import { validate } from "../change/validate.js";
import { withComments } from "../cycle/comments.js";
import { deviceLabel, takeOutOfService } from "../cycle/device.js";
import { FIGURE_FIELDS } from "../cycle/figures.js";
import { PRIORITIES, TICKET_STATUSES } from "../cycle/states.js";
import { plusHours } from "../cycle/targets.js";
import { looseRepairsOf } from "../cycle/ticketFollowsOrder.js";
import { moveTicket, passToOrder } from "../cycle/ticketMoves.js";
import { logged, NO_ORDER, saveTicket, withDeadlines } from "../cycle/ticketRecord.js";
import { choice, flag, paragraph, photos, reference, shape } from "../fields.js";
import { readableNumber } from "../ids.js";
import { phrase } from "../text.js";

const REPEAT_DAYS = 30;

const reportSchema = shape({
  usable: yup.boolean().nullable().default(null),
  patientAffected: flag(),
});

export const ticketSchema = reportSchema.shape({
  equipmentId: reference().required(phrase("Choose the equipment")),
  description: paragraph().required(phrase("Choose a symptom or describe the problem")),
  priority: choice(PRIORITIES).default("normal"),
  photoUrls: photos(),
});

export const startingPriority = (device, { usable, patientAffected }) =>
  usable === false || patientAffected || device?.criticality === "high" ? "urgent" : "normal";

async function followsRecentRepair(rule, equipmentId) {
  const tickets = await rule.find("Ticket", "equipmentId", equipmentId);
  return tickets.some(
    ({ resolvedAt }) =>
      resolvedAt && resolvedAt <= rule.at && rule.at <= plusHours(resolvedAt, REPEAT_DAYS * 24),
  );
}

/**
 * The ticket after someone says that the device cannot be used, or that it affected a patient.
 * Either takes the device out of service, and no later edit takes it back. Said again with a new
 * comment, it counts afresh, since the device may have been released or repaired in between.
 */
async function withReport(rule, ticket, { usable, patientAffected }) {
  const isAfresh = ticket.isLive && ticket.comments.length > rule.record?.comments.length;
  let next = ticket;
  if (usable === false && (isAfresh || ticket.usable !== false)) {
    await takeOutOfService(rule, ticket, "ticket");
    next = logged(rule, { ...next, usable }, "unusable");
  }
  if (patientAffected && (isAfresh || !ticket.patientAffected)) {
    await takeOutOfService(rule, ticket, "incident");
    next = logged(rule, { ...next, patientAffected }, "incident");
  }
  if (next === ticket || !ticket.isLive) return next;
  return { ...next, priority: "urgent", downSince: ticket.downSince ?? rule.at };
}

function withEdits(rule) {
  const { actor, record, payload } = rule;
  const rewrites = edits(rule, ticketSchema, ["description", "priority"]) || payload.remove;
  if (rewrites && !hasRole(actor, MANAGERS) && actor.id !== record.openedBy) {
    throw forbidden("Only its author or a coordinator can edit a ticket");
  }
  return rule.merged(["description", "priority", "photoUrls"]);
}

export default defineEntity({
  name: "Ticket",
  label: phrase("Ticket"),
  schema: ticketSchema,
  itemLists: { photoUrls: byValue },
  indexes: ["equipmentId", "status"],
  listIndexes: [
    ["isLive", "triageKey", "search", "status", "priority", "siteId", "sector"],
    ["isLive", "createdAt"],
    ["createdAt", "search", "priority", "siteId", "sector", ...FIGURE_FIELDS],
    ["openedBy", "updatedAt"],
    ["patientAffected", "createdAt"],
  ],
  audience: (ticket) => everyoneAt(ticket.siteId),
  searchText: (ticket) => [
    ticket.number,
    ticket.deviceTag,
    ticket.deviceName,
    ticket.sector,
    ticket.description.slice(0, 500),
    ticket.openedByName,
    ticket.assigneeName,
  ],

  async create(rule) {
    const { actor, at } = rule;
    const fields = rule.created();
    const device = await rule.need("Equipment", fields.equipmentId, "equipmentId");
    requireSite(actor, device.siteId);
    const place = { equipmentId: device.id, siteId: device.siteId };
    // Fields first and spreads last: V8 is many times slower to add a field to a spread copy.
    const blank = {
      id: fields.id,
      orgId: fields.orgId,
      createdAt: at,
      updatedAt: at,
      sector: device.sector,
      description: fields.description,
      photoUrls: fields.photoUrls,
      priority: fields.priority,
      respondBy: null,
      repairBy: null,
      deadline: null,
      triageKey: "",
      number: readableNumber("T", rule.id),
      status: "open",
      isLive: true,
      usable: fields.usable || null,
      patientAffected: false,
      openedBy: actor.id,
      openedByName: actor.name,
      workOrderId: null,
      orderIds: [],
      otherOrders: await looseRepairsOf(rule, place),
      isRepeat: await followsRecentRepair(rule, device.id),
      comments: [],
      timeline: [],
      queuedAt: at,
      responseMinutes: null,
      repairMinutes: null,
      downSince: null,
      downMinutes: 0,
      resolvedAt: null,
      autoCloseAt: null,
      closedAt: null,
      fieldTimes: {},
      ...place,
      ...deviceLabel(device),
      ...NO_ORDER,
    };
    const isChosen = rule.payload.priority && !fields.patientAffected;
    const priority = isChosen ? fields.priority : startingPriority(device, fields);
    const ticket = await withReport(rule, logged(rule, blank, "opened"), fields);
    saveTicket(rule, withDeadlines(rule, { ...ticket, priority }));
  },

  async update(rule) {
    const { record, payload } = rule;
    const status = wantedStatus(rule, TICKET_STATUSES);
    let ticket = withComments(rule, withEdits(rule));
    if (ticket.description !== record.description) {
      ticket = logged(rule, ticket, "edited", { reason: record.description });
    }
    ticket = await withReport(rule, ticket, validate(reportSchema, payload));
    if (ticket.priority !== record.priority) {
      ticket = withDeadlines(rule, logged(rule, ticket, "priority", { priority: ticket.priority }));
    }
    if (ticket.priority !== record.priority || ticket.description !== record.description) {
      await passToOrder(rule, ticket);
    }
    if (status) await moveTicket(rule, ticket, status);
    else saveTicket(rule, ticket);
  },
});
