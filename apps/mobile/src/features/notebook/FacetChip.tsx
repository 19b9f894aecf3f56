import type { NotebookFacet, NotebookFilter, NotebookQuery } from '@tuckleaf/domain/notebook';
import { ChevronDown, X } from 'lucide-react-native';
import { useState } from 'react';

import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { ColorOptions, SearchableOptions } from './FacetOptions';

const FACET_LABELS: Record<NotebookFacet, string> = {
  story: 'Story',
  fandom: 'Fandom',
  color: 'Colour',
};

interface FacetChipProps {
  facet: NotebookFacet;
  query: NotebookQuery;
  onChangeFilter: (filter: NotebookFilter) => void;
}

/** Opens the values of `facet`, or removes the selected one. */
export function FacetChip({ facet, query, onChangeFilter }: FacetChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { [facet]: selection, ...otherSelections } = query.filter;
  const Options = facet === 'color' ? ColorOptions : SearchableOptions;

  return (
    <>
      {selection ? (
        <Chip
          label={selection.label}
          labelContext="remove filter"
          state="selected"
          trailingIcon={X}
          onPress={() => onChangeFilter(otherSelections)}
        />
      ) : (
        <Chip
          label={FACET_LABELS[facet]}
          labelContext="filter"
          trailingIcon={ChevronDown}
          onPress={() => setIsOpen(true)}
        />
      )}
      <Sheet
        isOpen={isOpen}
        title={FACET_LABELS[facet]}
        size={facet === 'color' ? 'content' : 'full'}
        onClose={() => setIsOpen(false)}
      >
        <Options
          facet={facet}
          query={query}
          onSelect={({ value, label }) => {
            onChangeFilter({ ...otherSelections, [facet]: { value, label } });
            setIsOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}
