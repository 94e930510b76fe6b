import Svg, { Rect } from 'react-native-svg';
import type { SourceColor } from '../../../domain/types';
import { useTheme } from '../../../theme';

const HEIGHT = 8;
/** Keeps a small amount visible beside a large one. */
const MIN_PERCENT = 3;

interface SourceBarProps {
  color: SourceColor;
  cents: number;
  /** The amount that fills the bar. */
  maxCents: number;
}

/** One bar of a horizontal chart. It is decorative: the text beside it gives the amount. */
export function SourceBar({ color, cents, maxCents }: SourceBarProps) {
  const { colors, sourceColors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.border} />
      {cents > 0 && (
        <Rect
          width={`${Math.max(MIN_PERCENT, (100 * cents) / maxCents)}%`}
          height={HEIGHT}
          rx={HEIGHT / 2}
          fill={sourceColors[color]}
        />
      )}
    </Svg>
  );
}
