import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { restoreLanguage } from '@/lib/language';
import { hasSettings } from '@/lib/settings';
import { startQueue } from '@/store/queue';
import { restoreSession } from '@/store/session';

void SplashScreen.preventAutoHideAsync();

/** True once fonts, language and the stored session are in. None of them waits for the network. */
export function useStartUp(): boolean {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();

  useEffect(() => {
    void Promise.all([
      loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, ...Ionicons.font }),
      restoreLanguage(),
      hasSettings && restoreSession().then(startQueue),
    ])
      .then(
        () => setOutcome({}),
        (error: unknown) => setOutcome({ error }),
      )
      .finally(SplashScreen.hide);
  }, []);

  if (outcome?.error) throw outcome.error;
  return outcome !== undefined;
}
