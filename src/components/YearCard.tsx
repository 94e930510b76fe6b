import type { PropsWithChildren } from 'react';
import { AmountCard, type AmountCardProps } from './AmountCard';
import { useYearSteps } from './periodSteps';

interface YearCardProps extends Pick<AmountCardProps, 'cents' | 'caption' | 'details'> {
  year: number;
  onYearChange(year: number): void;
}

/** An `AmountCard` whose arrows step through years. */
export function YearCard({ year, onYearChange, ...props }: PropsWithChildren<YearCardProps>) {
  const steps = useYearSteps(year, onYearChange);
  return <AmountCard {...props} {...steps} title={String(year)} />;
}
