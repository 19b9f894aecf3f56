import { TriangleAlert } from 'lucide-react-native';
import { View } from 'react-native';

import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { InlineIcon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

export function InlineError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <View role="alert" accessible style={layout.row}>
      <InlineIcon icon={TriangleAlert} size={15} tone="error" />
      <AppText variant="small" tone="error" style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}
