import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { Empty } from '@/components/ui/Empty';
import { useIsOwner } from '@/store/session';

import { openEditor, openImport } from '../links';

export function NoProducts() {
  const isOwner = useIsOwner();
  return (
    <Empty
      icon="cube-outline"
      title={t`No products yet`}
      message={t`Add your first product or receive goods.`}
    >
      {isOwner && <Button small label={t`Add a product`} onPress={openEditor} />}
      <Button
        small
        look={isOwner ? 'white' : 'primary'}
        label={t`Receive goods`}
        onPress={() => router.push('/goods-in/new')}
      />
      {isOwner && <Button look="link" label={t`Import from a spreadsheet`} onPress={openImport} />}
    </Empty>
  );
}
