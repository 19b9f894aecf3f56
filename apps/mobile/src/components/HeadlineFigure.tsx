import { View } from 'react-native';

import { AppText, MAX_TITLE_SCALE } from './AppText';

export function HeadlineFigure({ caption, value }: { caption: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="caption" tone="textMuted">
        {caption}
      </AppText>
      <AppText variant="display" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
        {value}
      </AppText>
    </View>
  );
}
