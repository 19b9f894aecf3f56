import { useNavigation } from '@react-navigation/native';
import type { EpubVersion } from '@tuckleaf/core/versions';
import { SPACING } from '@tuckleaf/theme';
import { Check, Ellipsis } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../theme/layout';
import { FileMissingBadge } from '../library/cards/StoryBadges';
import { useIsRestoring } from './useRestoreVersion';
import {
  describeVersion,
  describeVersionChange,
  formatVersionDetails,
  formatVersionTitle,
} from './version-labels';

interface VersionCardProps {
  version: EpubVersion;
  /** The other side of What changed; `undefined` hides that button. */
  comparedVersionId: string | undefined;
  onRestore: () => void;
  onOpenMenu: () => void;
}

export function VersionCard({
  version,
  comparedVersionId,
  onRestore,
  onOpenMenu,
}: VersionCardProps) {
  const navigation = useNavigation();
  const isRestoring = useIsRestoring(version.id);
  const labelContext = `version ${describeVersion(version)}`;

  const openChanges = (fromVersionId: string) =>
    navigation.navigate('Changes', { fromVersionId, toVersionId: version.id });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={[layout.wrap, styles.title]}>
          <AppText role="heading" variant="heading" style={layout.shrink}>
            {formatVersionTitle(version)}
          </AppText>
          {version.isCurrent && <Badge label="Current" icon={Check} tone="success" />}
        </View>
        <IconButton label={`More actions, ${labelContext}`} icon={Ellipsis} onPress={onOpenMenu} />
      </View>
      <AppText variant="small" tone="textMuted">
        {formatVersionDetails(version)}
      </AppText>
      <AppText variant="small" tone={version.change?.isMostTextRemoved ? 'warning' : 'text'}>
        {describeVersionChange(version)}
      </AppText>
      {version.isFileMissing && <FileMissingBadge />}
      {(comparedVersionId !== undefined || !version.isCurrent) && (
        <View style={styles.buttons}>
          {comparedVersionId !== undefined && (
            <Button
              label="What changed"
              labelContext={labelContext}
              variant="secondary"
              style={styles.button}
              onPress={() => openChanges(comparedVersionId)}
            />
          )}
          {!version.isCurrent && (
            <Button
              label="Restore"
              labelContext={labelContext}
              variant="secondary"
              isBusy={isRestoring}
              style={styles.button}
              onPress={onRestore}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md },
  // The menu button's touch target extends into the card's padding.
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -10 },
  title: { flex: 1, justifyContent: 'space-between', paddingVertical: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
