import { useNavigation } from '@react-navigation/native';
import type { Story } from '@tuckleaf/domain';
import { buildWorkUrl } from '@tuckleaf/domain/archive';
import { showToast } from '@tuckleaf/state/toast-store';
import { Ellipsis, Share2, Trash2 } from 'lucide-react-native';
import { useMemo, useState } from 'react';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { usePlatform } from '../../state/usePlatform';
import { DeleteStoriesSheet } from '../versions/DeleteStoriesSheet';

interface StoryMenuProps {
  storyId: string;
  /** Absent while it loads and once it is deleted, when the sheets must stay mounted. */
  story: Story | null | undefined;
}

export function StoryMenu({ storyId, story }: StoryMenuProps) {
  const navigation = useNavigation();
  const { systemActions } = usePlatform();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const storyIds = useMemo(() => [storyId], [storyId]);
  const closeSheet = () => setOpenSheet(null);

  const actions: SheetAction[] = [];
  const workId = story?.sourceWorkId;
  if (workId) {
    const shareLink = () =>
      void systemActions
        .shareText(buildWorkUrl(workId))
        .catch(() => showToast({ message: "Couldn't share the link. Try again." }));
    actions.push({ label: 'Share link', icon: Share2, onPress: shareLink });
  }
  actions.push({
    label: 'Delete story',
    icon: Trash2,
    isDestructive: true,
    onPress: () => setOpenSheet('delete'),
  });

  return (
    <>
      {story && (
        <IconButton label="More actions" icon={Ellipsis} onPress={() => setOpenSheet('menu')} />
      )}
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title="This story"
        actions={actions}
        onClose={closeSheet}
      />
      <DeleteStoriesSheet
        storyIds={openSheet === 'delete' ? storyIds : null}
        onClose={closeSheet}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );
}
