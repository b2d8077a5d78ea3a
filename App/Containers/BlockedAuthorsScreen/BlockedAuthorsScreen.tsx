export function BlockedAuthorsScreen() {
  return null;
}
