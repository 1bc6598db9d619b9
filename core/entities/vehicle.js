import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "Vehicle", audience: () => [] });
