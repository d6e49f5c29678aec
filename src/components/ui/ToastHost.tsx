import { t } from '@lingui/core/macro';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { hideToast, useToast } from '@/store/toast';

import { Text } from './Text';
import { Touch } from './Touch';

const SHOWN_MS = 3_500;
const SHOWN_WITH_UNDO_MS = 7_000;
const ABOVE_MAIN_BUTTON = 96;

export function ToastHost() {
  const { toast } = useToast();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.undo ? SHOWN_WITH_UNDO_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const undo = () => {
    hideToast();
    toast.undo?.();
  };
  // Only Undo takes taps, so a toast never blocks the button under it.
  return (
    <View
      role="status"
      pointerEvents="box-none"
      className="absolute inset-x-5 min-h-12 flex-row items-center gap-3 rounded-inset bg-night px-4"
      style={{ bottom: bottom + keyboardHeight + ABOVE_MAIN_BUTTON }}
    >
      <View className="flex-1 py-3" pointerEvents="none">
        <Text variant="label" tone="white">
          {toast.message}
        </Text>
      </View>
      {toast.undo && (
        <Touch onPress={undo} className="min-h-11 min-w-11 justify-center">
          <Text variant="row" tone="accent-mid">{t`Undo`}</Text>
        </Touch>
      )}
    </View>
  );
}
