export const DIARY_SCHEMA: string[] = [];
