import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { MonthSheet } from '../../../components/MonthSheet';
import { OptionSheet } from '../../../components/OptionSheet';
import { showToast } from '../../../components/Toast';
import type { Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ScanReview } from '../hooks/useScanReview';

interface ReviewSummaryProps {
  review: ScanReview;
  name: string;
  onChangeName(): void;
}

/** What was read, with a way to correct the month or the name. */
export function ReviewSummary({ review, name, onChangeName }: ReviewSummaryProps) {
  const { t } = useTranslation('scans');
  const { formatMonth } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'menu' | 'month' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function changeMonth(month: Month) {
    if (!review.changeMonth(month)) {
      showToast({
        message: t('review.monthTooShort', { month: formatMonth(month) }),
        isError: true,
      });
    }
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="text-recognition" />}
          title={t('review.found', { count: review.shifts.length })}
          subtitle={t('review.context', { month: formatMonth(review.month), name })}
          trailing={<Icon name="pencil-outline" color="textSecondary" />}
          onPress={() => setOpenSheet('menu')}
        />
      </ListCard>
      {openSheet === 'menu' && (
        <OptionSheet
          title={t('review.correct')}
          options={[
            {
              value: 'month',
              label: t('review.changeMonth'),
              description: formatMonth(review.month),
            },
            { value: 'name', label: t('review.changeName'), description: name },
          ]}
          onSelect={choice => (choice === 'month' ? setOpenSheet('month') : onChangeName())}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'month' && (
        <MonthSheet month={review.month} onSelect={changeMonth} onClose={closeSheet} />
      )}
    </>
  );
}
