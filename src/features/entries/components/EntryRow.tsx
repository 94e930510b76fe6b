import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Text } from '../../../components/Text';
import { getAdjustedOwnShareCents } from '../../../domain/ownShare';
import { getShiftMinutes } from '../../../domain/shifts';
import type { Entry } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedgerStore } from '../../../store/ledgerStore';
import { formatShiftTimes } from '../formatShiftTimes';
import { EntryIcon } from './EntryIcon';
import { StatusBadge } from './StatusBadge';

export interface EntryRowProps {
  entry: Entry;
  /** Describes a shift by its times and duration, as the calendar does. */
  showsDuration?: boolean;
  /** Shows the note's first line. A procedure always does. */
  showsNote?: boolean;
  /** Replaces the description. */
  subtitle?: string;
  /** Replaces the entry's own share. */
  cents?: number;
  /** Replaces the entry's status. */
  badge?: ReactNode;
  /** Replaces opening the entry. */
  onPress?(): void;
}

/** An entry with its source, own share and status. Place it in a `ListCard`. */
export const EntryRow = memo(function EntryRowView({
  entry,
  showsDuration,
  showsNote,
  subtitle,
  cents = getAdjustedOwnShareCents(entry),
  badge = <StatusBadge entry={entry} />,
  onPress,
}: EntryRowProps) {
  const { t } = useTranslation(['entries', 'common']);
  const { formatDuration } = useFormatters();
  const navigation = useAppNavigation();
  const source = useLedgerStore(state => state.ledger.sources.get(entry.sourceId));
  const times = formatShiftTimes(entry);
  const count = entry.installments.length;
  const description =
    showsDuration && times
      ? [times, formatDuration(getShiftMinutes(entry))]
      : [
          t(`common:entryTypes.${entry.type}`),
          times,
          count > 1 && t('installmentCount', { count }),
        ];
  const noteLine = (showsNote || entry.type === 'procedure') && entry.note?.split('\n')[0];
  return (
    <ListRow
      testID="entry-row"
      leading={<EntryIcon entry={entry} color={source?.color} />}
      title={source?.name ?? ''}
      subtitle={subtitle ?? description.filter(Boolean).join(' · ')}
      detail={
        noteLine ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.note}>
            {noteLine}
          </Text>
        ) : null
      }
      trailing={
        <>
          <Money cents={cents} />
          {badge}
        </>
      }
      onPress={onPress ?? (() => navigation.navigate('EntryDetail', { entryId: entry.id }))}
    />
  );
});

const styles = StyleSheet.create({ note: { maxWidth: '100%' } });
