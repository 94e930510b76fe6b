import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { getSource } from '../../../domain/ledger';
import { useLedger } from '../../../store/ledgerStore';
import { formatShiftTimes } from '../../entries/formatShiftTimes';
import type { ScanReview } from '../hooks/useScanReview';
import { DateTile } from './DateTile';

export function UnscheduledShifts({ review }: { review: ScanReview }) {
  const { t } = useTranslation('scans');
  const ledger = useLedger();
  if (review.unscheduledEntries.length === 0) {
    return null;
  }
  return (
    <Section title={t('unscheduled.title')}>
      <Text color="textSecondary">{t('unscheduled.message')}</Text>
      <ListCard>
        {review.unscheduledEntries.map(entry => {
          const isDeleted = review.deletedEntryIds.has(entry.id);
          return (
            <ListRow
              key={entry.id}
              role="checkbox"
              aria-checked={isDeleted}
              leading={<DateTile date={entry.serviceDate} />}
              title={formatShiftTimes(entry) ?? t('review.noTimes')}
              subtitle={getSource(ledger, entry.sourceId).name}
              trailing={
                <Icon
                  size={24}
                  name={isDeleted ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isDeleted ? 'danger' : 'textSecondary'}
                />
              }
              onPress={() => review.toggleEntryDeletion(entry.id)}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
