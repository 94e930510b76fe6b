import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, ListCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { RefusalBanner } from '../../../components/RefusalBanner';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { countReceivedInstallments } from '../../../domain/status';
import { type ScreenProps, useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { EntryActions } from '../detail/EntryActions';
import { EntrySummary } from '../detail/EntrySummary';
import { InstallmentRow } from '../detail/InstallmentRow';
import { PayoutRow } from '../detail/PayoutRow';

function MissingEntry() {
  const { t } = useTranslation(['entries', 'common']);
  const navigation = useAppNavigation();
  // After the user's own deletion, the screen is already animating away.
  const isFocused = useIsFocused();
  return (
    <Screen header={<Header title={t('detail.title')} />}>
      {isFocused && (
        <EmptyState
          icon="file-remove-outline"
          tone="neutral"
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        >
          <Button label={t('common:close')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function EntryDetailScreen({ route }: ScreenProps<'EntryDetail'>) {
  const { t } = useTranslation(['entries', 'common']);
  const navigation = useAppNavigation();
  const entry = useLedger().entries.get(route.params.entryId);
  if (!entry) {
    return <MissingEntry />;
  }
  const total = entry.installments.length;
  const count = countReceivedInstallments(entry);
  return (
    <Screen
      header={
        <Header
          title={t(`common:entryTypes.${entry.type}`)}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('common:edit')}
              onPress={() => navigation.navigate('EntryForm', { entryId: entry.id })}
            />
          }
        />
      }
    >
      <RefusalBanner recordId={entry.id} />
      <EntrySummary entry={entry} />
      <Section
        title={t('installments')}
        summary={count > 0 ? t('status.receivedCount', { count, total }) : undefined}
      >
        <ListCard>
          {entry.installments.map(installment => (
            <InstallmentRow key={installment.id} entry={entry} installment={installment} />
          ))}
        </ListCard>
      </Section>
      {entry.payouts.length > 0 && (
        <Section title={t('payouts')}>
          <ListCard>
            {entry.payouts.map(payout => (
              <PayoutRow key={payout.id} entry={entry} payout={payout} />
            ))}
          </ListCard>
        </Section>
      )}
      {entry.note !== null && (
        <Section title={t('note')}>
          <Card>
            <Text selectable>{entry.note}</Text>
          </Card>
        </Section>
      )}
      <EntryActions entry={entry} />
    </Screen>
  );
}
