import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { View } from 'react-native';
import { createStyles, radius, spacing } from '../theme';

/** A pulsing placeholder with one block per entry of `blockHeights`, in the shape of a screen. */
export function Skeleton({ blockHeights }: { blockHeights: number[] }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.blocks, pulseStyle]}
    >
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  blocks: { gap: spacing.md },
  block: { borderRadius: radius.card, backgroundColor: colors.border },
}));
