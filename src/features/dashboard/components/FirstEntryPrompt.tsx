import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAppNavigation } from '../../../navigation/routes';

export function FirstEntryPrompt() {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useAppNavigation();
  return (
    <EmptyState icon="calendar-plus" title={t('empty.title')} message={t('empty.message')}>
      <Button
        icon="plus"
        label={t('common:addEntry')}
        onPress={() => navigation.navigate('EntryForm')}
      />
      <Button
        variant="outline"
        icon="camera-outline"
        label={t('common:scanSchedule')}
        onPress={() => navigation.navigate('Scan')}
      />
      <Button
        isCompact
        variant="text"
        icon="table-arrow-down"
        label={t('empty.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
