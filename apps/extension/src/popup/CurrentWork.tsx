import { useQuery } from '@tanstack/react-query';
import { formatChapterCounts, formatCompactNumber, formatPercent } from '@tuckleaf/domain/format';
import { Notice, ProgressBar, StoryCover } from '@tuckleaf/web-ui';
import { Pause } from 'lucide-react';

import type { WorkPageDescription } from '../messages/replies';
import { createWorkStateQuery } from './queries';
import { TrackedWork } from './TrackedWork';
import { UntrackedWork } from './UntrackedWork';

interface CurrentWorkProps {
  page: WorkPageDescription;
  isPaused: boolean;
}

export function CurrentWork({ page, isPaused }: CurrentWorkProps) {
  const { metadata } = page;
  const { title, authors, words, fandoms = [] } = metadata;
  const { data: state } = useQuery(createWorkStateQuery(metadata.sourceWorkId));
  const position = state?.story?.position;

  return (
    <>
      <div className="row">
        <StoryCover story={{ title, fandoms }} width={64} />
        <div className="grow work-summary">
          <h1 dir="auto" className="text-heading">
            {title}
          </h1>
          {authors && <p className="text-small text-muted truncate">by {authors.join(', ')}</p>}
          <p className="text-caption">
            {formatChapterCounts(metadata)} chapters
            {words !== undefined && ` · ${formatCompactNumber(words)} words`}
          </p>
          {position && (
            <div className="row">
              <ProgressBar label="Reading progress" percent={position.overallPercent} />
              <span className="text-caption">{formatPercent(position.overallPercent)}</span>
            </div>
          )}
        </div>
      </div>
      {isPaused && <Notice icon={Pause} title="Your reading isn’t being recorded" />}
      {state?.story && (
        <TrackedWork page={page} state={state} story={state.story} isPaused={isPaused} />
      )}
      {state?.story === null && (
        <UntrackedWork
          metadata={metadata}
          isStopped={state.stopReason !== null}
          isPaused={isPaused}
        />
      )}
    </>
  );
}
