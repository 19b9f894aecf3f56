import { formatStoryCount } from '@tuckleaf/domain/format';
import { CloudOff, RefreshCw } from 'lucide-react-native';

import { ActionSheet } from '../../../components/ActionSheet';
import { useInclusion } from './useInclusion';

interface InclusionSheetProps {
  isOpen: boolean;
  storyIds: readonly string[];
  onClose: () => void;
  onEdited: () => void;
}

export function InclusionSheet({ storyIds, onEdited, ...sheetProps }: InclusionSheetProps) {
  const editInclusion = useInclusion();

  function applyChoice(isIncluded: boolean) {
    const message = `${formatStoryCount(storyIds.length)} ${isIncluded ? 'included in' : 'removed from'} sync`;
    editInclusion({ storyIds, isIncluded, message }, { onSuccess: onEdited });
  }

  const actions = [
    { label: 'Include in sync', icon: RefreshCw, onPress: () => applyChoice(true) },
    {
      label: 'Remove from sync',
      description: 'They leave your account and stay on this device',
      icon: CloudOff,
      onPress: () => applyChoice(false),
    },
  ];
  return <ActionSheet {...sheetProps} title="Sync" actions={actions} />;
}
