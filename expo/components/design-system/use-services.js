import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** The same services and helpers that thunks receive. */
export function useServices() {
    return useContext(ServicesContext);
}
