import {
  ageBands,
  FIGURE_FIELDS,
  recentWeeks,
  WEEKLY_FIGURES,
} from "../../../core/cycle/figures.js";

/** Home's charts. It reads a week at a time, so that other queries get their turn in between. */
export async function readFigures(store, { today, timeZone }) {
  const now = store.now();
  const live = await store.pick("Ticket", ["createdAt"], { where: { isLive: true } });
  const backlog = ageBands(now).map(({ createdAt: { lte, gt }, ...band }) => ({
    ...band,
    value: live.filter(({ createdAt }) => !(createdAt > lte || createdAt <= gt)).length,
  }));

  const weeks = [];
  for (const { firstDay, createdAt } of recentWeeks(today, timeZone)) {
    weeks.push({
      firstDay,
      tickets: await store.pick("Ticket", FIGURE_FIELDS, { where: { createdAt } }),
    });
  }
  const all = weeks.flatMap(({ tickets }) => tickets);
  const weekly = Object.entries(WEEKLY_FIGURES).map(([name, { of }]) => ({
    name,
    total: of(all, now),
    weeks: weeks.map(({ firstDay, tickets }) => ({ firstDay, value: of(tickets, now) })),
  }));
  return { backlog, backlogTotal: live.length, weekly, isEmpty: live.length + all.length === 0 };
}
