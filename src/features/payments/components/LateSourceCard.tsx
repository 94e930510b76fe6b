import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/Toast';
import { sumBy } from '../../../domain/collections';
import type { SourceItems } from '../../../domain/openItems';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useSessionStore } from '../../../store/sessionStore';
import { spacing } from '../../../theme';
import { createLateMessage } from '../lateMessage';
import { OpenItemRow } from './OpenItemRow';
import { PagedListCard } from '../../../components/PagedListCard';

const INITIAL_ITEM_COUNT = 4;

export function LateSourceCard({ group }: { group: SourceItems }) {
  const { source, items } = group;
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const displayName = useSessionStore(state => state.account?.displayName ?? '');

  function shareMessage() {
    return sharing
      .shareText(createLateMessage(group, displayName))
      .catch(() => showToast({ message: t('late.shareFailed'), isError: true }));
  }

  return (
    <PagedListCard
      items={items}
      initialCount={INITIAL_ITEM_COUNT}
      renderItem={item => (
        <OpenItemRow
          key={item.installment.id}
          item={item}
          cents={item.cents}
          onPress={() => navigation.navigate('EntryDetail', { entryId: item.entry.id })}
        />
      )}
      header={
        <ListRow
          title={source.name}
          leading={<IconCircle icon="hospital-building" sourceColor={source.color} />}
          detail={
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
