import { Download } from 'lucide-react-native';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { ImportFilesButton } from './ImportFilesButton';

export function NoImportResults({ isFiltered }: { isFiltered: boolean }) {
  return (
    <ScrollContent>
      {isFiltered ? (
        <EmptyState
          icon={Download}
          title="None left"
          message="Choose All to see the other files."
        />
      ) : (
        <EmptyState
          icon={Download}
          title="No recent imports"
          message="Each file you import is listed here, with what happened to it."
        >
          <ImportFilesButton />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
