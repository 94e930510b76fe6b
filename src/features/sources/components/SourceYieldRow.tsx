import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getRankedCents, type SourceYield, type YieldRanking } from '../../../domain/sourceYield';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { SOURCE_KIND_ICONS } from '../sourceIcons';
import { SourceBar } from './SourceBar';

interface SourceYieldRowProps {
  sourceYield: SourceYield;
  ranking: YieldRanking;
  /** The ranked amount that fills the bar. */
  maxCents: number;
  onPress(): void;
}

export function SourceYieldRow({ sourceYield, ranking, maxCents, onPress }: SourceYieldRowProps) {
  const { t } = useTranslation('sources');
  const { formatMoney } = useFormatters();
  const { source, receivedCents, hourlyCents } = sourceYield;
  const total = formatMoney(receivedCents);
  const hourly = hourlyCents === null ? null : t('perHour', { amount: formatMoney(hourlyCents) });
  const [mainFigure, otherFigure] = ranking === 'total' ? [total, hourly] : [hourly, total];
  return (
    <Touchable testID="source-yield" style={styles.row} onPress={onPress}>
      <IconCircle icon={SOURCE_KIND_ICONS[source.kind]} sourceColor={source.color} />
      <View style={styles.content}>
        <Text variant="strong" numberOfLines={2}>
          {source.name}
        </Text>
        <SourceBar
          color={source.color}
          cents={getRankedCents(sourceYield, ranking) ?? 0}
          maxCents={maxCents}
        />
        <View style={styles.figures}>
          <Text
            variant={mainFigure ? 'strong' : 'caption'}
            color={mainFigure ? 'text' : 'textSecondary'}
            isTabular
          >
            {mainFigure ?? t('list.noHours')}
          </Text>
          <Text variant="caption" color="textSecondary" isTabular>
            {otherFigure}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.sm,
  },
  content: { flex: 1, gap: 6 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
