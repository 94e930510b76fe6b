import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import type { SourceColor } from '../../../domain/types';
import { spacing } from '../../../theme';

interface CardTitleProps {
  title: string;
  subtitle?: string;
  /** Absent on a card that totals several sources. */
  sourceColor?: SourceColor;
}

export function CardTitle({ title, subtitle, sourceColor }: CardTitleProps) {
  return (
    <View style={styles.row}>
      <IconCircle icon={sourceColor ? 'hospital-building' : 'sigma'} sourceColor={sourceColor} />
      <View style={styles.texts}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        {subtitle ? (
          <Text selectable variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
