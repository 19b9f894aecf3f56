import { Plus } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { useFilePicker } from './useFilePicker';

export function ImportFilesButton() {
  return <Button label="Import files" icon={Plus} onPress={useFilePicker().mutate} />;
}
