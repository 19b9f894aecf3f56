import { createServerUrlSchema } from '@tuckleaf/domain/account';
import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';
import { useMemo } from 'react';
import { z } from 'zod';

import { usePlatform } from '../../state/usePlatform';

const CUSTOM_SERVER_URL = definePreference('serverUrl', z.string().nullable(), null);

/** The user's own server, else the build's. An address that this build forbids counts as none. */
export function useServerUrl() {
  const { server } = usePlatform();
  const [customUrl, setCustomUrl] = usePreference(CUSTOM_SERVER_URL);
  const schema = useMemo(() => createServerUrlSchema(server), [server]);

  return {
    serverUrl: schema.safeParse(customUrl ?? server.defaultUrl).data ?? null,
    canReset: customUrl !== null && server.defaultUrl !== null,
    schema,
    setCustomUrl,
  };
}
