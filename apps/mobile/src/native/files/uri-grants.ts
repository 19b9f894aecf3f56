import { releaseLongTermAccess } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { getDocumentAccess } from '../specs/NativeDocumentAccess';

const ANDROID_11_API_LEVEL = 30;
const TREE_URI = /^content:\/\/[^/]+\/tree\//;

/** Past this number of persisted grants, Android drops an app's oldest. */
function getGrantLimit(): number {
  return Number(Platform.Version) >= ANDROID_11_API_LEVEL ? 512 : 128;
}

/**
 * Keeps `fileUris` readable after a restart, at the expense of the files that were picked longest
 * ago and never of a directory. Of too many, it keeps the last, which wait longest in the import
 * queue. The others are readable until the activity ends.
 */
export async function updatePersistedGrants(fileUris: string[]): Promise<void> {
  const grantedUris = await getDocumentAccess().listPersistedUris();
  const directoryCount = grantedUris.filter((uri) => TREE_URI.test(uri)).length;
  // One grant stays free, because the picker library persists a directory's before it returns.
  const fileLimit = getGrantLimit() - directoryCount - 1;

  const earlierUris = grantedUris.filter((uri) => !TREE_URI.test(uri) && !fileUris.includes(uri));
  const excessCount = Math.max(0, earlierUris.length + fileUris.length - fileLimit);
  const excessUris = new Set([...earlierUris, ...fileUris].slice(0, excessCount));

  await releaseLongTermAccess(grantedUris.filter((uri) => excessUris.has(uri)));
  await getDocumentAccess().persistReadGrants(fileUris.filter((uri) => !excessUris.has(uri)));
}
