export const MAP_SHARING_SCHEMA: string[] = [];
