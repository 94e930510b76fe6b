import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Section } from '../../../components/Section';
import type { PlannedEntry } from '../../../domain/importPlan';
import type { ImportRow } from '../../../domain/importRows';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { EntryIcon } from '../../entries/components/EntryIcon';
import { formatShiftTimes } from '../../entries/formatShiftTimes';
import { PagedListCard } from '../../../components/PagedListCard';
import type { SourceLinking } from '../../sourceLinking/hooks/useSourceLinking';
import { STATUS_TONES } from './ImportTotals';

const INITIAL_ROW_COUNT = 5;

function getRowKey({ sheet, rowNumber }: ImportRow): string {
  return `${sheet} ${rowNumber}`;
}

interface PreviewRowProps {
  row: ImportRow;
  linking: SourceLinking;
  badge?: ReactNode;
}

function PreviewRow({ row, linking, badge }: PreviewRowProps) {
  const { formatDate } = useFormatters();
  const source = linking.getSource(row.source);
  const times = { startTime: row.start, endTime: row.end, endDayOffset: row.endDayOffset };
  return (
    <ListRow
      leading={<EntryIcon entry={{ type: row.type, ...times }} color={source?.color} />}
      title={source?.name ?? row.source}
      subtitle={[formatDate(row.date), formatShiftTimes(times)].filter(Boolean).join(' · ')}
      detail={
        <View style={styles.amount}>
          <Money cents={row.grossCents} />
          {badge}
        </View>
      }
    />
  );
}

export function NewRowList({
  entries,
  linking,
}: {
  entries: PlannedEntry[];
  linking: SourceLinking;
}) {
  const { t } = useTranslation(['imports', 'common']);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={t('preview.newRows')} summary={t('rowCount', { count: entries.length })}>
      <PagedListCard
        items={entries}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={({ row, status }) => (
          <PreviewRow
            key={getRowKey(row)}
            row={row}
            linking={linking}
            badge={<Badge tone={STATUS_TONES[status]} label={t(`common:statuses.${status}`)} />}
          />
        )}
      />
    </Section>
  );
}

export function ExistingRowList({ rows, linking }: { rows: ImportRow[]; linking: SourceLinking }) {
  const { t } = useTranslation('imports');
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title={t('preview.existingRows')} summary={t('rowCount', { count: rows.length })}>
      <PagedListCard
        items={rows}
        initialCount={INITIAL_ROW_COUNT}
        renderItem={row => <PreviewRow key={getRowKey(row)} row={row} linking={linking} />}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
