export function SavedReportsScreen() {
  return null;
}
