export default { name: "closeResolvedTickets", everyMs: 60_000, async run() {} };
