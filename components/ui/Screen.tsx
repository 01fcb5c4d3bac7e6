import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/useContentPadding';
import { createThemedStyles } from '@/hooks/useTheme';

import { PullToRefresh } from './PullToRefresh';
import { ScreenBackground } from './ScreenBackground';
import { TopBar, type TopBarProps } from './TopBar';

/** Keeps a focused field's lower edge and its error message above the footer. */
const FOCUSED_FIELD_CLEARANCE = 56;

interface ScreenProps extends TopBarProps {
  /**
   * `scroll` and `form` pad their children and space them by the standard gap; `form` also keeps the
   * focused field and the footer above the keyboard. With `list`, the child is the scroller and
   * takes its padding from `useContentPadding`.
   */
  variant?: 'scroll' | 'form' | 'list';
  /** Pinned above the home indicator. */
  footer?: ReactNode;
  /** Enables pull to refresh in the `scroll` variant. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** The frame of every screen: background, fixed top bar, content and an optional footer. */
export function Screen({
  variant = 'scroll',
  footer,
  onRefresh,
  children,
  ...topBarProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFooter = Boolean(footer);
  const contentStyle = [styles.content, useContentPadding(hasFooter)];
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenBackground>
      <TopBar {...topBarProps} />
      {variant === 'list' && <View style={styles.body}>{children}</View>}
      {variant === 'scroll' && (
        <ScrollView
          style={styles.body}
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
          {children}
        </ScrollView>
      )}
      {variant === 'form' && (
        <KeyboardAwareScrollView
          style={styles.body}
          contentContainerStyle={contentStyle}
          keyboardShouldPersistTaps="handled"
          bottomOffset={(hasFooter ? footerHeight - insets.bottom : 0) + FOCUSED_FIELD_CLEARANCE}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {hasFooter && (
        <KeyboardStickyView enabled={variant === 'form'} offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.gap }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </ScreenBackground>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.gap },
  footer: {
    gap: SPACING.tight,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
