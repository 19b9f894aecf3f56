import type { HighlightColor } from '@tuckleaf/domain';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme/useTheme';

interface HighlightQuoteProps {
  quote: string;
  color: HighlightColor;
  lineCount?: number;
}

export function HighlightQuote({ quote, color, lineCount }: HighlightQuoteProps) {
  const { highlights } = useTheme();
  // The background of nested text follows its lines, where the outer text's would fill its box.
  return (
    <AppText variant="prose" numberOfLines={lineCount}>
      <AppText variant="prose" style={{ backgroundColor: highlights[color] }}>
        {quote}
      </AppText>
    </AppText>
  );
}
