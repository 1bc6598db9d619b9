import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "Trip", audience: () => [] });
