export function PostDetailScreen() {
  return null;
}
