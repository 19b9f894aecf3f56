import { Screen, ScrollContent } from '../components/Screen';
import { TabHeader } from '../components/ScreenHeader';
import { StatsContent } from '../features/stats/StatsContent';

export function StatsScreen() {
  return (
    <Screen>
      <ScrollContent>
        <TabHeader title="Stats" />
        <StatsContent />
      </ScrollContent>
    </Screen>
  );
}
