import { formatCount } from '@tuckleaf/domain/format';
import { NOTE_DRAFTS_PREFERENCE } from '@tuckleaf/state/annotations/useNoteDrafts';
import { usePreference } from '@tuckleaf/state/usePreference';
import { Notice } from '@tuckleaf/web-ui';
import { Pencil } from 'lucide-react';
import { generatePath, Link } from 'react-router';

import { PATHS } from '../../paths';

export function UnsavedNotesNotice() {
  const [draftsByKey] = usePreference(NOTE_DRAFTS_PREFERENCE);
  const drafts = Object.values(draftsByKey);
  if (!drafts[0]) return null;

  return (
    <Notice icon={Pencil} title={formatCount(drafts.length, 'unsaved note')}>
      A note syncs once you save it.{' '}
      <Link to={generatePath(PATHS.story, { storyId: drafts[0].storyId })}>Continue writing</Link>
    </Notice>
  );
}
