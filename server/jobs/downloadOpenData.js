import { downloadIfDue } from "../operator/openData.js";

export default { name: "downloadOpenData", everyMs: 3000, run: downloadIfDue };
