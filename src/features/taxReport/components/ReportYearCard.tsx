import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { YearCard } from '../../../components/YearCard';
import type { Declaration, TaxReport } from '../../../domain/taxReport';
import { useFormatters } from '../../../hooks/useFormatters';

interface ReportYearCardProps {
  report: TaxReport;
  onYearChange(year: number): void;
}

/** Leads with the first declaration. Company revenue is shown beside personal income, never added. */
export function ReportYearCard({ report, onYearChange }: ReportYearCardProps) {
  const { t } = useTranslation('taxReport');
  const { formatMoney } = useFormatters();
  const [main, company]: (Declaration | undefined)[] = report.declarations;
  const details = main && [
    {
      label: t('withheld'),
      value: formatMoney(main.total.grossReceivedCents - main.total.netCents),
    },
    { label: t('figures.netCents'), value: formatMoney(main.total.netCents) },
  ];
  return (
    <YearCard
      year={report.year}
      cents={main?.total.grossReceivedCents ?? 0}
      caption={t(`captions.${main?.taxpayer ?? 'personal'}`)}
      details={details}
      onYearChange={onYearChange}
    >
      {company && (
        <Text variant="label" color="onGradient" align="center">
          {t('companyRevenue', { amount: formatMoney(company.total.grossReceivedCents) })}
        </Text>
      )}
    </YearCard>
  );
}
