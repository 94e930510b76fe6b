import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { sumBy } from '../../../domain/collections';
import { getAdjustedOwnShareCents } from '../../../domain/ownShare';
import { getShiftMinutes } from '../../../domain/shifts';
import type { CalendarDate, Entry } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { EntryRow } from '../../entries/components/EntryRow';

interface DayEntriesProps {
  date: CalendarDate;
  entries: Entry[];
  onAdd(): void;
}

export function DayEntries({ date, entries, onAdd }: DayEntriesProps) {
  const { t } = useTranslation('calendar');
  const { formatDate, formatDuration, formatMoney } = useFormatters();
  const title = formatDate(date, 'longHeading');
  if (entries.length === 0) {
    return (
      <Section title={title}>
        <ListCard>
          <ListRow
            leading={<IconCircle icon="calendar-plus" />}
            title={t('emptyDay.title')}
            subtitle={t('emptyDay.message')}
            onPress={onAdd}
          />
        </ListCard>
      </Section>
    );
  }
  const minutes = sumBy(entries, getShiftMinutes);
  const ownShare = formatMoney(sumBy(entries, getAdjustedOwnShareCents));
  return (
    <Section
      title={title}
      summary={minutes > 0 ? `${formatDuration(minutes)} · ${ownShare}` : ownShare}
    >
      <ListCard>
        {/* Rows hold no state, so keying them by position lets another day reuse them. */}
        {entries.map((entry, index) => (
          <EntryRow key={index} entry={entry} showsDuration />
        ))}
      </ListCard>
    </Section>
  );
}
