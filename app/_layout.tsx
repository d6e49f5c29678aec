import '@/theme/global.css';

import { Stack } from 'expo-router';

import { PlainStack } from '@/components/navigation/PlainStack';
import { AppShell } from '@/components/shell/AppShell';
import { stageOf, useSession } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

const ROUTE_OF_STAGE = {
  'signed-out': '(auth)',
  'choosing-path': 'welcome',
  'awaiting-approval': 'awaiting-approval',
  pharmacy: '(pharmacy)',
  supplier: '(supplier)',
};

export default function RootLayout() {
  const current = useSession(stageOf);
  return (
    <AppShell>
      <PlainStack>
        <Stack.Screen name="index" />
        {Object.entries(ROUTE_OF_STAGE).map(([stage, route]) => (
          <Stack.Protected key={stage} guard={stage === current}>
            <Stack.Screen name={route} />
          </Stack.Protected>
        ))}
        <Stack.Protected guard={current === 'pharmacy' || current === 'supplier'}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={current !== 'signed-out'}>
          <Stack.Screen name="delete-data" />
        </Stack.Protected>
      </PlainStack>
    </AppShell>
  );
}
