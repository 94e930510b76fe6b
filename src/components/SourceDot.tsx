import { View } from 'react-native';
import type { SourceColor } from '../domain/types';
import { radius, useTheme } from '../theme';

export function SourceDot({ color, size = 10 }: { color: SourceColor; size?: number }) {
  const backgroundColor = useTheme().sourceColors[color];
  return (
    <View style={{ width: size, height: size, borderRadius: radius.round, backgroundColor }} />
  );
}
