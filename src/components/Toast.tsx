import { AccessibilityInfo, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 7000;
/** Clears the tab bar and the floating button. */
const BOTTOM_OFFSET = 138;
const SLIDE_MS = 160;

export interface ToastOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    type: 'result',
    props: options,
    visibilityTime: options.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
}

function hideToast(): void {
  Toast.hide();
}

const toastConfig: ToastConfig = {
  result: ({ isVisible, props }) => isVisible && <ToastContent {...props} />,
};

export function ToastHost() {
  const bottomOffset = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={toastConfig}
      type="result"
      position="bottom"
      bottomOffset={bottomOffset}
      avoidKeyboard={false}
      // Unlike the default spring, this stops soon, so that Undo is not a moving target.
      animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : SLIDE_MS }}
    />
  );
}

function ToastContent({ message, isError, action }: ToastOptions) {
  const styles = useStyles();
  return (
    <View role="status" style={[styles.toast, isError && styles.error]}>
      <Icon
        name={isError ? 'alert-circle-outline' : 'check-circle-outline'}
        color={isError ? 'onToast' : 'toastAction'}
      />
      <Text color="onToast" weight="medium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          // The toast's swipe would otherwise take over a tap that moves by more than 2 dp.
          cancelable={false}
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="strong" color={isError ? 'onToast' : 'toastAction'}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    minHeight: 52,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: spacing.lg,
    paddingHorizontal: 14,
    borderRadius: radius.control,
    backgroundColor: colors.toast,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.dangerSolid },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
