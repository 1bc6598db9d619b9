import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "ProcedureRun", audience: () => [] });
