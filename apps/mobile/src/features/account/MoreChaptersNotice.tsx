import type { StoryMetadata } from '@tuckleaf/domain';
import { formatCount, formatNumber } from '@tuckleaf/domain/format';
import { Sparkles } from 'lucide-react-native';

import { RowCard } from '../../components/Card';
import { WorkLinkRow } from '../story/WorkLinkRow';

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
  const missingCount = chaptersPublished - fileChapterCount;
  if (fileChapterCount === 0 || missingCount <= 0 || sourceWorkId === null) return null;

  return (
    <RowCard>
      <WorkLinkRow
        workId={sourceWorkId}
        label={formatCount(missingCount, 'more chapter is out', 'more chapters are out')}
        description={`Your file has ${formatNumber(fileChapterCount)} of ${formatNumber(chaptersPublished)}. Open the work to download it again.`}
        icon={Sparkles}
        tone="accent"
      />
    </RowCard>
  );
}
