import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { createStyles, radius, spacing } from '../../../theme';

interface UnknownSourceCardProps {
  name: string;
  /** Omitted when there is no source to link to. */
  onLink?(): void;
  onCreate(): void;
}

export function UnknownSourceCard({ name, onLink, onCreate }: UnknownSourceCardProps) {
  const styles = useStyles();
  const { t } = useTranslation('sourceLinking');
  const addName = (label: string) => (name ? `${label}: ${name}` : label);
  return (
    <View style={styles.card}>
      <Text variant="label">{name ? t('unknown', { name }) : t('unnamed')}</Text>
      <ChipRow>
        {onLink && (
          <Chip label={t('link')} accessibilityLabel={addName(t('link'))} onPress={onLink} />
        )}
        <Chip
          isSelected
          label={t('create')}
          accessibilityLabel={addName(t('create'))}
          onPress={onCreate}
        />
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: tints.warning,
  },
}));
