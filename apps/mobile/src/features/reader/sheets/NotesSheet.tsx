import { getSection } from '@tuckleaf/domain/reading';

import { Sheet } from '../../../components/Sheet';
import { AnnotationList } from '../../annotations/AnnotationList';
import { useReader, useReaderState } from '../state/useReader';
import { useReaderSheet } from './useReaderSheet';

export function NotesSheet() {
  const { content, previewPassage, closeSheet } = useReader();
  const sectionIndex = useReaderState((state) => state.position.sectionIndex);
  return (
    <Sheet {...useReaderSheet('notes')} title="Notes" size="full">
      <AnnotationList
        version={content}
        chapterIndex={getSection(content.sections, sectionIndex).chapterIndex}
        onOpenPassage={(range) => {
          previewPassage(range);
          closeSheet();
        }}
      />
    </Sheet>
  );
}
