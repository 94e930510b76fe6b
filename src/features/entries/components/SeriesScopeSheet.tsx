import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/OptionSheet';

export type SeriesScope = 'single' | 'following';

interface SeriesScopeSheetProps {
  title: string;
  /** The number of later entries that the change would reach. */
  followingCount: number;
  onSelect(scope: SeriesScope): void;
  onClose(): void;
}

export function SeriesScopeSheet({ followingCount, ...sheetProps }: SeriesScopeSheetProps) {
  const { t } = useTranslation('entries');
  const description = t('series.followingDescription', { count: followingCount + 1 });
  return (
    <OptionSheet<SeriesScope>
      {...sheetProps}
      options={[
        { value: 'single', label: t('series.onlyThis') },
        { value: 'following', label: t('series.following'), description },
      ]}
    />
  );
}
