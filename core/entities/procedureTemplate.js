import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "ProcedureTemplate", audience: () => [] });
