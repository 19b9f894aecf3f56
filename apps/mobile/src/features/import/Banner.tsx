import { RADIUS, SPACING, type Palette } from '@tuckleaf/theme';
import { ChevronRight, X, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';

interface BannerProps {
  icon: LucideIcon;
  tone: keyof Palette;
  title: string;
  description?: string;
  percent?: number;
  onPress: () => void;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  tone,
  title,
  description,
  percent,
  onPress,
  onDismiss,
}: BannerProps) {
  return (
    <Card style={styles.card}>
      <Touchable
        label={description ? `${title}, ${description}` : title}
        onPress={() => onPress()}
        style={styles.body}
      >
        <Icon icon={icon} size={18} tone={tone} />
        <View style={[layout.fill, layout.wrap]}>
          <AppText variant="smallStrong" style={layout.shrink}>
            {title}
          </AppText>
          {description ? (
            <AppText variant="small" tone="textMuted" style={layout.shrink}>
              {description}
            </AppText>
          ) : null}
          {percent !== undefined && <ProgressBar percent={percent} style={styles.progress} />}
        </View>
        {!onDismiss && <Icon icon={ChevronRight} size={18} />}
      </Touchable>
      {onDismiss && (
        <IconButton label="Dismiss import summary" icon={X} tone="textMuted" onPress={onDismiss} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, borderRadius: RADIUS.button },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  progress: { flexGrow: 1, minWidth: 60, marginVertical: SPACING.xs },
});
