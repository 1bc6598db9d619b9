import alerts from "./alerts.json";
import common from "./common.json";
import inventory from "./inventory.json";
import office from "./office.json";
import orders from "./orders.json";
import procedures from "./procedures.json";
import recalls from "./recalls.json";
import server from "./server.json";
import sync from "./sync.json";
import tickets from "./tickets.json";

export default {
  ...server,
  ...alerts,
  ...recalls,
  ...tickets,
  ...orders,
  ...procedures,
  ...inventory,
  ...office,
  ...sync,
  ...common,
};
