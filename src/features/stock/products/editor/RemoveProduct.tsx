import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useState } from 'react';

import { goBack } from '@/components/navigation/goBack';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { showToast } from '@/store/toast';
import { deleteProduct } from '@contracts/products';
import type { Product } from '@contracts/stockCopy';

import { useArchiving } from '../queries';

export function ArchiveButton({ product }: { product: Product }) {
  const { archive, isPending } = useArchiving(product, goBack);
  return (
    <>
      <Button
        look="white"
        icon="archive-outline"
        label={t`Archive product`}
        busy={isPending}
        onPress={archive}
      />
      <Text variant="detail" className="text-center">
        {t`It can no longer be sold. Its history stays, and you can restore it.`}
      </Text>
    </>
  );
}

export function DeleteButton({ product: { id, name } }: { product: Product }) {
  const [asking, setAsking] = useState(false);
  const remove = useCommand(deleteProduct, {
    onSuccess: () => {
      showToast(t`Product deleted`);
      router.dismissTo('/stock');
    },
  });
  return (
    <>
      <Button look="danger" icon="trash-outline" label={t`Delete product`} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          danger
          title={t`Delete this product?`}
          message={t`${name} and its packs will be gone for good.`}
          confirmLabel={t`Delete`}
          command={remove}
          onConfirm={() => remove.mutate({ id })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
