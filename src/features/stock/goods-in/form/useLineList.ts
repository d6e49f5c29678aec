import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useCallback, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { fold, matcherFor } from '@rules/text';

import { checkLine } from '../draft/checkLine';
import { type Line, nameLine } from '../draft/line';
import type { DraftStore } from '../draft/store';

function keysMatching(lines: Line[], query: string) {
  const matches = matcherFor(query);
  return lines.filter((line) => !query || matches(fold(nameLine(line)))).map(({ key }) => key);
}

/** Which lines are listed, and the ways to move among them. */
export function useLineList(draft: DraftStore, list: RefObject<FlashListRef<string> | null>) {
  const [query, setQuery] = useState('');
  const [wanted, setWanted] = useState<{ key: string }>();
  const keys = useStore(
    draft,
    useShallow(({ lines }) => keysMatching(lines, query)),
  );

  const scrollTo = useEffectEvent(
    (key: string) => void list.current?.scrollToIndex({ index: keys.indexOf(key) }),
  );
  useEffect(() => {
    if (wanted) scrollTo(wanted.key);
  }, [wanted]);

  const reveal = useCallback(
    (key: string) => {
      setQuery('');
      draft.patch(key, { folded: false });
      setWanted({ key });
    },
    [draft],
  );

  /** Folds a finished line and takes the keyboard on to the next that is unfinished. */
  const moveOn = useCallback(
    (key: string) => {
      const { lines, head } = draft.getState();
      const place = lines.findIndex((line) => line.key === key);
      const next = lines.slice(place).find((line) => !checkLine(line, head.opening).isReady);
      if (next?.key === key) return draft.patch(key, { showsErrors: true });
      draft.patch(key, { folded: true });
      if (!next) return Keyboard.dismiss();
      draft.patch(next.key, { wantsFocus: true });
      reveal(next.key);
    },
    [draft, reveal],
  );

  return { keys, query, setQuery, reveal, moveOn };
}
