export default { name: "matchAlerts", everyMs: 60_000, async run() {} };
