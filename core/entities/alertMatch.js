import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "AlertMatch", audience: () => [] });
