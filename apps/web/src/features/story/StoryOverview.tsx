import type { Story } from '@tuckleaf/domain';
import {
  describePublication,
  getValueKey,
  listStoryFigures,
  listTagSections,
  type TagSection,
} from '@tuckleaf/domain/filters';
import { formatNumber, formatSeriesEntry } from '@tuckleaf/domain/format';
import { Button } from '@tuckleaf/web-ui';
import { clsx } from 'clsx';
import { ChevronRight, Layers } from 'lucide-react';
import { useState } from 'react';
import { Link } from 'react-router';

import chipStyles from '../../components/Chip.module.css';
import { Figures } from '../../components/Figures';
import { Section } from '../../components/Section';
import { formatValueUrl } from '../library/library-url';
import styles from './Story.module.css';

const COLLAPSED_TAG_COUNT = 20;

function TagLinks({ title, tags }: TagSection) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Section title={title} level={3}>
      <div className="cluster">
        {(isExpanded ? tags : tags.slice(0, COLLAPSED_TAG_COUNT)).map((tag) => (
          <Link key={getValueKey(tag)} to={formatValueUrl(tag)} className={chipStyles.chip}>
            {tag.value}
          </Link>
        ))}
        {tags.length > COLLAPSED_TAG_COUNT && (
          <Button
            variant="plain"
            size="compact"
            aria-expanded={isExpanded}
            onClick={() => setIsExpanded(!isExpanded)}
          >
            {isExpanded ? 'Show fewer' : `Show all ${formatNumber(tags.length)}`}
          </Button>
        )}
      </div>
    </Section>
  );
}

export function StoryOverview({ story }: { story: Story }) {
  const publication = describePublication(story);
  return (
    <>
      <div className="stack">
        <Figures figures={listStoryFigures(story)} />
        {publication && <p className="text-small text-muted">{publication}</p>}
      </div>
      {story.summary && (
        <div className={clsx('stack', styles.summary)}>
          {story.summary.split(/\n+/).map((paragraph, index) => (
            <p key={index} dir="auto">
              {paragraph}
            </p>
          ))}
        </div>
      )}
      {listTagSections(story).map((section) => (
        <TagLinks key={section.title} {...section} />
      ))}
      {story.series.map((entry) => (
        <Link
          key={entry.name}
          to={formatValueUrl({ facet: 'series', value: entry.name })}
          className={clsx('card', styles.series)}
        >
          <Layers aria-hidden size={20} />
          {formatSeriesEntry(entry)}
          <ChevronRight aria-hidden size={20} />
        </Link>
      ))}
    </>
  );
}
