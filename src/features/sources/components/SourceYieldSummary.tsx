import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { MonthlyChart } from '../../../components/MonthlyChart';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import { YearCard } from '../../../components/YearCard';
import { getSourceYield } from '../../../domain/sourceYield';
import type { Source } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLedger } from '../../../store/ledgerStore';
import { SourceBalanceSection } from './SourceBalanceSection';

const NO_VALUE = '–';

export function SourceYieldSummary({
  source,
  initialYear,
}: {
  source: Source;
  initialYear: number;
}) {
  const { t } = useTranslation('sources');
  const { formatDuration, formatMoney } = useFormatters();
  const ledger = useLedger();
  const [year, setYear] = useState(initialYear);
  const sourceYield = useMemo(() => getSourceYield(ledger, source, year), [ledger, source, year]);
  const { hourlyCents, shiftMinutes, averageDaysLate } = sourceYield;
  const hasReceipts = averageDaysLate !== null;
  return (
    <>
      <YearCard
        year={year}
        cents={sourceYield.receivedCents}
        caption={t('receivedInYear')}
        details={[
          {
            label: t('detail.hourly'),
            value: hourlyCents === null ? NO_VALUE : formatMoney(hourlyCents),
          },
          { label: t('detail.hours'), value: formatDuration(shiftMinutes) },
          {
            label: t('detail.averageDelay'),
            value: hasReceipts ? t('detail.daysLate', { count: averageDaysLate }) : NO_VALUE,
          },
        ]}
        onYearChange={setYear}
      />
      <SourceBalanceSection source={source} />
      {hasReceipts && (
        <>
          <Section title={t('detail.byMonth')}>
            <MonthlyChart totals={sourceYield.monthTotals} sourceColor={source.color} />
          </Section>
          <Section title={t('detail.deductions', { year })}>
            <Card>
              <ValueRow
                label={t('detail.withheld')}
                value={formatMoney(sourceYield.withheldCents)}
              />
              <ValueRow
                label={t('detail.writtenOff')}
                value={formatMoney(sourceYield.writtenOffCents)}
              />
            </Card>
          </Section>
        </>
      )}
    </>
  );
}
