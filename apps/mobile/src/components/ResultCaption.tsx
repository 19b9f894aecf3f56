import { AnnouncedText } from './AnnouncedText';
import { AppText } from './AppText';

/** A count of results. The screen reader speaks it once it `isFinal`. */
export function ResultCaption({ text, isFinal }: { text: string; isFinal: boolean }) {
  return (
    <AppText variant="caption" tone="textMuted">
      {isFinal ? <AnnouncedText text={text} /> : text}
    </AppText>
  );
}
