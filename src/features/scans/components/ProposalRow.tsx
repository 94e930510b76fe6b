import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Money } from '../../../components/Money';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getMonth } from '../../../domain/dates';
import type { ReviewedProposal } from '../../../domain/scanReview';
import type { Month } from '../../../domain/types';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { formatShiftTimes } from '../../entries/formatShiftTimes';
import { DateTile } from './DateTile';

interface ProposalRowProps {
  shift: ReviewedProposal;
  /** The schedule's month. A shift outside it names its own. */
  month: Month;
  overlapName: string | undefined;
  onEdit(): void;
  onRemove(): void;
}

export function ProposalRow({ shift, month, overlapName, onEdit, onRemove }: ProposalRowProps) {
  const { t } = useTranslation('scans');
  const { formatDate, formatMonth } = useFormatters();
  const { proposal, source, draft, existingEntry } = shift;
  const { serviceDate, times } = proposal;
  const cents = existingEntry?.grossCents ?? draft?.grossCents ?? proposal.valueCents;
  const subtitle = [
    getMonth(serviceDate) !== month && formatMonth(getMonth(serviceDate), 'name'),
    source?.name ?? proposal.sourceText,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View testID="proposal-row" style={styles.row}>
      <Touchable onPress={onEdit} style={styles.content}>
        <DateTile date={serviceDate} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="strong" color={existingEntry ? 'textSecondary' : 'text'}>
              {(times && formatShiftTimes(times)) ?? t('review.noTimes')}
            </Text>
            {cents ? (
              <Money cents={cents} color={existingEntry ? 'textSecondary' : 'text'} />
            ) : null}
          </View>
          {subtitle !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {existingEntry && <Badge tone="neutral" label={t('review.existing')} />}
          {!cents && source && <Badge tone="danger" label={t('review.noValue')} />}
          {overlapName !== undefined && (
            <Badge
              tone="warning"
              label={
                overlapName
                  ? t('review.overlap', { name: overlapName })
                  : t('review.unnamedOverlap')
              }
            />
          )}
        </View>
      </Touchable>
      <IconButton
        icon="close"
        size={20}
        color="textSecondary"
        label={t('review.remove', { date: formatDate(serviceDate, 'short') })}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  titleLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
