import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@tuckleaf/theme';
import { X } from 'lucide-react-native';
import { use, useMemo, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/layout';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { useReducedMotion } from '../theme/useReducedMotion';
import { useTheme } from '../theme/useTheme';
import { AppText, MAX_TITLE_SCALE } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFocusContext } from './screen-focus';
import { SheetQueueProvider } from './SheetQueueProvider';
import { ToastHost } from './ToastHost';
import { SheetEntryContext } from './useAutoFocus';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSheetDrag } from './useSheetDrag';
import { useSheetTransition } from './useSheetTransition';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  /** The user asked to close it: the Close button, the scrim, a drag, or Android's back button. */
  onClose: () => void;
  /** Replaces `onClose` for Android's back button, while the sheet shows a nested page. */
  onBack?: () => void;
  /** The sheet has left the screen, so a system dialog can be presented. */
  onClosed?: () => void;
  /** Stays visible under the body, and above the keyboard. */
  footer?: ReactNode;
  /**
   * `content` and `half` scroll the children, and `half` leaves the screen behind it undimmed.
   * `full` gives the children the whole height without padding, for a list of their own.
   */
  size?: 'content' | 'half' | 'full';
  children: ReactNode;
}

export function Sheet({ isOpen: isRequested, onBack, onClosed, ...props }: SheetProps) {
  // iOS presents no modal from a hidden screen, and every other sheet would wait for that one.
  const isOpen = use(ScreenFocusContext) && isRequested;
  const { isPresented, hasEntered, progress } = useSheetTransition(isOpen, onClosed);
  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onBack ?? props.onClose}
    >
      <View style={[layout.fill, !isOpen && styles.closing]}>
        <SheetQueueProvider>
          <SheetEntryContext value={hasEntered}>
            <SheetPanel {...props} progress={progress} />
          </SheetEntryContext>
        </SheetQueueProvider>
      </View>
      {isOpen && <ToastHost edge={props.size === 'full' ? 'bottom' : 'top'} />}
    </Modal>
  );
}

type SheetPanelProps = Omit<SheetProps, 'isOpen' | 'onBack' | 'onClosed'> & {
  progress: Animated.Value;
};

function SheetPanel({
  title,
  onClose,
  footer,
  size = 'content',
  progress,
  children,
}: SheetPanelProps) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const { dragOffset, panHandlers } = useSheetDrag(onClose);
  const isKeyboardVisible = useIsKeyboardVisible();
  // In landscape, a header would fill the space above the keyboard.
  const isHeaderHidden = useIsShortWindow() && isKeyboardVisible;

  // A new node would be connected to the native view again on each keystroke in the sheet.
  const translateY = useMemo(() => {
    const outputRange = [isMotionReduced ? 0 : height, 0];
    return Animated.add(progress.interpolate({ inputRange: [0, 1], outputRange }), dragOffset);
  }, [progress, dragOffset, isMotionReduced, height]);
  const frameStyle = {
    paddingTop: insets.top + SPACING.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const panelStyle = {
    paddingBottom: isKeyboardVisible ? SPACING.xs : Math.max(insets.bottom, SPACING.md),
    backgroundColor: palette.surface,
    borderColor: palette.border,
    opacity: isMotionReduced ? progress : 1,
    transform: [{ translateY }],
  };

  return (
    <>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          size !== 'half' && { backgroundColor: palette.scrim, opacity: progress },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={layout.fill}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, frameStyle]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            size === 'full' && layout.fill,
            size === 'half' && styles.halfPanel,
            panelStyle,
          ]}
        >
          <View {...panHandlers}>
            <View style={[styles.handle, { backgroundColor: palette.track }]} />
            <View style={[styles.header, isHeaderHidden && styles.hidden]}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_TITLE_SCALE}
                numberOfLines={3}
                style={layout.fill}
              >
                {title}
              </AppText>
              <IconButton label="Close" icon={X} onPress={onClose} />
            </View>
          </View>
          {size === 'full' ? (
            <View style={layout.fill}>{children}</View>
          ) : (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  halfPanel: { maxHeight: '68%' },
  handle: { width: 38, height: 4, alignSelf: 'center', marginTop: SPACING.sm, borderRadius: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  hidden: { display: 'none' },
  body: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.sm },
});
