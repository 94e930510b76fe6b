import type { PropsWithChildren, ReactNode } from 'react';
import { ListCard } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  /** The current choice. Without it the options are a menu of actions. */
  value?: Value;
  onSelect(value: Value): void;
  onClose(): void;
}

/** A sheet that closes when one of its options is chosen. `children` go below the options. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
  children,
}: PropsWithChildren<OptionSheetProps<Value>>) {
  const isMenu = value === undefined;
  return (
    <Sheet title={title} onClose={onClose}>
      {options.length > 0 && (
        <ListCard>
          {options.map(option => (
            <ListRow
              key={String(option.value)}
              role={isMenu ? 'button' : 'radio'}
              aria-checked={isMenu ? undefined : option.value === value}
              title={option.label}
              subtitle={option.description}
              leading={option.leading}
              trailing={option.value === value && <Icon name="check" color="primary" />}
              onPress={() => {
                onClose();
                onSelect(option.value);
              }}
            />
          ))}
        </ListCard>
      )}
      {children}
    </Sheet>
  );
}
