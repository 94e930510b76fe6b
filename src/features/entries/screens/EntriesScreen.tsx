import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';

export function EntriesScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('tabs.entries')} leading={null} />} />;
}
