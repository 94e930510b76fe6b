import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing } from '../theme';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { SyncBanner } from './SyncBanner';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Without a header, the content starts below the status bar. */
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Pass `false` when the child is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  refreshControl,
  scrollRef,
  children,
}: PropsWithChildren<ScreenProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs || footer ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      {header ?? <View style={{ height: insets.top }} />}
      {isInsideTabs && <SyncBanner />}
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, !!floatingButton && styles.aboveFloatingButton]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {floatingButton}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
