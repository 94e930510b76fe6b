import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  onPress?(): void;
}

/** A tinted notice. `children` go below the text; with `onPress` the whole banner is a button. */
export function Banner({
  tone,
  icon,
  title,
  message,
  onPress,
  children,
}: PropsWithChildren<BannerProps>) {
  const style = [styles.banner, { backgroundColor: useTheme().tints[tone] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <View style={styles.texts}>
        {title ? <Text variant="strong">{title}</Text> : null}
        {message ? (
          <Text variant="label" weight="regular">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  ) : (
    <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  texts: { flex: 1, gap: 2 },
});
