import { useAnnouncement } from './useAnnouncement';

/** The content of an `AppText`, which the screen reader speaks whenever it changes. */
export function AnnouncedText({ text }: { text: string }) {
  useAnnouncement(text);
  return text;
}
