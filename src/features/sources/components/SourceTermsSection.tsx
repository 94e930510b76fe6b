import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import { formatTaxId } from '../../../domain/taxId';
import type { Source } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { describeDeadline } from '../describeDeadline';

export function SourceTermsSection({ source }: { source: Source }) {
  const { t } = useTranslation(['sources', 'common']);
  const { formatDuration, formatMoney } = useFormatters();
  const { taxId, incomeCategory } = source;
  const formatShiftValue = (cents: number | null) =>
    cents === null
      ? null
      : `${formatMoney(cents)} · ${formatDuration(source.defaultDurationMinutes)}`;
  const terms = [
    { label: t('form.deadlineRule'), value: describeDeadline(source, t) },
    { label: t('form.method'), value: t(`common:paymentMethods.${source.defaultMethod}`) },
    { label: t('form.shiftValue'), value: formatShiftValue(source.defaultValueCents) },
    { label: t('form.nightValue'), value: formatShiftValue(source.nightValueCents) },
    { label: t('form.weekendValue'), value: formatShiftValue(source.weekendValueCents) },
    { label: t('form.taxId'), value: taxId && formatTaxId(taxId) },
    {
      label: t('form.incomeCategory'),
      value: incomeCategory && t(`common:incomeCategories.${incomeCategory}`),
    },
  ];
  return (
    <Section title={t('detail.terms')}>
      <Card>
        {terms.map(
          ({ label, value }) =>
            value !== null && <ValueRow key={label} label={label} value={value} />,
        )}
      </Card>
    </Section>
  );
}
