import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ListCard } from './Card';

const PAGE_SIZE = 30;

interface PagedListCardProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  header?: ReactNode;
  footer?: ReactNode;
  renderItem(item: Item): ReactElement;
}

/** A `ListCard` that renders its items on request, since an import can leave thousands open. */
export function PagedListCard<Item>({
  items,
  initialCount = PAGE_SIZE,
  header,
  footer,
  renderItem,
}: PagedListCardProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const nextCount = Math.min(PAGE_SIZE, items.length - visibleCount);
  return (
    <ListCard>
      {header}
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <Button
          isCompact
          variant="text"
          label={t('showMore', { count: nextCount })}
          onPress={() => setVisibleCount(visibleCount + nextCount)}
        />
      )}
      {footer}
    </ListCard>
  );
}
