import { defineEntity } from "../change/defineEntity.js";

export default defineEntity({ name: "Ticket", indexes: ["equipmentId"], audience: () => [] });
