import {
  expireToast,
  runToastAction,
  useToastStore,
  type Toast,
} from '@tuckleaf/state/toast-store';
import { RADIUS, SPACING } from '@tuckleaf/theme';
import { X } from 'lucide-react-native';
import { useEffect, useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText, useSystemState } from '../state/useSystemState';
import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 8_000;
/** Reaching Undo with a screen reader takes longer. */
const SCREEN_READER_DURATION_MS = 30_000;
/** Clears the tab bar, a sheet's footer and the Reader's bottom bar. */
const BOTTOM_OFFSET = 84;

interface ToastHostProps {
  /** `top` keeps the toasts off the fields and rows of a sheet that is only as tall as they are. */
  edge?: 'top' | 'bottom';
}

/** Displays the toasts. A sheet covers the app's host, so each sheet mounts its own. */
export function ToastHost({ edge = 'bottom' }: ToastHostProps) {
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const toasts = useToastStore((state) => state.toasts);
  const isTopHost = useToastStore((state) => state.hostIds.at(-1) === hostId);

  useEffect(() => {
    useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () =>
      useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [hostId]);

  const edgeStyle =
    edge === 'top'
      ? { marginTop: insets.top + SPACING.sm }
      : ({ marginTop: 'auto', marginBottom: insets.bottom + BOTTOM_OFFSET } as const);

  // It stays mounted, because it would ignore a keyboard that was shown before a toast.
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      <View style={[layout.column, styles.stack, edgeStyle]}>
        {isTopHost && toasts.map((toast) => <ToastCard key={toast.id} toast={toast} />)}
      </View>
    </KeyboardAvoidingView>
  );
}

function ToastCard({ toast }: { toast: Toast }) {
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const durationMs = useSystemState('isScreenReaderEnabled')
    ? SCREEN_READER_DURATION_MS
    : DURATION_MS;
  useAnnouncement(toast.message);

  useEffect(() => {
    const timeoutId = setTimeout(() => expireToast(toast), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, durationMs]);

  const colorStyle = {
    backgroundColor: palette.elevated,
    borderColor: palette.border,
    boxShadow: `0 6px 20px ${palette.shadow}`,
  };
  return (
    <View role="status" style={[styles.toast, colorStyle]}>
      <AppText
        numberOfLines={4}
        style={[styles.message, isLargeText && toast.action && styles.fullWidthMessage]}
      >
        {toast.message}
      </AppText>
      {toast.action && (
        <Button label={toast.action.label} variant="plain" onPress={() => runToastAction(toast)} />
      )}
      <IconButton
        label="Dismiss message"
        icon={X}
        tone="textMuted"
        onPress={() => expireToast(toast)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { pointerEvents: 'box-none' },
  stack: { gap: SPACING.sm, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  message: { flexGrow: 1, flexBasis: 140, paddingVertical: SPACING.md },
  fullWidthMessage: { flexBasis: '100%', paddingRight: SPACING.md, paddingBottom: 0 },
});
