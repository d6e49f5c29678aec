import { LineOptionsSheet } from './LineOptionsSheet';
import { type DraftStore, useLine } from '../draft/store';
import { linked } from '../linking/links';
import { LinkSheet } from '../linking/LinkSheet';

export interface OpenLineSheet {
  kind: 'options' | 'link';
  key: string;
}

interface Props {
  draft: DraftStore;
  open: OpenLineSheet;
  onChange: (open: OpenLineSheet | undefined) => void;
}

/** Drawn outside the list, which drops a line when the keyboard pushes it out of view. */
export function LineSheet({ draft, open: { kind, key }, onChange }: Props) {
  const line = useLine(draft, key);
  const close = () => onChange(undefined);
  if (!line) return null;
  if (kind === 'options' || !line.item) {
    return (
      <LineOptionsSheet
        draft={draft}
        line={line}
        onLink={() => onChange({ kind: 'link', key })}
        onClose={close}
      />
    );
  }
  return (
    <LinkSheet
      line={line}
      item={line.item}
      onLink={(product, size) => {
        draft.revise(key, (now) => linked(now, product, size));
        close();
      }}
      onClose={close}
    />
  );
}
