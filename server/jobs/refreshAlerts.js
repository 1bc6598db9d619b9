/** Picks up what the command, or another server process, has imported. */
export default { name: "refreshAlerts", everyMs: 1000, run: ({ alerts }) => alerts.refresh() };
