import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { type Option, OptionSheet } from '../../../components/OptionSheet';
import type { EntryFilter } from '../../../domain/entryFilters';
import { PAYMENT_STATUSES } from '../../../domain/status';
import { compareNames } from '../../../domain/text';
import { ENTRY_TYPES } from '../../../domain/types';
import { useLedger } from '../../../store/ledgerStore';
import { toSourceOption } from '../components/toSourceOption';

export type ChipFilter = Pick<EntryFilter, 'type' | 'sourceId' | 'status'>;

interface FilterChipProps<Value> {
  label: string;
  /** The option that clears the filter. */
  anyLabel: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

function FilterChip<Value extends string>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: FilterChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? anyLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | null>
          title={label}
          options={[{ value: null, label: anyLabel }, ...options]}
          value={value ?? null}
          onSelect={selected => onChange(selected ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface FilterChipsProps {
  filter: ChipFilter;
  onChange(filter: ChipFilter): void;
}

export const FilterChips = memo(function FilterChipsView({ filter, onChange }: FilterChipsProps) {
  const { t } = useTranslation(['entries', 'common']);
  const sources = [...useLedger().sources.values()].sort((a, b) => compareNames(a.name, b.name));
  return (
    <ChipRow>
      <Chip
        label={t('list.all')}
        isSelected={!Object.values(filter).some(Boolean)}
        onPress={() => onChange({})}
      />
      <FilterChip
        label={t('list.type')}
        anyLabel={t('list.allTypes')}
        options={ENTRY_TYPES.map(value => ({ value, label: t(`common:entryTypes.${value}`) }))}
        value={filter.type}
        onChange={type => onChange({ ...filter, type })}
      />
      <FilterChip
        label={t('source')}
        anyLabel={t('list.allSources')}
        options={sources.map(toSourceOption)}
        value={filter.sourceId}
        onChange={sourceId => onChange({ ...filter, sourceId })}
      />
      <FilterChip
        label={t('list.status')}
        anyLabel={t('list.allStatuses')}
        options={PAYMENT_STATUSES.map(value => ({ value, label: t(`common:statuses.${value}`) }))}
        value={filter.status}
        onChange={status => onChange({ ...filter, status })}
      />
    </ChipRow>
  );
});
