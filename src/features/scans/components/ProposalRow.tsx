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
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { formatShiftTimes } from '../../entries/formatShiftTimes';
import { DateTile } from './DateTile';

interface ProposalRowProps {
  shift: ReviewedProposal;
  /** The schedule's month. A shift outside it names its own. */
  month: Month;
  overlapName: string | undefined;
  onEdit(): void;
  /** Removes the proposal, or restores a removed one. */
  onToggle(): void;
}

export function ProposalRow({ shift, month, overlapName, onEdit, onToggle }: ProposalRowProps) {
  const { t } = useTranslation('scans');
  const { formatDate, formatMonth } = useFormatters();
  const { proposal, source, draft, existingEntry } = shift;
  const { serviceDate, times, isRemoved } = proposal;
  const color = existingEntry || isRemoved ? 'textSecondary' : 'text';
  const cents = existingEntry?.grossCents ?? draft?.grossCents ?? proposal.valueCents;
  const subtitle = [
    getMonth(serviceDate) !== month && formatMonth(getMonth(serviceDate), 'name'),
    isRemoved ? t('review.removed') : (source?.name ?? proposal.sourceText),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View testID="proposal-row" style={styles.row}>
      <Touchable
        onPress={isRemoved ? onToggle : onEdit}
        style={[styles.content, existingEntry && styles.withoutAction]}
      >
        <DateTile date={serviceDate} />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text variant="strong" color={color} style={isRemoved && styles.removed}>
              {(times && formatShiftTimes(times)) ?? t('review.noTimes')}
            </Text>
            {cents && !isRemoved ? <Money cents={cents} color={color} /> : null}
          </View>
          {subtitle !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {existingEntry && <Badge tone="neutral" label={t('review.existing')} />}
          {!cents && source && !isRemoved && <Badge tone="danger" label={t('review.noValue')} />}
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
      {!existingEntry && (
        <IconButton
          icon={isRemoved ? 'undo' : 'close'}
          size={20}
          color={isRemoved ? 'primary' : 'textSecondary'}
          label={t(isRemoved ? 'review.restore' : 'review.remove', {
            date: formatDate(serviceDate, 'short'),
          })}
          onPress={onToggle}
        />
      )}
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
  withoutAction: { paddingRight: MIN_TOUCH_SIZE },
  removed: { textDecorationLine: 'line-through' },
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
  titleLine: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
