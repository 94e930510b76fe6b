import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { CalendarDate } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles, spacing } from '../../../theme';

export function DateTile({ date }: { date: CalendarDate }) {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  return (
    <View style={styles.tile}>
      <Text variant="heading" color="primary" isTabular>
        {date.slice(8)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatDate(date, 'weekday')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  tile: {
    minWidth: 42,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: 10,
    backgroundColor: tints.primary,
  },
}));
