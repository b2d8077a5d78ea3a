import type {Services} from '..';

export const createBackendClient = (services: Services) => ({baseUrl: services.config.apiBaseUrl});

export type BackendClient = ReturnType<typeof createBackendClient>;
