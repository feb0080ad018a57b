import { createContext, useContext } from "react";

/** What the entry handed in and, once the store is open, `drafts` and `fixFeed`. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
