import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/hooks/useOnline';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useIsSheetOpen } from '@/store/openSheets';

import { type HeaderProps, ScreenHeader } from './ScreenHeader';
import { Notice } from '../ui/Notice';

interface Props extends HeaderProps {
  /** Stays under the header while the rest scrolls: segments, search, filters. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  /** False when the content is a `RowList`, which scrolls itself. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** What being offline means on this screen. */
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({
  pinned,
  footer,
  scroll = true,
  onRefresh,
  offlineMessage,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  const online = useOnline();
  const pull = usePullToRefresh(onRefresh);
  const aboveTabs = header.kind === 'tab' || header.kind === 'home';
  const bottomInset = aboveTabs ? 0 : insets.bottom;
  const isSheetOpen = useIsSheetOpen();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer sits directly above the keyboard.
      keyboardVerticalOffset={-bottomInset}
      // A sheet avoids the keyboard itself. Shrinking a list behind it could unmount the row that owns it.
      enabled={!isSheetOpen}
      style={{ flex: 1 }}
    >
      <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
        <View className="gap-3 px-5 pb-3 pt-4">
          <ScreenHeader {...header} />
          {!online && (
            <Notice
              icon="cloud-offline-outline"
              message={offlineMessage ?? t`You're offline. What you have entered is kept.`}
            />
          )}
          {pinned}
        </View>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={onRefresh && <RefreshControl {...pull} />}
          >
            <View className="gap-3 px-5 pb-6">{children}</View>
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        <View className={footer && !aboveTabs ? 'bg-card' : 'bg-page'} style={{ paddingBottom: bottomInset }}>
          {footer ? <View className="gap-2 px-5 py-3">{footer}</View> : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
