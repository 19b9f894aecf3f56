import { useFocusEffect } from '@react-navigation/native';
import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';
import { useCallback } from 'react';
import { z } from 'zod';

import { usePlatform } from '../../../state/usePlatform';

export const KEEP_AWAKE_PREFERENCE = definePreference('readerKeepAwake', z.boolean(), false);

export function useKeepAwake(): void {
  const { systemActions } = usePlatform();
  const [isEnabled] = usePreference(KEEP_AWAKE_PREFERENCE);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      systemActions.setKeepAwake(true);
      return () => systemActions.setKeepAwake(false);
    }, [isEnabled, systemActions]),
  );
}
