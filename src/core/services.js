import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the entry point's adapters and the record cache. Thunks receive the same object. */
export function useServices() {
  return useContext(ServicesContext);
}
