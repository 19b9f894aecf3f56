import { showToast } from '@tuckleaf/state/toast-store';

import { usePlatform } from '../../state/usePlatform';

export function useCopyText(): (text: string) => void {
  const { systemActions } = usePlatform();
  return (text) => {
    systemActions.copyText(text);
    showToast({ message: 'Copied' });
  };
}
