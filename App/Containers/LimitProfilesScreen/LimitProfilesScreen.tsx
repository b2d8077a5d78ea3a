export function LimitProfilesScreen() {
  return null;
}
