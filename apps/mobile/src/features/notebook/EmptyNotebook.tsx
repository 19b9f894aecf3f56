import { useNavigation } from '@react-navigation/native';
import { Highlighter } from 'lucide-react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/Screen';

export function EmptyNotebook() {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        icon={Highlighter}
        title="No highlights or notes yet"
        message="Select text as you read to highlight it or add a note. Everything you mark is collected here."
      >
        <Button
          label="Go to Library"
          variant="secondary"
          onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
        />
      </EmptyState>
    </ScrollContent>
  );
}
