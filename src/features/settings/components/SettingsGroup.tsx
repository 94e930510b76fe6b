import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { spacing, useTheme, type Tone } from '../../../theme';

export const SETTINGS_ICON_SIZE = 34;

export function SettingsGroup({ caption, children }: PropsWithChildren<{ caption: string }>) {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
      <ListCard>{children}</ListCard>
    </View>
  );
}

export interface SettingsRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  value?: string;
  isBusy?: boolean;
  onPress(): void;
}

export function SettingsRow({ icon, tone, title, value, isBusy, onPress }: SettingsRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone} size={SETTINGS_ICON_SIZE} />}
      title={title}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          value && (
            <Text variant="label" weight="regular" color="textSecondary">
              {value}
            </Text>
          )
        )
      }
      hasChevron={!isBusy}
      onPress={isBusy ? undefined : onPress}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, marginTop: spacing.xs },
  caption: { paddingHorizontal: 2 },
});
