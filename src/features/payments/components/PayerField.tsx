import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/Card';
import { SelectField } from '../../../components/form/SelectField';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SourceDot } from '../../../components/SourceDot';
import { Text } from '../../../components/Text';
import { sumOpenCents } from '../../../domain/openItems';
import { useFormatters } from '../../../hooks/useFormatters';
import type { ItemSelection } from '../hooks/useItemSelection';

/** Lists the sources that owe something, and collapses to a field once one is chosen. */
export function PayerField({ selection }: { selection: ItemSelection }) {
  const { groups, group, selectSource } = selection;
  const { t } = useTranslation('payments');
  const { formatMoney } = useFormatters();
  const options = groups.map(({ source, items }) => ({
    value: source.id,
    label: source.name,
    description: t('record.openAmount', { amount: formatMoney(sumOpenCents(items)) }),
    leading: <SourceDot color={source.color} />,
  }));

  if (group) {
    return (
      <SelectField
        label={t('record.source')}
        options={options}
        value={group.source.id}
        onChange={selectSource}
      />
    );
  }
  return (
    <Section title={t('record.chooseSource')}>
      <Text color="textSecondary">{t('record.chooseSourceMessage')}</Text>
      <ListCard>
        {options.map(({ value, label, description, leading }) => (
          <ListRow
            key={value}
            hasChevron
            title={label}
            subtitle={description}
            leading={leading}
            onPress={() => selectSource(value)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
