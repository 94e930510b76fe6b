import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Row } from '../../../components/Row';
import { SourceDot } from '../../../components/SourceDot';
import { showToast } from '../../../components/Toast';
import { sumBy } from '../../../domain/collections';
import type { DueItem } from '../../../domain/dueItems';
import type { SourceItems } from '../../../domain/openItems';
import { getOpenCents } from '../../../domain/receipts';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useSessionStore } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import { InstallmentBadge } from '../../entries/components/StatusBadge';
import { getItemTitle, listItemDetails } from '../describeItem';
import { createLateMessage } from '../lateMessage';
import { PagedListCard } from './PagedListCard';

const INITIAL_ITEM_COUNT = 4;

export function LateSourceCard({ group }: { group: SourceItems }) {
  const { source, items } = group;
  const { t } = useTranslation('payments');
  const { formatDate, formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const displayName = useSessionStore(state => state.account?.displayName ?? '');

  function shareMessage() {
    return sharing
      .shareText(createLateMessage(group, displayName))
      .catch(() => showToast({ message: t('late.shareFailed'), isError: true }));
  }

  function renderItem(item: DueItem) {
    const { entry, installment, cents } = item;
    const grossCents = getOpenCents(installment);
    const grossDetails =
      grossCents === cents ? [] : [t('late.gross', { amount: formatMoney(grossCents) })];
    return (
      <ListRow
        key={installment.id}
        title={getItemTitle(item, formatDate)}
        subtitle={[...listItemDetails(item), ...grossDetails].join(' · ')}
        trailing={
          <>
            <Money cents={cents} />
            <InstallmentBadge installment={installment} />
          </>
        }
        onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      />
    );
  }

  return (
    <PagedListCard
      items={items}
      initialCount={INITIAL_ITEM_COUNT}
      renderItem={renderItem}
      header={
        <ListRow
          title={source.name}
          leading={<SourceDot color={source.color} />}
          trailing={
            <Money cents={sumBy(items, item => item.cents)} variant="heading" color="danger" />
          }
        />
      }
      footer={
        <View style={styles.actions}>
          <Row minColumnWidth={120}>
            <Button
              isCompact
              variant="outline"
              label={t('recordPayment')}
              accessibilityLabel={t('late.recordLabel', { source: source.name })}
              onPress={() => navigation.navigate('RecordPayment', { sourceId: source.id })}
            />
            <Button
              isCompact
              icon="send-outline"
              label={t('late.remind')}
              accessibilityLabel={t('late.remindLabel', { source: source.name })}
              onPress={shareMessage}
            />
          </Row>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { padding: spacing.md } });
