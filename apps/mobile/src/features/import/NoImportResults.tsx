import { Download, Plus } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';
import { useFilePicker } from './useFilePicker';

export function NoImportResults({ isFiltered }: { isFiltered: boolean }) {
  const filePicker = useFilePicker();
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
          <Button label="Import files" icon={Plus} onPress={filePicker.mutate} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
