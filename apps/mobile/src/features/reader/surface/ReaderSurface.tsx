import { useState } from 'react';

import { StoryDocument } from './StoryDocument';
import type { ReaderSurfaceProps } from './types';

/** Displays a story's text. It fills its parent; bars and sheets go on top of it. */
export function ReaderSurface(props: ReaderSurfaceProps) {
  const [opened, setOpened] = useState({ content: props.content, key: 0 });
  if (opened.content !== props.content) setOpened({ content: props.content, key: opened.key + 1 });

  return <StoryDocument key={opened.key} {...props} />;
}
