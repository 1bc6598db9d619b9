import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "Implementation", audience: () => [] });
