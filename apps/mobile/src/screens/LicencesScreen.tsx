import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { LicenceList } from '../features/settings/LicenceList';

export function LicencesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <LicenceList />
    </Screen>
  );
}
