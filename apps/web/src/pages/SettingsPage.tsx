import { PageHeading } from '../components/PageHeading';
import { Section } from '../components/Section';
import { DeleteAccountButton } from '../features/account/DeleteAccountButton';
import { RefusedChangesNotice } from '../features/account/RefusedChangesNotice';
import { SignOutButton } from '../features/account/SignOutButton';
import { SyncSummary } from '../features/account/SyncSummary';
import { useSyncState } from '../features/account/useAccount';
import { UnsavedNotesNotice } from '../features/annotations/UnsavedNotesNotice';
import { AppearancePicker } from '../features/settings/AppearancePicker';
import { ExportButton } from '../features/settings/ExportButton';
import { SettingsRow } from '../features/settings/SettingsRow';
import styles from './ColumnPage.module.css';

export function SettingsPage() {
  const { account } = useSyncState();
  return (
    <div className={styles.page}>
      <PageHeading title="Settings" />
      <RefusedChangesNotice />
      <UnsavedNotesNotice />
      <SyncSummary />
      <Section title="Appearance">
        <AppearancePicker />
      </Section>
      <Section title="Account">
        <div className="card">
          <SettingsRow
            title="Export your records"
            description="One JSON file with your synced stories, tags, notes, highlights and progress. The app can restore from it."
          >
            <ExportButton />
          </SettingsRow>
          <SettingsRow
            title={account.email}
            description="Signing out removes your library from this browser."
          >
            <SignOutButton variant="secondary" size="compact" />
          </SettingsRow>
          <SettingsRow
            title="Delete your account"
            description="Removes everything from the server. Your phone keeps its library."
          >
            <DeleteAccountButton />
          </SettingsRow>
        </div>
      </Section>
      <p className="text-small text-muted">
        Tuckleaf is unofficial. It is not affiliated with or endorsed by the Archive of Our Own or
        the Organization for Transformative Works.{' '}
        <a href="/licences.txt" target="_blank" rel="noreferrer">
          Licences
        </a>
      </p>
    </div>
  );
}
