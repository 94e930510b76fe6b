import { useFormatters } from '../hooks/useFormatters';
import { FitText } from './FitText';
import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  cents: number;
  /** Fills the parent's width and scales down to it. Otherwise the amount takes the width it needs. */
  shouldFit?: boolean;
}

export function Money({ cents, shouldFit, variant = 'strong', ...props }: MoneyProps) {
  const { formatMoney } = useFormatters();
  const TextComponent = shouldFit ? FitText : Text;
  return (
    <TextComponent isTabular variant={variant} {...props}>
      {formatMoney(cents)}
    </TextComponent>
  );
}
