import { RADIUS, SPACING, type Palette } from '@tuckleaf/theme';
import { ChevronRight, X, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { ProgressBar } from './ProgressBar';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  tone: keyof Palette;
  title: string;
  description?: string;
  percent?: number;
  onPress: () => void;
  /** Replaces the chevron with a button that removes the banner. */
  dismissAction?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  tone,
  title,
  description,
  percent,
  onPress,
  dismissAction,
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
        {!dismissAction && <Icon icon={ChevronRight} size={18} />}
      </Touchable>
      {dismissAction && <IconButton {...dismissAction} icon={X} tone="textMuted" />}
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
