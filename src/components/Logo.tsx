import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { useTheme } from '../theme';
import { Gradient } from './Gradient';

const SIZE = 84;

export function Logo() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <Gradient startColor={colors.gradientStart} endColor={colors.logoEnd} />
      <View>
        <Svg width={SIZE} height={SIZE} viewBox="0 0 84 84">
          <Polyline
            points="21,44 31,44 38,27 43,57 50,38 55,44 63,44"
            fill="none"
            stroke={colors.onGradient}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SIZE, height: SIZE, overflow: 'hidden', borderRadius: 24 },
});
