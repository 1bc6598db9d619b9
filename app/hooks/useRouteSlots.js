import { useContext } from "react";
import { RouterContext } from "../contexts/RouterContext.js";

/** What this user's routes offer under `slot`, such as "homeCount" or "deviceAction", each with its `route` name. */
export default function useRouteSlots(slot) {
  return useContext(RouterContext).routes.flatMap((route) =>
    [route[slot] ?? []].flat().map((offer) => ({ route: route.name, ...offer })),
  );
}
