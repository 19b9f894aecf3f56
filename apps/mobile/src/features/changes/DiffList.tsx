import type { DiffBlock, DiffPart } from '@tuckleaf/domain/changes';
import { formatCount } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText, type AppTextProps } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../theme/layout';
import { CHANGE_APPEARANCES, ChangeBadge } from './ChangeBadge';

const LEGEND: DiffPart[] = [
  { kind: 'added', text: 'Added words' },
  { kind: 'same', text: ' are underlined. ' },
  { kind: 'removed', text: 'Removed words' },
  { kind: 'same', text: ' are struck through. Curly and straight quotes count as the same.' },
];

/** Separates a removed word from its replacement. */
const THIN_SPACE = '\u2009';

function DiffText({ parts, ...props }: AppTextProps & { parts: DiffPart[] }) {
  function renderPart({ kind, text }: DiffPart, index: number) {
    if (kind === 'same') return text;
    // The whitespace around the changed words is left undecorated, unless it is the whole change.
    const words = text.trim() || text;
    const startOffset = text.indexOf(words);
    return (
      <Fragment key={index}>
        {kind === 'added' && parts[index - 1]?.kind === 'removed' && THIN_SPACE}
        {text.slice(0, startOffset)}
        <AppText variant={props.variant} tone={CHANGE_APPEARANCES[kind].tone} style={styles[kind]}>
          {words}
        </AppText>
        {text.slice(startOffset + words.length)}
      </Fragment>
    );
  }

  return <AppText {...props}>{parts.map(renderPart)}</AppText>;
}

/** A screen reader announces no text decoration, so the label says where each change is. */
function describePart({ kind, text }: DiffPart): string {
  return kind === 'same' ? text : `(${kind}: ${text})`;
}

function DiffRow({ block }: { block: DiffBlock }) {
  if (block.kind === 'unchanged') {
    return (
      <AppText variant="caption" tone="textMuted" style={styles.unchanged}>
        {formatCount(block.paragraphCount, 'unchanged paragraph')}
      </AppText>
    );
  }
  return (
    <Card
      accessible
      role="group"
      aria-label={block.parts.map(describePart).join('')}
      style={styles.card}
    >
      <ChangeBadge kind={block.kind} />
      <DiffText variant="prose" parts={block.parts} />
    </Card>
  );
}

export function DiffList({ title, blocks }: { title: string; blocks: DiffBlock[] }) {
  return (
    <AppList
      // The list has no control of its own, so a keyboard needs this to scroll it.
      tabIndex={0}
      data={blocks}
      getItemType={(block) => block.kind}
      renderItem={({ item }) => (
        <View style={[layout.column, styles.row]}>
          <DiffRow block={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={[layout.column, styles.card]}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <DiffText variant="small" tone="textMuted" parts={LEGEND} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md },
  card: { gap: SPACING.sm },
  unchanged: { textAlign: 'center' },
  added: { textDecorationLine: 'underline' },
  removed: { textDecorationLine: 'line-through' },
});
