export const SESSION_SCHEMA: string[] = [];
