import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../components/form/SelectField';
import { listActiveSources } from '../../../domain/entrySuggestions';
import { useLedger } from '../../../store/ledgerStore';
import { toSourceOption } from '../components/toSourceOption';
import type { EntryFormState } from './useEntryForm';

export function SourceField({ state }: { state: EntryFormState }) {
  const { source, getError, selectSource, createSource } = state;
  const { t } = useTranslation('entries');
  const activeSources = listActiveSources(useLedger());
  const sources = source?.archived ? [source, ...activeSources] : activeSources;
  return (
    <SelectField
      label={t('source')}
      options={sources.map(toSourceOption)}
      value={source?.id ?? null}
      error={getError('sourceId')}
      addAction={{ label: t('form.newSource'), onPress: createSource }}
      onChange={selectSource}
    />
  );
}
