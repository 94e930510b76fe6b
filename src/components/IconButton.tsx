import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, radius, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'disabled' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
  onPress(): void;
}

export function IconButton({ icon, label, color, size = 24, style, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
