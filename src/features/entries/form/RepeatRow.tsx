import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { FieldError } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import type { RepeatSettings } from './repeatSettings';
import { RepeatSheet } from './RepeatSheet';
import type { EntryFormState } from './useEntryForm';
import { useRepeatPreview } from './useRepeatPreview';

function RepeatSummary({ state, settings }: { state: EntryFormState; settings: RepeatSettings }) {
  const preview = useRepeatPreview(state, settings);
  if (preview.error !== null) {
    return <FieldError message={preview.error} />;
  }
  return (
    <>
      <Text variant="label" color="primary">
        {preview.summary}
      </Text>
      <Text variant="caption" color="textSecondary">
        {preview.range}
      </Text>
    </>
  );
}

export function RepeatRow({
  state,
  isInitiallyOpen = false,
}: {
  state: EntryFormState;
  isInitiallyOpen?: boolean;
}) {
  const { t } = useTranslation('entries');
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  const { repeat } = state.values;
  const idleText = t(state.entry?.seriesId ? 'detail.series' : 'repeat.none');
  return (
    <>
      <ListCard>
        <ListRow
          hasChevron
          leading={<Icon name="repeat" color={repeat ? 'primary' : 'textSecondary'} />}
          title={
            repeat
              ? `${t('repeat.title')}: ${t(`repeat.frequencies.${repeat.frequency}`)}`
              : t('repeat.title')
          }
          detail={repeat && <RepeatSummary state={state} settings={repeat} />}
          trailing={
            !repeat && (
              <Text variant="caption" color="textSecondary">
                {idleText}
              </Text>
            )
          }
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && <RepeatSheet state={state} onClose={() => setIsOpen(false)} />}
    </>
  );
}
