import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getMonth, getMonthsOfYear, getYear } from '../domain/dates';
import type { Month } from '../domain/types';
import { useFormatters } from '../hooks/useFormatters';
import { useToday } from '../hooks/useToday';
import { CONTROL_HEIGHT, createStyles, radius, spacing } from '../theme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { useYearSteps } from './periodSteps';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MonthSheetProps {
  month: Month;
  onSelect(month: Month): void;
  onClose(): void;
}

export function MonthSheet({ month, onSelect, onClose }: MonthSheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const currentMonth = getMonth(useToday());
  const [year, setYear] = useState(getYear(month));
  const { previous, next } = useYearSteps(year, setYear);

  function selectMonth(option: Month) {
    onClose();
    onSelect(option);
  }

  return (
    <Sheet title={t('chooseMonth')} onClose={onClose}>
      <View style={styles.yearRow}>
        <IconButton icon="chevron-left" {...previous} />
        <Text variant="heading">{year}</Text>
        <IconButton icon="chevron-right" {...next} />
      </View>
      <View style={styles.grid}>
        {getMonthsOfYear(year).map(option => (
          <Touchable
            key={option}
            role="radio"
            aria-label={formatMonth(option)}
            aria-checked={option === month}
            onPress={() => selectMonth(option)}
            style={[
              styles.option,
              option === currentMonth && styles.current,
              option === month && styles.selected,
            ]}
          >
            <Text variant="strong" color={option === month ? 'onPrimary' : 'text'}>
              {formatMonth(option, 'abbreviation')}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button variant="text" label={t('currentMonth')} onPress={() => selectMonth(currentMonth)} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
