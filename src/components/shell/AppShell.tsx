import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { queryClient } from '@/lib/queryClient';
import { hasSettings } from '@/lib/settings';
import { color, COLUMN_WIDTH } from '@/theme/tokens';

import { MissingSettingsScreen } from './MissingSettingsScreen';
import { SheetProvider } from './SheetProvider';
import { useStartUp } from './useStartUp';
import { ToastHost } from '../ui/ToastHost';

export function AppShell({ children }: { children: ReactNode }) {
  if (!useStartUp()) return null;
  if (!hasSettings) return <MissingSettingsScreen />;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: color.page }}>
      <StatusBar style="dark" />
      <I18nProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <View role="main" className="w-full flex-1 self-center" style={{ maxWidth: COLUMN_WIDTH }}>
            <SheetProvider>{children}</SheetProvider>
            <ToastHost />
          </View>
        </QueryClientProvider>
      </I18nProvider>
    </GestureHandlerRootView>
  );
}
