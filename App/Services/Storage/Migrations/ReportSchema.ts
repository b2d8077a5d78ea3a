export const REPORT_SCHEMA: string[] = [];
