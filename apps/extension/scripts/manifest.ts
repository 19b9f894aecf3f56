import { ARCHIVE_HOSTS } from '@tuckleaf/domain/archive';

import packageJson from '../package.json' with { type: 'json' };

const PAGE_HOSTS = [
  ...ARCHIVE_HOSTS.flatMap((host) => [host, `www.${host}`]),
  'insecure.archiveofourown.org',
  'secure.archiveofourown.org',
];

export const ICONS = Object.fromEntries(
  [16, 32, 48, 128].map((size) => [size, `icon-${size}.png`]),
);

/** The server needs no host permission, because its CORS policy allows extension origins. */
const COMMON_MANIFEST = {
  manifest_version: 3,
  name: 'Tuckleaf',
  version: packageJson.version,
  description:
    'Keeps your place in the fanfiction you read online, in your Tuckleaf library. Unofficial, and not affiliated with the archive.',
  icons: ICONS,
  action: { default_popup: 'popup.html', default_icon: ICONS },
  content_scripts: [{ matches: PAGE_HOSTS.map((host) => `*://${host}/*`), js: ['content.js'] }],
  permissions: ['alarms'],
  incognito: 'not_allowed',
  content_security_policy: {
    extension_pages: "default-src 'self'; connect-src https: http:; base-uri 'none'",
  },
};

export const MANIFESTS = {
  chrome: {
    ...COMMON_MANIFEST,
    background: { service_worker: 'background.js' },
    minimum_chrome_version: '122',
  },
  firefox: {
    ...COMMON_MANIFEST,
    background: { scripts: ['background.js'] },
    browser_specific_settings: {
      gecko: {
        id: '{b7c1f0a4-52de-4e8b-9a63-1d4f7c20e9b5}',
        strict_min_version: '142.0',
        data_collection_permissions: {
          required: [
            'authenticationInfo',
            'browsingActivity',
            'personallyIdentifyingInfo',
            'websiteActivity',
            'websiteContent',
          ],
        },
      },
    },
  },
};
