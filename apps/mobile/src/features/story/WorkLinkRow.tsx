import { buildWorkUrl } from '@tuckleaf/domain/archive';
import { showToast } from '@tuckleaf/state/toast-store';
import { ArrowUpRight } from 'lucide-react-native';

import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { usePlatform } from '../../state/usePlatform';

interface WorkLinkRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'tone'> {
  workId: string;
}

/** Opens a work's page on the archive in the browser. */
export function WorkLinkRow({ workId, ...props }: WorkLinkRowProps) {
  const { systemActions } = usePlatform();

  function openWork() {
    systemActions
      .openUrl(buildWorkUrl(workId))
      .catch(() => showToast({ message: "Couldn't open a browser on this device." }));
  }

  return (
    <ListRow
      {...props}
      role="link"
      accessory={<Icon icon={ArrowUpRight} size={18} tone="textMuted" />}
      onPress={openWork}
    />
  );
}
