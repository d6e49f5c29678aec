import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { showToast, toastError } from '@/store/toast';
import { type OwnItem, removeCatalogItem } from '@contracts/catalog';

import { returnToCatalog } from '../links';
import { useQuickChange } from '../queries';

export function ArchivedNotice({ item }: { item: OwnItem }) {
  const { changeTo } = useQuickChange(item, 'archived', { onError: toastError });
  return (
    <Notice
      icon="archive-outline"
      message={t`Archived: pharmacies don't see this item.`}
      action={{ label: t`Restore`, onPress: () => changeTo(false) }}
    />
  );
}

export function ArchiveButton({ item }: { item: OwnItem }) {
  const { changeTo, isPending } = useQuickChange(item, 'archived', {
    onDone: returnToCatalog,
    onError: toastError,
  });
  return (
    <>
      <Button
        look="white"
        icon="archive-outline"
        label={t`Archive item`}
        busy={isPending}
        onPress={() => changeTo(true)}
      />
      <Text variant="detail" className="text-center">
        {t`Pharmacies will no longer see it. Its orders stay, and you can restore it.`}
      </Text>
    </>
  );
}

export function DeleteButton({ item: { id, name } }: { item: OwnItem }) {
  const [asking, setAsking] = useState(false);
  const remove = useCommand(removeCatalogItem, {
    onSuccess: ({ archived }) => {
      showToast(archived ? t`It has just been ordered, so it was archived instead.` : t`Item deleted`);
      returnToCatalog();
    },
  });
  return (
    <>
      <Button look="danger" icon="trash-outline" label={t`Delete item`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={t`Delete this item?`}
          message={t`${name} will be gone for good.`}
          confirmLabel={t`Delete`}
          command={remove}
          onConfirm={() => remove.mutate({ id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
