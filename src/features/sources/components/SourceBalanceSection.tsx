import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { ValueRow } from '../../../components/ValueRow';
import { getSourceBalance } from '../../../domain/sourceYield';
import type { Source } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';

export function SourceBalanceSection({ source }: { source: Source }) {
  const { t } = useTranslation(['sources', 'common']);
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { toReceiveCents, overdueCents, hasOpenInstallments } = getSourceBalance(
    useLedger(),
    source.id,
    useToday(),
  );
  const lateAction = {
    label: t('detail.seeLate'),
    onPress: () => navigation.navigate('LatePayments'),
  };
  return (
    <Section title={t('detail.open')} action={overdueCents > 0 ? lateAction : undefined}>
      <Card>
        <ValueRow
          label={t('common:statuses.toReceive')}
          value={formatMoney(toReceiveCents)}
          color={toReceiveCents > 0 ? 'info' : 'text'}
        />
        <ValueRow
          label={t('common:statuses.overdue')}
          value={formatMoney(overdueCents)}
          color={overdueCents > 0 ? 'danger' : 'text'}
        />
        {hasOpenInstallments && (
          <Button
            isCompact
            variant="outline"
            icon="cash-check"
            label={t('detail.recordPayment')}
            onPress={() => navigation.navigate('RecordPayment', { sourceId: source.id })}
          />
        )}
      </Card>
    </Section>
  );
}
