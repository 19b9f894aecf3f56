import { showToast } from '@tuckleaf/state/toast-store';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { usePlatform } from '../../../state/usePlatform';
import { useReaderSheet } from './useReaderSheet';

export function ExternalLinkSheet({ url }: { url: string }) {
  const { systemActions } = usePlatform();

  function openLink() {
    systemActions
      .openUrl(url)
      .catch(() => showToast({ message: 'No app on this phone can open that link.' }));
  }

  return (
    <ConfirmSheet
      {...useReaderSheet('externalLink')}
      title="Leave Tuckleaf?"
      message="This link leads outside the story. Your place is kept."
      confirmLabel="Open link"
      onConfirm={openLink}
    >
      <Card>
        <AppText variant="mono" selectable numberOfLines={6}>
          {url}
        </AppText>
      </Card>
    </ConfirmSheet>
  );
}
