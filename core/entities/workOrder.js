import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "WorkOrder", indexes: ["equipmentId"], audience: () => [] });
