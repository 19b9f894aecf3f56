import type { CountedPersonalTag } from '@tuckleaf/core/personal-tags';
import { formatStoryCount } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { Pencil, Tag } from 'lucide-react-native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ScrollContent } from '../../components/Screen';
import { layout } from '../../theme/layout';
import { EditTagSheet } from './EditTagSheet';

export function PersonalTagList({ tags }: { tags: readonly CountedPersonalTag[] }) {
  const [editor, setEditor] = useState<{ tag: CountedPersonalTag; isOpen: boolean } | null>(null);

  const renderTag = ({ item: tag }: { item: CountedPersonalTag }) => (
    <View style={[layout.column, styles.row]}>
      <RowCard>
        <ListRow
          label={tag.name}
          description={formatStoryCount(tag.storyCount)}
          icon={Tag}
          accessory={<Icon icon={Pencil} size={16} tone="textMuted" />}
          onPress={() => setEditor({ tag, isOpen: true })}
        />
      </RowCard>
    </View>
  );

  return (
    <>
      {tags.length === 0 ? (
        <ScrollContent>
          <EmptyState
            icon={Tag}
            title="No personal tags yet"
            message="Open a story and add one under Your record, or select several stories in the Library."
          />
        </ScrollContent>
      ) : (
        <AppList
          data={tags}
          keyExtractor={(tag) => tag.id}
          renderItem={renderTag}
          ListHeaderComponent={
            <AppText tone="textMuted" style={[layout.column, styles.introduction]}>
              Choose a tag to rename, merge or delete it.
            </AppText>
          }
        />
      )}
      {editor && (
        <EditTagSheet
          {...editor}
          allTags={tags}
          onClose={() => setEditor({ ...editor, isOpen: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingBottom: SPACING.lg },
  row: { paddingBottom: SPACING.sm },
});
