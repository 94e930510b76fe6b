import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { TaxReport } from '../../../domain/taxReport';
import type { SourceColor } from '../../../domain/types';
import { listActiveMonths, type YearFigures } from '../../../domain/yearFigures';
import { useFormatters } from '../../../hooks/useFormatters';
import { createStyles, spacing } from '../../../theme';
import { CardTitle } from './CardTitle';
import { OwnShareRows } from './FigureRows';

interface SourceCardProps {
  title: string;
  sourceColor?: SourceColor;
  yearFigures: YearFigures;
}

function SourceCard({ title, sourceColor, yearFigures }: SourceCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('taxReport');
  const { formatMonth } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = t(isExpanded ? 'sources.hideMonths' : 'sources.showMonths');
  return (
    <Card testID="source-card">
      <CardTitle title={title} sourceColor={sourceColor} />
      <OwnShareRows figures={yearFigures.total} />
      <Button
        isCompact
        variant="outline"
        icon={isExpanded ? 'chevron-up' : 'chevron-down'}
        label={toggleLabel}
        accessibilityLabel={`${toggleLabel}: ${title}`}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        listActiveMonths(yearFigures).map(({ month, figures }) => (
          <View key={month} style={styles.month}>
            <Text role="heading" variant="heading">
              {formatMonth(month, 'name')}
            </Text>
            <OwnShareRows figures={figures} />
          </View>
        ))}
    </Card>
  );
}

export function SourcesSection({ report: { sources, allSources } }: { report: TaxReport }) {
  const { t } = useTranslation('taxReport');
  return (
    <>
      {sources.length !== 1 && <SourceCard title={t('sources.all')} yearFigures={allSources} />}
      {sources.map(({ source, ...yearFigures }) => (
        <SourceCard
          key={source.id}
          title={source.name}
          sourceColor={source.color}
          yearFigures={yearFigures}
        />
      ))}
      <Banner tone="neutral" icon="information-outline" message={t('sources.note')} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  month: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
