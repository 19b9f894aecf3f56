import { View } from 'react-native';

import { AppText } from '../../components/AppText';

export function HeadlineFigure({ caption, value }: { caption: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="caption" tone="textMuted">
        {caption}
      </AppText>
      <AppText variant="display" maxFontSizeMultiplier={1.5}>
        {value}
      </AppText>
    </View>
  );
}
