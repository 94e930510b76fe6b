import { createStyles, spacing } from '../theme';
import { IconButton } from './IconButton';

const SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

export function FloatingButton(props: { label: string; onPress(): void }) {
  return (
    <IconButton icon="plus" size={28} color="onPrimary" style={useStyles().button} {...props} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    width: SIZE,
    height: SIZE,
    backgroundColor: colors.primary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
