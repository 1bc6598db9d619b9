import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "Document", audience: () => [] });
