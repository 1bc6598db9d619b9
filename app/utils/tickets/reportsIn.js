/** A ticket in one line: its number, and every fault reported on it. */
export const ticketLine = ({ number, description, comments, timeline }) =>
  `${number}: ${[
    description,
    ...comments.filter(({ isReport }) => isReport).map(({ text }) => text),
    ...timeline
      .filter(({ kind }) => ["merged", "reopened"].includes(kind))
      .map(({ reason }) => reason),
  ].join("; ")}`;

/** What people reported on a ticket, as `{at, byName, text, photoUrls}`, oldest first. */
export const reportsIn = (ticket) =>
  [
    {
      at: ticket.createdAt,
      byName: ticket.openedByName,
      text: ticket.description,
      photoUrls: ticket.photoUrls,
    },
    ...ticket.comments.filter(({ isReport, photoUrls }) => isReport || photoUrls.length > 0),
    ...ticket.timeline
      .filter(({ kind }) => kind === "reopened")
      .map((step) => ({ ...step, text: step.reason, photoUrls: [] })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
