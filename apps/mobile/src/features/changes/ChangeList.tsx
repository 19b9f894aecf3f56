import type { VersionChanges, VersionPair } from '@tuckleaf/core/versions';
import type { ChapterChange, TagChange, TagField } from '@tuckleaf/domain/changes';
import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { Equal } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { layout } from '../../theme/layout';
import { ChangeCard } from './ChangeCard';
import { ChapterChangeCard } from './ChapterChangeCard';
import { VersionPicker } from './VersionPicker';

/** A string is the caption of the rows after it. */
type Row = string | TagChange | ChapterChange;

const TAG_FIELD_LABELS: Record<TagField, string> = {
  rating: 'Rating',
  warnings: 'Warning',
  categories: 'Category',
  fandoms: 'Fandom',
  relationships: 'Relationship',
  characters: 'Character',
  freeformTags: 'Additional tag',
};

function addCaption(title: string, rows: Row[]): Row[] {
  return rows.length === 0 ? [] : [`${title} · ${formatNumber(rows.length)}`, ...rows];
}

interface ChangeListProps {
  pair: VersionPair;
  changes: VersionChanges;
  onSelect: (selection: Partial<VersionPair>) => void;
}

export function ChangeList({ pair, changes, onSelect }: ChangeListProps) {
  const { storyId, versions, tagChanges, chapterChanges } = changes;

  function renderRow(row: Row) {
    if (typeof row === 'string') return <Section title={row} />;
    if ('field' in row) {
      return <ChangeCard kind={row.kind} title={row.name} detail={TAG_FIELD_LABELS[row.field]} />;
    }
    return <ChapterChangeCard storyId={storyId} pair={pair} change={row} />;
  }

  // Tags come first, so that a new warning is read before a new chapter is opened.
  return (
    <AppList
      data={[
        ...addCaption('Tags and warnings', tagChanges),
        ...addCaption('Chapters', chapterChanges),
      ]}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => (
        <View style={[layout.column, typeof item === 'string' ? styles.caption : styles.row]}>
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={
        <View style={layout.column}>
          <RowCard>
            <VersionPicker
              side="From"
              versions={versions}
              selectedId={pair.fromVersionId}
              onSelect={(fromVersionId) => onSelect({ fromVersionId })}
            />
            <VersionPicker
              side="To"
              versions={versions}
              selectedId={pair.toVersionId}
              onSelect={(toVersionId) => onSelect({ toVersionId })}
            />
          </RowCard>
        </View>
      }
      ListEmptyComponent={
        <View style={layout.column}>
          <EmptyState
            icon={Equal}
            title="Same text"
            message="These versions have the same chapters and tags. Choose another above to compare."
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: SPACING.gutter },
  row: { paddingTop: SPACING.sm },
});
