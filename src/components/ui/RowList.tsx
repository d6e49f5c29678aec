import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, View } from 'react-native';

import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ReadState } from '@/hooks/useRead';

import { NotLoaded, StaleNotice } from './Loaded';
import { RowCell } from './RowCell';

interface Props<Item> {
  /** Never from a deferred value: FlashList changes its layout state while rendering, before React commits. */
  rows: readonly Item[] | undefined;
  /** Where the rows come from: gives the list its loading states, pull to refresh and further pages. */
  read?: ReadState<unknown>;
  keyOf: (row: Item) => string;
  /** It gets no index, because FlashList doesn't render a row again when only its index changes. */
  renderRow: (row: Item) => ReactElement;
  /** Scrolls away with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactElement | null;
  ref?: Ref<FlashListRef<Item>>;
}

const CONTENT = { paddingHorizontal: 20, paddingBottom: 12 };
// In points. This is FlashList's default on a phone; its default in a browser is 500.
const DRAW_DISTANCE = 250;
// The default would hold the old first row in place and hide new ones above it.
const START_AT_TOP = { disabled: true };
// Native only: react-native-web also blurs the focused input on a programmatic scroll.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

/** A long list that draws only what is in view. Use it in a `Screen` with `scroll={false}`. */
export function RowList<Item>({ rows, read, keyOf, renderRow, header, footer, empty, ref }: Props<Item>) {
  const pull = usePullToRefresh(read?.refetch);
  return (
    <FlashList
      ref={ref}
      data={rows}
      CellRendererComponent={RowCell}
      keyExtractor={keyOf}
      // The key stops a recycled cell from carrying one row's press, typing or swipe over to another.
      renderItem={({ item }) => <Fragment key={keyOf(item)}>{renderRow(item)}</Fragment>}
      drawDistance={DRAW_DISTANCE}
      ListHeaderComponent={
        <View className={header || read?.error ? 'gap-3 pb-3' : ''}>
          {read && <StaleNotice read={read} />}
          {header}
        </View>
      }
      ListFooterComponent={<View className="gap-3">{footer}</View>}
      ListEmptyComponent={read && !rows ? <NotLoaded read={read} /> : empty}
      onEndReached={read?.loadMore}
      onEndReachedThreshold={1}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={START_AT_TOP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      tabIndex={0}
      {...(read && pull)}
    />
  );
}
