import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../Icon';
import { IconCircle } from '../IconCircle';
import { Text } from '../Text';

interface FormIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** Says what a short form is for, above its fields. */
export function FormIntro({ icon, tone, title, message }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <IconCircle icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  title: { marginTop: spacing.sm },
});
