import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { signIn } from '../../../api/endpoints/auth';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormError } from '../../../components/form/FormError';
import { PasswordField } from '../../../components/form/PasswordField';
import { Logo } from '../../../components/Logo';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useOnlineForm } from '../../../hooks/useOnlineForm';
import { useAppNavigation } from '../../../navigation/routes';
import { useSessionStore } from '../../../store/sessionStore';
import { useApi, useSession } from '../../../sync/SessionProvider';
import { spacing } from '../../../theme';
import { EmailField } from '../components/EmailField';
import { createCurrentPasswordRule, createEmailRule } from '../credentialRules';

export function WelcomeScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useAppNavigation();
  const api = useApi();
  const { startSession } = useSession();
  const endReason = useSessionStore(state => state.endReason);
  const { control, getValues, setFocus, isSubmitting, submit } = useOnlineForm({
    schema: object({ email: createEmailRule(), password: createCurrentPasswordRule() }),
    defaultValues: { email: '', password: '' },
    onSubmit: async credentials => startSession(await signIn(api, credentials)),
  });

  return (
    <Screen>
      <View style={styles.content}>
        <View style={styles.brand}>
          <Logo />
          <Text role="heading" variant="amount" style={styles.name}>
            {t('common:appName')}
          </Text>
          <Text variant="input" color="textSecondary" align="center">
            {t('tagline')}
          </Text>
        </View>
        {endReason && endReason !== 'signOut' && (
          <Banner tone="info" icon="information-outline" message={t(`sessionEnded.${endReason}`)} />
        )}
        <EmailField
          control={control}
          name="email"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <View>
          <PasswordField
            control={control}
            name="password"
            label={t('password')}
            autoComplete="current-password"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          <Button
            isCompact
            variant="text"
            label={t('forgotPassword')}
            style={styles.forgotPassword}
            onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
          />
        </View>
        <FormError control={control} />
        <Button label={t('signIn')} isBusy={isSubmitting} onPress={submit} />
        <Button
          variant="outline"
          label={t('signUp')}
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('freeTrial')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  brand: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  name: { marginTop: spacing.sm },
  forgotPassword: { alignSelf: 'flex-end' },
});
