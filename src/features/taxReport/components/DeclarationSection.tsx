import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { MonthlyChart } from '../../../components/MonthlyChart';
import { Section } from '../../../components/Section';
import type { Declaration, TaxReport } from '../../../domain/taxReport';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { formatCategory } from '../reportLabels';
import { CardTitle } from './CardTitle';
import { DeclarationRows } from './FigureRows';
import { PayerCard } from './PayerCard';

function TaxpayerBlocks({ declaration }: { declaration: Declaration }) {
  const { taxpayer, months, groups, total } = declaration;
  const { t } = useTranslation('taxReport');
  const { formatMoney } = useFormatters();
  return (
    <>
      <Section title={t(`charts.${taxpayer}`)}>
        <MonthlyChart
          totals={months.map(({ month, figures }) => ({
            month,
            cents: figures.grossReceivedCents,
          }))}
        />
      </Section>
      {groups.map(group => (
        <Section
          key={group.category}
          title={formatCategory(group.category)}
          summary={formatMoney(group.total.grossReceivedCents)}
        >
          {group.payers.map(payer => (
            <PayerCard key={payer.source.id} payer={payer} />
          ))}
        </Section>
      ))}
      {groups.flatMap(group => group.payers).length > 1 && (
        <Card>
          <CardTitle title={t(`totals.${taxpayer}`)} />
          <DeclarationRows figures={total} />
        </Card>
      )}
    </>
  );
}

export function DeclarationSection({ report }: { report: TaxReport }) {
  const { declarations, incompletePayers } = report;
  const { t } = useTranslation('taxReport');
  const navigation = useAppNavigation();
  if (declarations.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="cash-clock"
        title={t('declaration.title')}
        message={t('declaration.empty')}
      />
    );
  }
  return (
    <>
      {incompletePayers.length > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('declaration.incomplete', { count: incompletePayers.length })}
          message={t('declaration.incompleteMessage', { name: incompletePayers[0].name })}
          onPress={() => navigation.navigate('SourceForm', { sourceId: incompletePayers[0].id })}
        />
      )}
      {declarations.map(declaration => (
        <TaxpayerBlocks key={declaration.taxpayer} declaration={declaration} />
      ))}
      <Banner tone="neutral" icon="information-outline" message={t('declaration.note')} />
    </>
  );
}
