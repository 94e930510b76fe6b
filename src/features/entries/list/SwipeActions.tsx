import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, spacing, useTheme } from '../../../theme';

export const SWIPE_ACTION_WIDTH = 80;

interface SwipeActionProps {
  icon: IconName;
  label: string;
  color: 'primarySolid' | 'dangerSolid';
  onPress(): void;
}

function SwipeAction({ icon, label, color, onPress }: SwipeActionProps) {
  const backgroundColor = useTheme().colors[color];
  return (
    <Touchable
      aria-label={label}
      style={[useStyles().action, { backgroundColor }]}
      onPress={onPress}
    >
      <Icon name={icon} size={22} color="onSolid" />
      <Text
        variant="caption"
        weight="semibold"
        color="onSolid"
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface SwipeActionsProps {
  /** Absent when the entry has nothing left to receive. */
  onMarkReceived?(): void;
  onDelete(): void;
}

export function SwipeActions({ onMarkReceived, onDelete }: SwipeActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={useStyles().actions}>
      {onMarkReceived && (
        <SwipeAction
          icon="check"
          color="primarySolid"
          label={t('markReceived')}
          onPress={onMarkReceived}
        />
      )}
      <SwipeAction
        icon="trash-can-outline"
        color="dangerSolid"
        label={t('delete')}
        onPress={onDelete}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
}));
