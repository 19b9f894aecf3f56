import { SPACING } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { layout } from '../../../theme/layout';
import { FloatingPanel } from './FloatingPanel';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface ReaderNoticeProps {
  icon: LucideIcon;
  title: string;
  description: string;
  primaryAction: NoticeAction;
  dismissAction: NoticeAction;
}

/** An offer over the page. It takes no focus and moves no text. */
export function ReaderNotice({
  icon,
  title,
  description,
  primaryAction,
  dismissAction,
}: ReaderNoticeProps) {
  useAnnouncement(title);
  return (
    <FloatingPanel role="status" style={layout.shrink}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.notice}>
        <View style={[layout.row, styles.message]}>
          <Icon icon={icon} tone="accent" />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" tone="textMuted" numberOfLines={3}>
              {description}
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          <Button {...dismissAction} variant="secondary" style={styles.action} />
          <Button {...primaryAction} style={styles.action} />
        </View>
      </ScrollView>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: 6 },
  message: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
