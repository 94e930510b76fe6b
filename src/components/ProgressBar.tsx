import { View } from 'react-native';
import { createStyles, radius } from '../theme';

/** `fraction` is from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.primary },
}));
