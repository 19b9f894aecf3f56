import { isArchiveHost } from '@tuckleaf/domain/archive';
import { describe, expect, test } from 'vitest';

import { MANIFESTS } from '../../scripts/manifest';

describe.each(Object.entries(MANIFESTS))('the %s manifest', (_browserName, manifest) => {
  test("has access only to the archive's hosts", () => {
    const hosts = manifest.content_scripts.flatMap(({ matches }) =>
      matches.map((pattern) => pattern.split('/')[2]),
    );
    expect(hosts.filter((host) => !isArchiveHost(host))).toEqual([]);
    expect(manifest).not.toHaveProperty('host_permissions');
    expect(manifest.permissions).toEqual(['alarms']);
  });

  test('keeps the extension out of private windows', () => {
    expect(manifest.incognito).toBe('not_allowed');
  });

  test("fits the stores' limit of 132 characters for the description", () => {
    expect(manifest.description.length).toBeLessThanOrEqual(132);
  });
});
