export default { name: "refreshAlerts", everyMs: 60_000, async run() {} };
