import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Money } from '../../../components/Money';
import { Section } from '../../../components/Section';
import type { DueItem } from '../../../domain/dueItems';
import { sumOpenCents } from '../../../domain/openItems';
import { getOpenCents } from '../../../domain/receipts';
import { OpenItemRow } from './OpenItemRow';
import { PagedListCard } from '../../../components/PagedListCard';

interface ItemChecklistProps {
  items: DueItem[];
  selectedItems: DueItem[];
  onChange(selectedItems: DueItem[]): void;
}

export function ItemChecklist({ items, selectedItems, onChange }: ItemChecklistProps) {
  const { t } = useTranslation('payments');
  const areAllSelected = selectedItems.length === items.length;

  function renderItem(item: DueItem) {
    const isSelected = selectedItems.includes(item);
    return (
      <OpenItemRow
        key={item.installment.id}
        role="checkbox"
        aria-checked={isSelected}
        item={item}
        cents={getOpenCents(item.installment)}
        leading={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
            size={24}
          />
        }
        onPress={() =>
          onChange(
            isSelected ? selectedItems.filter(other => other !== item) : [...selectedItems, item],
          )
        }
      />
    );
  }

  return (
    <Section
      title={t('record.items')}
      action={{
        label: t(areAllSelected ? 'record.selectNone' : 'record.selectAll'),
        onPress: () => onChange(areAllSelected ? [] : items),
      }}
    >
      <PagedListCard
        items={items}
        renderItem={renderItem}
        header={
          <ListRow
            title={t('record.selection', { count: selectedItems.length, total: items.length })}
            trailing={<Money cents={sumOpenCents(selectedItems)} color="primary" />}
          />
        }
      />
    </Section>
  );
}
