import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColumnField, ColumnMapping, ImportLayout } from '../../../api/endpoints/imports';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { Section } from '../../../components/Section';
import { imports } from '../../../i18n/en/imports';
import { usePreferencesStore } from '../../../store/preferencesStore';
import { assignField, getColumnLetters, hasRequiredFields } from '../columnMapping';

const FIELD_CHOICES = [null, ...(Object.keys(imports.fields) as ColumnField[])];
const MAX_LISTED_SHEET_COUNT = 3;

interface LayoutColumnsProps {
  layout: ImportLayout;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
}

/** The columns of the tables that share a header row, each with the field that it fills. */
export function LayoutColumns({ layout, mapping, onChange }: LayoutColumnsProps) {
  const { t } = useTranslation('imports');
  const areAmountsHidden = usePreferencesStore(state => state.areAmountsHidden);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { columns, sheetNames } = layout;

  const getFieldLabel = (field: ColumnField | null) =>
    field ? t(`fields.${field}`) : t('columns.ignored');
  const getColumnName = (index: number) =>
    columns[index].header || t('columns.unnamed', { letters: getColumnLetters(index) });
  const isHidden = (field: ColumnField | null) =>
    areAmountsHidden && (field === 'gross' || field === 'payout');
  const title =
    sheetNames.length > MAX_LISTED_SHEET_COUNT
      ? t('columns.sheetRange', { first: sheetNames[0], count: sheetNames.length - 1 })
      : sheetNames.join(', ') || t('columns.heading');

  return (
    <Section title={title}>
      {!hasRequiredFields(mapping) && (
        <Banner tone="warning" icon="table-alert" message={t('columns.incomplete')} />
      )}
      <ListCard>
        {columns.map(
          ({ examples }, index) =>
            examples.length > 0 && (
              <ListRow
                key={index}
                hasChevron
                aria-label={`${getColumnName(index)}: ${getFieldLabel(mapping[index])}`}
                title={getColumnName(index)}
                subtitle={isHidden(mapping[index]) ? undefined : examples[0]}
                trailing={
                  <Badge
                    tone={mapping[index] ? 'primary' : 'neutral'}
                    label={getFieldLabel(mapping[index])}
                  />
                }
                onPress={() => setEditedIndex(index)}
              />
            ),
        )}
      </ListCard>
      {editedIndex !== null && (
        <OptionSheet
          title={t('columns.choose', { name: getColumnName(editedIndex) })}
          options={FIELD_CHOICES.map(field => ({ value: field, label: getFieldLabel(field) }))}
          value={mapping[editedIndex]}
          onSelect={field => onChange(assignField(mapping, editedIndex, field))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
