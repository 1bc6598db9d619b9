import { createContext } from "react";

/** `{go, routes}`: the routes that this user has, and how to open one. */
export const RouterContext = createContext(null);

/** Where a screen stands: its title, whether it is on top, and what its header offers. */
export const PaneContext = createContext({ isFocused: true });
