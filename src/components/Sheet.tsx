import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useId, useRef, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { createStyles, radius, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ANIMATION = { duration: 220 };

const useOpenSheetStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Lets the root hide the screens behind a sheet from screen readers. */
export function useIsSheetOpen(): boolean {
  return useOpenSheetStore(({ ids }) => ids.length > 0);
}

interface SheetProps {
  title: string;
  onClose(): void;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal: they do not see
 * the calling screen's React contexts, and a text input's state must live inside them or in a form.
 */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    useOpenSheetStore.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () =>
      useOpenSheetStore.setState(({ ids }) => ({ ids: ids.filter(id => id !== sheetId) }));
  }, [sheetId]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // `onDismiss` also fires after unmounting, when the caller may have opened another sheet.
  function handleDismiss() {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      animationConfigs={ANIMATION}
      enableContentPanningGesture={false}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SheetBody
          sheetId={sheetId}
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} color="textSecondary" onPress={onClose} />
          </View>
          {children}
        </SheetBody>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Ignores touches while the sheet slides away, so that a double tap cannot choose twice. */
function SheetBody({ sheetId, style, ...props }: ViewProps & { sheetId: string }) {
  const styles = useStyles();
  const isOpen = useOpenSheetStore(({ ids }) => ids.includes(sheetId));
  return <View role="dialog" {...props} style={[style, !isOpen && styles.closing]} />;
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('dismiss')}
      accessibilityHint=""
    />
  );
}

function Handle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radius.dialog,
    borderTopRightRadius: radius.dialog,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handleIndicator: { width: 36, height: 4, borderRadius: 2, backgroundColor: colors.track },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  closing: { pointerEvents: 'none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
}));
