import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SourceColor } from '../domain/types';
import { getTranslucentColor, radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  sourceColor?: SourceColor;
}

export const IconCircle = memo(function IconCircleView({
  icon,
  size = 40,
  tone = 'primary',
  sourceColor,
}: IconCircleProps) {
  const { colors, sourceColors } = useTheme();
  const color = sourceColor ? sourceColors[sourceColor] : colors[tone];
  const backgroundColor = getTranslucentColor(color);
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} colorValue={color} />
    </View>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
