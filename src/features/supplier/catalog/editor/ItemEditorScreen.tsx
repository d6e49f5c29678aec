import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useReducer, useState } from 'react';

import { changesTo } from '@/components/forms/useRecordForm';
import { Screen } from '@/components/navigation/Screen';
import { NotLoaded } from '@/components/ui/Loaded';
import { useCommand } from '@/hooks/useCommand';
import { useRead } from '@/hooks/useRead';
import { addCatalogItem, catalogItemDetail, type ItemWithUse, updateCatalogItem } from '@contracts/catalog';

import { asTyped, blankItem, fixedPartsOf, inAnotherPack } from './itemForm';
import { ItemFormScreen } from './ItemFormScreen';
import { ArchiveButton, ArchivedNotice, DeleteButton } from './RemoveItem';
import type { EditorParams } from '../links';
import { showInLists } from '../queries';

interface Restartable {
  onDiscarded: () => void;
}

function NewItem({ like, barcode, onDiscarded }: Restartable & { like?: ItemWithUse; barcode?: string }) {
  const [initial] = useState(() => (like ? inAnotherPack(like) : blankItem(barcode)));
  const add = useCommand(addCatalogItem);
  return (
    <ItemFormScreen
      title={t`New item`}
      initial={initial}
      draftName={`new item ${like?.id ?? barcode ?? ''}`}
      command={add}
      save={add.mutateAsync}
      onDiscarded={onDiscarded}
    />
  );
}

function EditItem({ item, onDiscarded }: Restartable & { item: ItemWithUse }) {
  const [asOpened] = useState(item);
  const update = useCommand(updateCatalogItem, { onSuccess: showInLists });
  const fixed = fixedPartsOf(item);
  return (
    <ItemFormScreen
      title={t`Edit item`}
      initial={asTyped(asOpened)}
      draftName={`item ${item.id}`}
      fixed={fixed}
      command={update}
      save={(values) => update.mutateAsync({ ...changesTo(asOpened, values), ...fixed, id: item.id })}
      onDiscarded={onDiscarded}
      above={item.archived && <ArchivedNotice item={item} />}
      below={item.ordered ? !item.archived && <ArchiveButton item={item} /> : <DeleteButton item={item} />}
    />
  );
}

/** Waits for a fresh read where there is a connection, because a form keeps the values that it opens with. */
function WithItem({ id, children }: { id: string; children: (item: ItemWithUse) => ReactNode }) {
  const read = useRead(catalogItemDetail, { id });
  const [opened, setOpened] = useState(false);
  if (!opened && read.data && !read.isFetching) setOpened(true);
  if (opened && read.data) return children(read.data);
  return (
    <Screen title={t`Catalog item`}>
      <NotLoaded read={read} />
    </Screen>
  );
}

export function ItemEditorScreen() {
  const { id, like, barcode } = useLocalSearchParams<EditorParams>();
  const [attempt, startOver] = useReducer((count: number) => count + 1, 0);
  const known = id ?? like;
  if (!known) return <NewItem key={attempt} barcode={barcode} onDiscarded={startOver} />;
  return (
    <WithItem key={`${known} ${attempt}`} id={known}>
      {(item) =>
        id ? (
          <EditItem item={item} onDiscarded={startOver} />
        ) : (
          <NewItem like={item} onDiscarded={startOver} />
        )
      }
    </WithItem>
  );
}
