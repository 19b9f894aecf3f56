import { RowCard } from '../../components/Card';
import { Section } from '../../components/Section';
import { BackupRow } from './BackupRow';
import { ExportRow } from './ExportRow';
import { RestoreRow } from './RestoreRow';

export function BackupSection() {
  return (
    <Section title="Your data">
      <RowCard>
        <BackupRow />
        <ExportRow />
        <RestoreRow />
      </RowCard>
    </Section>
  );
}
