import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { isRinging } from '@/alarms/alarm';
import { Behind } from '@/components/Behind';
import { ConfirmProvider } from '@/components/Confirm';
import { colors } from '@/components/theme/tokens';
import { useCompanion } from '@/components/useCompanion';
import { ConsentSheet } from './ConsentSheet';
import { RingingAlarm } from './RingingAlarm';
import { Toasts } from './Toasts';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function RootLayout() {
  const { stores, consent, isLoaded } = useCompanion();
  const [hasFonts, fontError] = useFonts({ Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold });
  const isAskingConsent = useStore(consent.question, Boolean);
  const isAlarmRinging = useStore(stores.alarms, (alarms) => alarms.some(isRinging));
  const isReady = useStore(isLoaded) && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.app}>
      <StatusBar style="light" />
      <Behind isCovered={isAskingConsent || isAlarmRinging}>
        <ConfirmProvider>
          <Routes />
        </ConfirmProvider>
      </Behind>
      <Toasts />
      <ConsentSheet />
      <RingingAlarm />
    </GestureHandlerRootView>
  );
}

function Routes() {
  const isOnboarded = useStore(useCompanion().stores.settings, (settings) => settings.onboarded);
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="index" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.background } });
