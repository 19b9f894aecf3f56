import type { StoryMetadata } from '@tuckleaf/domain';
import { describePublication, listStoryFigures } from '@tuckleaf/domain/filters';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useTheme } from '../../theme/useTheme';

export function StoryFacts({ story }: { story: StoryMetadata }) {
  const { palette } = useTheme();
  const publication = describePublication(story);
  return (
    <Card>
      <View style={styles.figures}>
        {listStoryFigures(story).map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <AppText variant="figure">{value}</AppText>
            <AppText variant="small" tone="textMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      {publication !== '' && (
        <View style={[styles.publication, { borderColor: palette.border }]}>
          <AppText variant="small" tone="textMuted">
            {publication}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, maxWidth: '100%' },
  publication: { marginTop: 10, paddingTop: 10, borderTopWidth: 1 },
});
