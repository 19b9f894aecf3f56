import type { EpubVersion } from '@tuckleaf/core/versions';
import { formatDate } from '@tuckleaf/domain/format';
import { ChevronDown } from 'lucide-react-native';
import { useState } from 'react';

import { ActionSheet } from '../../components/ActionSheet';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatVersionDetails, formatVersionSize } from '../versions/version-labels';

interface VersionPickerProps {
  side: 'From' | 'To';
  versions: readonly EpubVersion[];
  selectedId: string;
  onSelect: (versionId: string) => void;
}

function formatOption({ importedAt, isCurrent }: EpubVersion): string {
  return `${formatDate(importedAt)}${isCurrent ? ' (current)' : ''}`;
}

export function VersionPicker({ side, versions, selectedId, onSelect }: VersionPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedVersion = versions.find((version) => version.id === selectedId);
  if (!selectedVersion) return null;

  return (
    <>
      <ListRow
        label={`${side} ${formatOption(selectedVersion)}`}
        description={formatVersionSize(selectedVersion)}
        accessory={<Icon icon={ChevronDown} size={18} tone="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        title={`Compare ${side.toLowerCase()}`}
        actions={versions.map((version) => ({
          label: formatOption(version),
          description: formatVersionDetails(version),
          isSelected: version.id === selectedId,
          onPress: () => onSelect(version.id),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
