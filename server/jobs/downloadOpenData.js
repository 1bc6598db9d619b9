export default { name: "downloadOpenData", everyMs: 60_000, async run() {} };
