import { looseRepairsOf } from "./looseRepairs.js";
import { lastReportAt } from "./reports.js";
import { logged, requeued } from "./ticketRecord.js";

/** The ticket back in the queue, with targets that count from its latest report. */
export const reopened = async (rule, ticket) =>
  requeued(rule, {
    ...ticket,
    queuedAt: lastReportAt(ticket),
    isRepeat: ticket.isRepeat || ticket.status !== "cancelled",
    otherOrders: await looseRepairsOf(rule, ticket),
    outcome: null,
    repairMinutes: null,
    resolvedAt: null,
    autoCloseAt: null,
    autoClosed: false,
    closedAt: null,
    cancelReason: "",
    duplicateOf: null,
  });

/** Reopened by nobody's choice, for a report that came too late for the work or the cancellation. */
export const reportedAgain = (rule, ticket, details) =>
  reopened(
    rule,
    logged(rule, ticket, "reported_again", {
      at: lastReportAt(ticket),
      by: null,
      byName: "",
      ...details,
    }),
  );
