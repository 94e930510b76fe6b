import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { KeyboardAvoidingView, StatusBar, View } from 'react-native';
import { ConfirmationHost } from '../components/ConfirmationHost';
import { useIsSheetOpen } from '../components/Sheet';
import { ToastHost } from '../components/Toast';
import { useSessionStore } from '../store/sessionStore';
import { createStyles, useTheme } from '../theme';
import { RootNavigator } from './RootNavigator';

/** Hosts the screens and what floats above them, all of which shrink to clear the keyboard. */
export function NavigationRoot() {
  const styles = useStyles();
  const { scheme, colors } = useTheme();
  const isSheetOpen = useIsSheetOpen();
  const sessionStatus = useSessionStore(state => state.status);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      {sessionStatus !== 'restoring' && (
        // The key closes every dialog, sheet and toast when a session starts or ends.
        <View key={sessionStatus} style={styles.layer}>
          <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <ConfirmationHost>
              <BottomSheetModalProvider>
                <View aria-hidden={isSheetOpen} style={styles.layer}>
                  <RootNavigator />
                </View>
              </BottomSheetModalProvider>
            </ConfirmationHost>
          </NavigationContainer>
          <ToastHost />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  layer: { flex: 1, backgroundColor: colors.background },
}));
