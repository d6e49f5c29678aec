import { t } from '@lingui/core/macro';

import { describeConversion } from '@/components/linking/conversion';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useCommand } from '@/hooks/useCommand';
import { useOnline } from '@/hooks/useOnline';
import { dotted } from '@/lib/format';
import { showToast, toastError } from '@/store/toast';
import { type LinkedItem, linkItem, type Outlook, unlinkItem } from '@contracts/restock';

import { LikelyItems } from './LikelyItems';

function LinkRow({ product, link }: { product: Outlook; link: LinkedItem }) {
  const { name, unit, units_per_pack, supplier_name: supplier } = link;
  const relink = useCommand(linkItem, { onError: toastError });
  const unlink = useCommand(unlinkItem, {
    onError: toastError,
    onSuccess: () => showToast(t`Unlinked ${name}`, () => relink.mutate({ ...link, product_id: product.id })),
  });
  return (
    <Row
      surface="inset"
      title={supplier}
      detail={dotted(name, describeConversion(unit, units_per_pack, product.unit))}
      trailing={
        <Button
          look="link"
          label={t`Unlink`}
          spokenLabel={t`Unlink ${name} at ${supplier}`}
          busy={unlink.isPending}
          disabled={!useOnline()}
          onPress={() => unlink.mutate(link)}
        />
      }
    />
  );
}

export function LinksCard({ product, links }: { product: Outlook; links: readonly LinkedItem[] }) {
  const { name } = product;
  return (
    <Card title={links.length ? t`Linked items` : t`Not linked to a supplier yet`}>
      <Text variant="detail">
        {links.length
          ? t`These count as your ${name}, and so does any item with their barcode or registration number.`
          : t`Link the item that matches your ${name} to see every supplier's price.`}
      </Text>
      {links.map((link) => (
        <LinkRow key={link.catalog_item_id} product={product} link={link} />
      ))}
      <LikelyItems product={product} maxCount={links.length ? 0 : 3} />
    </Card>
  );
}
