import type { PropsWithChildren } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { createStyles, radius, spacing, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';

interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Called by Android's back button. */
  onClose(): void;
}

/** A centred card that is open while it is mounted. `children` go below the message. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  onClose,
  children,
}: PropsWithChildren<DialogProps>) {
  const styles = useStyles();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={styles.centered}
      >
        <View style={styles.card}>
          <View style={styles.texts}>
            <IconCircle icon={icon} tone={tone} size={56} />
            <Text role="heading" variant="heading" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  texts: { alignItems: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
}));
