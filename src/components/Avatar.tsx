import { View } from 'react-native';
import { createStyles, radius } from '../theme';
import { Text } from './Text';

const TITLE_PREFIX = /^dra?\.?\s+/i;

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const styles = useStyles();
  const [initial = ''] = name.trim().replace(TITLE_PREFIX, '');
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={size > 48 ? 'title' : 'heading'} color="onPrimary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
