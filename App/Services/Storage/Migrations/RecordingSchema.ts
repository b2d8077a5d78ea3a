export const RECORDING_SCHEMA: string[] = [];
