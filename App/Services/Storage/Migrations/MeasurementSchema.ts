export const MEASUREMENT_SCHEMA: string[] = [];
