import { createContext, useContext } from 'react';

/** The services that the entry point created. docs/architecture.md lists them. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
