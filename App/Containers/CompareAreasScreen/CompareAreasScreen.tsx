export function CompareAreasScreen() {
  return null;
}
