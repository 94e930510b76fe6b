import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The bar behind a header's content, which extends under the status bar. */
export function HeaderBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** `back` for a pushed screen, `close` for a form, or another control on a tab. */
  leading?: 'back' | 'close' | ReactElement | null;
  /** Up to two `IconButton`s. */
  actions?: ReactNode;
}

export function Header({ title, leading = 'back', actions }: HeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <View style={styles.side}>
        {typeof leading === 'string' ? (
          <IconButton
            icon={leading === 'back' ? 'arrow-left' : 'close'}
            label={t(leading)}
            onPress={() => navigation.goBack()}
          />
        ) : (
          leading
        )}
      </View>
      <Text role="heading" variant="heading" align="center" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </HeaderBar>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.header },
  content: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end' },
  title: { flexShrink: 1, maxWidth: '64%' },
}));
