import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ComponentProps } from 'react';
import { useTheme, type ColorName } from '../theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A resolved colour, such as a source's. Overrides `color`. */
  colorValue?: string;
}

/** Decorative: the enclosing control carries the accessible label. */
export const Icon = memo(function IconView({
  name,
  size = 20,
  color = 'text',
  colorValue,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colorValue ?? colors[color]} />
  );
});
