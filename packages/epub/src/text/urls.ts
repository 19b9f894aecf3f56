/** Returns `href` if the Reader may offer to open it in another app, and otherwise `null`. */
export function parseExternalUrl(href: string): string | null {
  const url = href.trim();
  return /^(?:https?:\/\/|mailto:)[^\0\t\n\r]+$/i.test(url) ? url : null;
}
