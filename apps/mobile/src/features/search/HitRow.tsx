import type { TextHit } from '@tuckleaf/core/text-search';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';
import { getShortSectionName } from '../reader/section-text';

interface HitRowProps {
  hit: TextHit;
  hasChapterCaption?: boolean;
  onPress: () => void;
}

export function describeHit({ snippet, section }: TextHit): string {
  return `${snippet.prefix}${snippet.match}${snippet.suffix}, ${getShortSectionName(section)}`;
}

export function HitRow({ hit, hasChapterCaption = false, onPress }: HitRowProps) {
  const { palette } = useTheme();
  const { prefix, match, suffix } = hit.snippet;
  return (
    <Touchable
      label={describeHit(hit)}
      onPress={() => onPress()}
      style={[styles.row, { borderColor: palette.border }]}
    >
      <AppText>
        {prefix}
        <AppText variant="bodyStrong" tone="accent" style={{ backgroundColor: palette.accentTint }}>
          {match}
        </AppText>
        {suffix}
      </AppText>
      {hasChapterCaption && (
        <AppText variant="small" tone="textMuted">
          {getShortSectionName(hit.section)}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2, paddingVertical: 10, borderTopWidth: 1 },
});
