import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsSheetOpen } from '@/store/openSheets';

/** Renders bottom sheets above `children`, which VoiceOver and TalkBack skip while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }) {
  const isSheetOpen = useIsSheetOpen();
  return (
    <BottomSheetModalProvider>
      <View
        className="flex-1"
        // Without this, each change of the props below would move the screens to another native parent.
        collapsable={false}
        accessibilityElementsHidden={isSheetOpen}
        importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
