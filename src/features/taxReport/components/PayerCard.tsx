import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { formatTaxId } from '../../../domain/taxId';
import type { SourceFigures } from '../../../domain/taxReport';
import type { Source } from '../../../domain/types';
import { useAppNavigation } from '../../../navigation/routes';
import { describeDeadline } from '../../sources/describeDeadline';
import { CardTitle } from './CardTitle';
import { DeclarationRows } from './FigureRows';

function getPromptKey({
  taxId,
  incomeCategory,
}: Source): 'addBoth' | 'addTaxId' | 'addCategory' | null {
  if (taxId === null) {
    return incomeCategory === null ? 'addBoth' : 'addTaxId';
  }
  return incomeCategory === null ? 'addCategory' : null;
}

export function PayerCard({ payer: { source, total } }: { payer: SourceFigures }) {
  const { t } = useTranslation(['taxReport', 'common']);
  const { t: translateSources } = useTranslation('sources');
  const navigation = useAppNavigation();
  const promptKey = getPromptKey(source);
  const terms = `${t(`common:paymentMethods.${source.defaultMethod}`)} · ${describeDeadline(source, translateSources)}`;
  return (
    <Card testID="payer-card">
      <CardTitle
        title={source.name}
        subtitle={source.taxId ? `${formatTaxId(source.taxId)}\n${terms}` : terms}
        sourceColor={source.color}
      />
      <DeclarationRows figures={total} />
      {promptKey && (
        <Banner
          tone="warning"
          icon="card-account-details-outline"
          title={t(`declaration.${promptKey}`)}
          onPress={() => navigation.navigate('SourceForm', { sourceId: source.id })}
        />
      )}
    </Card>
  );
}
