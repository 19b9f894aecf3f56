import type { Story } from '@tuckleaf/domain';
import { buildWorkUrl } from '@tuckleaf/domain/archive';
import { getButtonClassName, StoryCover } from '@tuckleaf/web-ui';
import { ExternalLink } from 'lucide-react';
import { Fragment } from 'react';
import { Link } from 'react-router';

import { PageHeading } from '../../components/PageHeading';
import { formatValueUrl } from '../library/library-url';
import styles from './Story.module.css';

export function StoryHeader({ story }: { story: Story }) {
  return (
    <div className={styles.header}>
      <StoryCover story={story} />
      <div className={styles.names}>
        <PageHeading title={story.title} />
        <p className="text-muted">
          {story.authors.map((author, index) => (
            <Fragment key={author}>
              {index === 0 ? 'by ' : ', '}
              <Link to={formatValueUrl({ facet: 'author', value: author })}>{author}</Link>
            </Fragment>
          ))}
        </p>
      </div>
      {story.sourceWorkId !== null && (
        <a
          href={buildWorkUrl(story.sourceWorkId)}
          target="_blank"
          rel="noreferrer"
          className={getButtonClassName()}
        >
          <ExternalLink aria-hidden size="1.2em" />
          Read on the archive
        </a>
      )}
    </div>
  );
}
