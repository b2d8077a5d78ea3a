import {createContext, useContext} from 'react';

import type {Services} from '../Services';

export const ServicesContext = createContext<Services | null>(null);

/** For injected components and constants. Side effects belong in sagas. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
