import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, RADII, SIZES, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

import { AppText } from './AppText';

const DISMISS_DRAG_DISTANCE = 80;
const CONTENT_PADDING = 20;

export interface SheetProps {
  isVisible: boolean;
  /** Called for a tap on the scrim, a downward drag, Android Back and the VoiceOver escape gesture. */
  onClose: () => void;
  title: string;
  message?: string;
  /** Scrolls when it does not fit. */
  children?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Sheet({ isVisible, onClose, title, message, children, footer }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(insets.bottom, CONTENT_PADDING);
  const { translate } = useTranslation();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DRAG_DISTANCE) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {/* On Android a modal is a separate native root, which needs its own gesture root. */}
      <GestureHandlerRootView style={styles.scrim} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={translate('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={CONTENT_PADDING - paddingBottom}
          style={[styles.container, { paddingTop: insets.top + SPACING.small }]}
        >
          <Animated.View style={[styles.panel, { paddingBottom }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {message !== undefined && (
                <AppText variant="secondary" color="muted">
                  {message}
                </AppText>
              )}
              {children}
            </ScrollView>
            {footer !== undefined && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.small,
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: '92%',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    marginBottom: SPACING.small,
    borderRadius: RADII.sheet,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  header: {
    gap: SPACING.gap,
    paddingHorizontal: CONTENT_PADDING,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.small,
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.gap, paddingHorizontal: CONTENT_PADDING },
  footer: { gap: SPACING.small, paddingHorizontal: CONTENT_PADDING, paddingTop: SPACING.gutter },
}));
