import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { MAX_SERIES_MONTHS } from '../../../domain/limits';
import { getSeriesEndDate, REPEAT_FREQUENCIES } from '../../../domain/recurrence';
import { RepeatPatternFields } from './RepeatPatternFields';
import { createRepeatSettings, type RepeatSettings } from './repeatSettings';
import type { EntryFormState } from './useEntryForm';
import { useRepeatPreview } from './useRepeatPreview';

const MONTH_COUNTS = [1, 3, 6, MAX_SERIES_MONTHS];

export function RepeatSheet({ state, onClose }: { state: EntryFormState; onClose(): void }) {
  const { values, draft, setValues } = state;
  const { t } = useTranslation('entries');
  const [settings, setSettings] = useState(values.repeat ?? createRepeatSettings(draft));
  const preview = useRepeatPreview(state, settings);
  const update = (changes: Partial<RepeatSettings>) => setSettings({ ...settings, ...changes });

  function applyRepeat(repeat: RepeatSettings | null) {
    onClose();
    setValues({ repeat });
  }

  return (
    <Sheet title={t('repeat.title')} onClose={onClose}>
      <ChipRow>
        {REPEAT_FREQUENCIES.map(frequency => (
          <Chip
            key={frequency}
            role="radio"
            label={t(`repeat.frequencies.${frequency}`)}
            isSelected={frequency === settings.frequency}
            onPress={() => update({ frequency })}
          />
        ))}
      </ChipRow>
      <RepeatPatternFields settings={settings} startDate={draft.serviceDate} onChange={update} />
      {settings.frequency !== 'pickedDates' && (
        <>
          <DateField
            hasIcon
            label={t('repeat.until')}
            value={settings.endDate}
            onChange={endDate => update({ endDate })}
          />
          <ChipRow>
            {MONTH_COUNTS.map(count => {
              const endDate = getSeriesEndDate(draft.serviceDate, count);
              return (
                <Chip
                  key={count}
                  role="radio"
                  label={t('repeat.monthCount', { count })}
                  isSelected={endDate === settings.endDate}
                  onPress={() => update({ endDate })}
                />
              );
            })}
          </ChipRow>
        </>
      )}
      {preview.error === null ? (
        <Banner tone="primary" icon="repeat" title={preview.summary} message={preview.range} />
      ) : (
        <Banner tone="danger" icon="alert-circle-outline" message={preview.error} />
      )}
      <Row>
        {values.repeat && (
          <Button variant="outline" label={t('repeat.none')} onPress={() => applyRepeat(null)} />
        )}
        <Button
          label={t('repeat.apply')}
          disabled={preview.error !== null}
          onPress={() => applyRepeat(settings)}
        />
      </Row>
    </Sheet>
  );
}
