import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns what the entry point built with createServices. */
export function useServices() {
  return useContext(ServicesContext);
}
