import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { summarizeOutstanding } from '../../../domain/monthSummary';
import { useToday } from '../../../hooks/useToday';
import { useAppNavigation } from '../../../navigation/routes';
import { useLedger } from '../../../store/ledgerStore';
import { DueItemRow } from '../../entries/components/DueItemRow';

/** What is owed to colleagues and what falls due next, whichever month is selected. */
export function OutstandingItems() {
  const { t } = useTranslation('dashboard');
  const navigation = useAppNavigation();
  const today = useToday();
  const ledger = useLedger();
  const { owedToColleaguesCents, upcomingItems } = summarizeOutstanding(ledger, today);
  return (
    <>
      <ListCard>
        <ListRow
          hasChevron
          leading={<IconCircle icon="account-multiple-outline" tone="warning" />}
          title={t('owedToColleagues')}
          detail={
            <Money
              variant="heading"
              cents={owedToColleaguesCents}
              color={owedToColleaguesCents > 0 ? 'warning' : 'textSecondary'}
            />
          }
          onPress={() => navigation.navigate('Colleagues')}
        />
      </ListCard>
      <Section
        title={t('upcoming.title')}
        action={{
          label: t('upcoming.seeLate'),
          onPress: () => navigation.navigate('LatePayments'),
        }}
      >
        {upcomingItems.length > 0 ? (
          <ListCard>
            {upcomingItems.map(item => (
              <DueItemRow key={item.installment.id} item={item} />
            ))}
          </ListCard>
        ) : (
          <Card>
            <Text color="textSecondary">{t('upcoming.empty')}</Text>
          </Card>
        )}
      </Section>
    </>
  );
}
