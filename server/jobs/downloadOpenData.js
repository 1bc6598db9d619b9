import { updateOpenData } from "../alerts/openData.js";

export default { name: "downloadOpenData", everyMs: 60_000, run: updateOpenData };
