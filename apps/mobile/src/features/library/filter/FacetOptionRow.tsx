import type { FacetOption } from '@tuckleaf/domain/filters';
import { formatNumber } from '@tuckleaf/domain/format';
import { Square, SquareCheck, SquareMinus } from 'lucide-react-native';
import { View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { layout } from '../../../theme/layout';

const APPEARANCES = {
  none: { icon: Square },
  include: { icon: SquareCheck, tone: 'accent' },
  exclude: { icon: SquareMinus, tone: 'error', value: 'excluded' },
} as const;

interface FacetOptionRowProps {
  option: FacetOption;
  onToggle: (option: FacetOption) => void;
}

export function FacetOptionRow({ option, onToggle }: FacetOptionRowProps) {
  return (
    <View style={layout.column}>
      <ListRow
        label={option.label}
        value={option.storyCount === null ? undefined : formatNumber(option.storyCount)}
        role="checkbox"
        aria-checked={option.mode !== null}
        accessory={null}
        onPress={() => onToggle(option)}
        {...APPEARANCES[option.mode ?? 'none']}
      />
    </View>
  );
}
