import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountCard, type AmountCardProps } from './AmountCard';

interface YearCardProps extends Pick<AmountCardProps, 'cents' | 'caption' | 'details'> {
  year: number;
  onYearChange(year: number): void;
}

/** An `AmountCard` whose arrows step through years. */
export function YearCard({ year, onYearChange, ...props }: PropsWithChildren<YearCardProps>) {
  const { t } = useTranslation();
  return (
    <AmountCard
      {...props}
      title={String(year)}
      previous={{ label: t('previousYear'), onPress: () => onYearChange(year - 1) }}
      next={{ label: t('nextYear'), onPress: () => onYearChange(year + 1) }}
    />
  );
}
