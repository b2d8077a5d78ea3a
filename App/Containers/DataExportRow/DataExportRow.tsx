export function DataExportRow() {
  return null;
}
