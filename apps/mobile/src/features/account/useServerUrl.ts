import { createServerUrlSchema } from '@tuckleaf/domain/account';
import { useMemo } from 'react';
import { z } from 'zod';

import { definePreference } from '../../state/preference-store';
import { usePlatform } from '../../state/usePlatform';
import { usePreference } from '../../state/usePreference';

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
