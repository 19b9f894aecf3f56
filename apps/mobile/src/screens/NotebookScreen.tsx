export function NotebookScreen() {
  return null;
}
