import { Screen, ScrollContent } from '../components/Screen';
import { TabHeader } from '../components/ScreenHeader';
import { AccountSection } from '../features/account/AccountSection';
import { BackupSection } from '../features/backup/BackupSection';
import { WatchedDirectorySection } from '../features/import/WatchedDirectorySection';
import { AboutSection } from '../features/settings/AboutSection';
import { AppearanceSection } from '../features/settings/AppearanceSection';
import { OrganiseSection } from '../features/settings/OrganiseSection';

export function SettingsScreen() {
  return (
    <Screen>
      <ScrollContent>
        <TabHeader title="Settings" />
        <AccountSection />
        <WatchedDirectorySection />
        <BackupSection />
        <OrganiseSection />
        <AppearanceSection />
        <AboutSection />
      </ScrollContent>
    </Screen>
  );
}
