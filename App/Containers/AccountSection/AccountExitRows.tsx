export function AccountExitRows() {
  return null;
}
