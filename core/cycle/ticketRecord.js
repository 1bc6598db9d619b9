import { stampOf } from "./comments.js";
import { LIVE_TICKET_STATUSES, PRIORITIES, rankIn } from "./states.js";
import { deadlinesOf } from "./targets.js";

export const AUTO_CLOSE_HOURS = 7 * 24;

const CRITICALITY_RANK = { high: 0, medium: 1, low: 2 };

/** What a ticket shows of its latest order, as it is while nobody has the ticket. */
export const NO_ORDER = {
  orderStatus: null,
  assigneeId: null,
  assigneeName: "",
  dueDate: null,
  holdReason: "",
};

/** The ticket with one more step on its timeline. */
export const logged = (rule, ticket, kind, details) => ({
  ...ticket,
  timeline: [...ticket.timeline, { kind, ...stampOf(rule), ...details }],
});

/** The ticket with deadlines that count from `queuedAt`: when it was opened, or reopened. */
export function withDeadlines(rule, ticket) {
  const { respondBy, repairBy } = deadlinesOf(rule.organization, ticket.priority, ticket.queuedAt);
  return { ...ticket, respondBy, repairBy };
}

/** The ticket with the stored keys that make its lists plain indexed queries. */
export function withTicketKeys(ticket) {
  const isLive = LIVE_TICKET_STATUSES.includes(ticket.status);
  const deadline = ticket.status === "open" ? ticket.respondBy : ticket.repairBy;
  return {
    ...ticket,
    isLive,
    deadline: isLive ? deadline : null,
    triageKey: `${rankIn(PRIORITIES, ticket.priority)}${CRITICALITY_RANK[ticket.criticality]}${deadline}`,
  };
}

export function saveTicket(rule, ticket) {
  const updatedAt = ticket.updatedAt > rule.at ? ticket.updatedAt : rule.at;
  rule.put("Ticket", withTicketKeys({ ...ticket, updatedAt }));
}

/**
 * The ticket as it stands at `now`: closed, once its resolution is seven days old. The server stores
 * this, and a phone that has not heard yet only displays it.
 */
export function ticketAt(ticket, now) {
  if (ticket.status !== "resolved" || now < ticket.autoCloseAt) return ticket;
  const at = ticket.autoCloseAt;
  return withTicketKeys({
    ...ticket,
    status: "closed",
    closedAt: at,
    updatedAt: ticket.updatedAt > at ? ticket.updatedAt : at,
    autoClosed: true,
    timeline: [...ticket.timeline, { kind: "auto_closed", at, by: null, byName: "" }],
  });
}
