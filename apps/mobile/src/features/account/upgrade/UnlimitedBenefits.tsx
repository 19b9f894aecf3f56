import { FREE_LIMIT_MESSAGE } from '@tuckleaf/domain/account';
import { BookOpen, ChartColumn, RefreshCw } from 'lucide-react-native';

import { FactCard } from '../FactCard';

const BENEFITS = [
  {
    icon: RefreshCw,
    title: 'Sync every story',
    description: `${FREE_LIMIT_MESSAGE}. Unlimited has no cap.`,
  },
  {
    icon: ChartColumn,
    title: 'Private reading stats',
    description: 'Minutes per day and week, words read, stories finished and top fandoms.',
  },
  {
    icon: BookOpen,
    title: 'Reading stays free',
    description: 'You never need a subscription to read, import or organise.',
  },
];

export function UnlimitedBenefits() {
  return <FactCard facts={BENEFITS} />;
}
