import { Stack } from 'expo-router';

import { PlainStack } from '@/components/navigation/PlainStack';
import { useIsOwner } from '@/store/session';

export default function PharmacyLayout() {
  return (
    <PlainStack>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={useIsOwner()}>
        <Stack.Screen name="(owner)" />
      </Stack.Protected>
    </PlainStack>
  );
}
