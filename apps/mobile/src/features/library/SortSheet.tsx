import {
  applySort,
  findIncludedSeries,
  getDefaultSort,
  getStoryOrder,
  SORT_DIRECTION_OPTIONS,
  SORT_FIELD_LABELS,
  SORT_FIELDS,
  type StoryOrder,
} from '@tuckleaf/domain/filters';
import { Check } from 'lucide-react-native';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useLibraryView } from './useLibraryView';

export function SortSheet(props: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const [view, setView] = useLibraryView();
  const order = getStoryOrder(view);
  const fields: readonly StoryOrder['field'][] =
    findIncludedSeries(view.filter) === null ? SORT_FIELDS : ['seriesPart', ...SORT_FIELDS];

  function selectField(field: StoryOrder['field']) {
    if (field === order.field) return;
    if (field === 'seriesPart') setView({ ...view, prefersPartOrder: true });
    else setView(applySort(view, getDefaultSort(field)));
  }

  return (
    <Sheet {...props} title="Sort">
      <View role="radiogroup" aria-label="Sort by">
        {fields.map((field) => (
          <ListRow
            key={field}
            label={SORT_FIELD_LABELS[field]}
            role="radio"
            aria-checked={field === order.field}
            accessory={field === order.field && <Icon icon={Check} tone="accent" />}
            onPress={() => selectField(field)}
          />
        ))}
      </View>
      {order.field !== 'seriesPart' && (
        <SegmentedControl
          label="Direction"
          options={SORT_DIRECTION_OPTIONS[order.field]}
          value={order.direction}
          onChange={(direction) => setView(applySort(view, { ...order, direction }))}
        />
      )}
      <Button label="Done" onPress={props.onClose} />
    </Sheet>
  );
}
