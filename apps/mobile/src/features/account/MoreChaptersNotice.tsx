import type { StoryMetadata } from '@tuckleaf/domain';
import { buildWorkUrl } from '@tuckleaf/domain/archive';
import { formatCount, formatNumber } from '@tuckleaf/domain/format';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { ArrowUpRight, Sparkles } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { usePlatform } from '../../state/usePlatform';

interface MoreChaptersNoticeProps {
  story: StoryMetadata;
  /** The chapters in this device's file; 0 without one. */
  fileChapterCount: number;
}

/** Another device or the extension has seen more chapters than the file holds. */
export function MoreChaptersNotice({
  story: { chaptersPublished, sourceWorkId },
  fileChapterCount,
}: MoreChaptersNoticeProps) {
  const { systemActions } = usePlatform();
  const { mutate: openUrl } = useLocalMutation((_, url: string) => systemActions.openUrl(url), {
    meta: { errorMessage: "Couldn't open a browser on this device." },
  });
  const missingCount = chaptersPublished - fileChapterCount;
  if (fileChapterCount === 0 || missingCount <= 0 || sourceWorkId === null) return null;

  return (
    <RowCard>
      <ListRow
        label={formatCount(missingCount, 'more chapter is out', 'more chapters are out')}
        description={`Your file has ${formatNumber(fileChapterCount)} of ${formatNumber(chaptersPublished)}. Open the work to download it again.`}
        role="link"
        icon={Sparkles}
        tone="accent"
        accessory={<Icon icon={ArrowUpRight} size={18} tone="textMuted" />}
        onPress={() => openUrl(buildWorkUrl(sourceWorkId))}
      />
    </RowCard>
  );
}
