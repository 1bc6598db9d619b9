import { createContext, useContext } from "react";

export const WorkplaceContext = createContext(null);

/** For the signed-in user: `{store, engine, files, user, organization, today}`. */
export const useWorkplace = () => useContext(WorkplaceContext);
