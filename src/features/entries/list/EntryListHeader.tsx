import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountCard } from '../../../components/AmountCard';
import { Chip, ChipRow } from '../../../components/Chip';
import { Input } from '../../../components/form/Input';
import { IconButton } from '../../../components/IconButton';
import { MonthCard } from '../../../components/MonthCard';
import { spacing } from '../../../theme';
import { FilterChips } from './FilterChips';
import type { EntryList } from './useEntryList';

export function EntryListHeader({ list }: { list: EntryList }) {
  const { t } = useTranslation(['entries', 'common']);
  const entries = t('common:entryCount', { count: list.count });
  const caption = list.count > 0 ? t('list.caption', { entries }) : entries;
  return (
    <>
      <View style={styles.card}>
        {list.spansAllMonths ? (
          <AmountCard title={t('list.allMonths')} cents={list.totalCents} caption={caption} />
        ) : (
          <MonthCard
            month={list.month}
            cents={list.totalCents}
            caption={caption}
            onMonthChange={list.setMonth}
          />
        )}
      </View>
      <Input
        icon="magnify"
        aria-label={t('list.search')}
        placeholder={t('list.search')}
        enterKeyHint="search"
        autoCorrect={false}
        value={list.query}
        onChangeText={list.setQuery}
        action={
          list.query !== '' && (
            <IconButton
              icon="close"
              size={20}
              color="textSecondary"
              label={t('list.clearSearch')}
              onPress={() => list.setQuery('')}
            />
          )
        }
      />
      <View>
        <FilterChips filter={list.filter} onChange={list.setFilter} />
        {list.isFiltered && (
          <ChipRow>
            <Chip
              role="checkbox"
              icon="calendar-search"
              label={t('list.allMonths')}
              isSelected={list.spansAllMonths}
              onPress={() => list.setSpansAllMonths(!list.spansAllMonths)}
            />
          </ChipRow>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.xs } });
