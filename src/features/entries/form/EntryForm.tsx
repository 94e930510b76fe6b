import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { FormError } from '../../../components/form/FormError';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { RefusalBanner } from '../../../components/RefusalBanner';
import { Screen } from '../../../components/Screen';
import { TotalFooter } from '../../../components/TotalFooter';
import { resolvePayouts } from '../../../domain/entryDraft';
import { getOwnShareCents, getWrittenOffCents } from '../../../domain/ownShare';
import { listFollowingEntries } from '../../../domain/series';
import { ENTRY_TYPES } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLedger } from '../../../store/ledgerStore';
import { SeriesScopeSheet } from '../components/SeriesScopeSheet';
import type { EntryFormParams } from '../routes';
import { GrossField } from './GrossField';
import { OverlapWarning } from './OverlapWarning';
import { PaymentFields } from './PaymentFields';
import { PayoutsSection } from './PayoutsSection';
import { RepeatRow } from './RepeatRow';
import { ScheduleFields } from './ScheduleFields';
import { SourceField } from './SourceField';
import { useEntryForm } from './useEntryForm';
import { useSaveEntry } from './useSaveEntry';

const UPPER_FIELDS = ['grossText', 'sourceId', 'serviceDate', 'times'];

export function EntryForm({ params }: { params: EntryFormParams }) {
  const { t } = useTranslation(['entries', 'common']);
  const { formatMoney } = useFormatters();
  const ledger = useLedger();
  const state = useEntryForm(params);
  const saveEntry = useSaveEntry(state);
  const scrollRef = useRef<ScrollView>(null);
  const [followingCount, setFollowingCount] = useState(0);
  const { form, values, draft, entry, setValues } = state;
  const ownCents =
    getOwnShareCents({ ...draft, payouts: resolvePayouts(draft, entry) }) -
    (entry ? getWrittenOffCents(entry) : 0);

  const submit = form.handleSubmit(
    async () => {
      const isSeriesEdit = entry && !values.repeat && form.formState.isDirty;
      const count = isSeriesEdit ? listFollowingEntries(ledger, entry).length : 0;
      if (count > 0) {
        setFollowingCount(count);
      } else {
        await saveEntry('single');
      }
    },
    errors => {
      if (UPPER_FIELDS.some(field => field in errors)) {
        scrollRef.current?.scrollTo({ y: 0 });
      } else {
        scrollRef.current?.scrollToEnd();
      }
    },
  );

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header leading="close" title={t(entry ? 'form.editTitle' : 'form.newTitle')} />}
      footer={
        <>
          <FormError control={form.control} />
          <TotalFooter
            label={t('yours')}
            amount={formatMoney(ownCents)}
            color={ownCents < 0 ? 'danger' : 'primary'}
          >
            <Button label={t('common:save')} onPress={submit} />
          </TotalFooter>
        </>
      }
    >
      {entry && <RefusalBanner recordId={entry.id} />}
      <ChipRow>
        {ENTRY_TYPES.map(type => (
          <Chip
            key={type}
            role="radio"
            label={t(`common:entryTypes.${type}`)}
            isSelected={type === values.type}
            onPress={() => setValues({ type })}
          />
        ))}
      </ChipRow>
      <GrossField state={state} />
      <SourceField state={state} />
      <ScheduleFields state={state} />
      <OverlapWarning state={state} />
      <PaymentFields state={state} />
      <RepeatRow state={state} isInitiallyOpen={params.startsSeries} />
      <PayoutsSection state={state} />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('note')}
        placeholder={t('common:optional')}
      />
      {followingCount > 0 && (
        <SeriesScopeSheet
          title={t('series.editTitle')}
          followingCount={followingCount}
          onSelect={saveEntry}
          onClose={() => setFollowingCount(0)}
        />
      )}
    </Screen>
  );
}
