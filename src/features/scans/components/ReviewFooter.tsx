import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { TotalFooter } from '../../../components/TotalFooter';
import { sumBy } from '../../../domain/collections';
import { validateDraft } from '../../../domain/entryValidation';
import { getShiftMinutes } from '../../../domain/shifts';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSaveChanges } from '../../../hooks/useSaveChanges';
import type { ScanReview } from '../hooks/useScanReview';

export function ReviewFooter({ review, onSaved }: { review: ScanReview; onSaved(): void }) {
  const { t } = useTranslation(['scans', 'entries', 'common']);
  const { formatDate, formatDuration, formatMoney } = useFormatters();
  const saveChanges = useSaveChanges();
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const { newShifts, deletedEntryIds } = review;
  const count = newShifts.length;
  const minutes = sumBy(newShifts, ({ proposal }) =>
    proposal.times ? getShiftMinutes(proposal.times) : 0,
  );
  const totalCents = sumBy(
    newShifts,
    ({ draft, proposal }) => draft?.grossCents ?? proposal.valueCents ?? 0,
  );

  const [problem] = newShifts.flatMap(({ draft, proposal }) =>
    (draft ? validateDraft(draft) : (['sourceRequired'] as const)).map(error =>
      t('review.problem', {
        date: formatDate(proposal.serviceDate, 'short'),
        message: t(`entries:errors.${error}`),
      }),
    ),
  );

  async function saveShifts() {
    setHasTriedSaving(true);
    const message = count > 0 ? t('review.saved', { count }) : t('review.updated');
    if (!problem && (await saveChanges(review.createChanges(), { message, canUndo: true }))) {
      onSaved();
    }
  }

  return (
    <>
      {hasTriedSaving && problem ? (
        <Banner tone="danger" icon="alert-circle-outline" message={problem} />
      ) : null}
      <TotalFooter
        label={[t('common:shiftCount', { count }), minutes > 0 && formatDuration(minutes)]
          .filter(Boolean)
          .join(' · ')}
        amount={formatMoney(totalCents)}
      >
        {count > 0 || deletedEntryIds.size > 0 ? (
          <Button label={t('review.saveAll')} onPress={saveShifts} />
        ) : (
          <Button variant="outline" label={t('common:done')} onPress={onSaved} />
        )}
      </TotalFooter>
    </>
  );
}
