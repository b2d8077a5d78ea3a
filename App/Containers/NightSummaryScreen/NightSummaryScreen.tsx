export function NightSummaryScreen() {
  return null;
}
