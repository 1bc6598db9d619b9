import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "ThermalReport", audience: () => [] });
