export function TextSearchScreen() {
  return null;
}
