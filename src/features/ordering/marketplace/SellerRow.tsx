import type { ComponentProps } from 'react';

import { TierPill } from '@/components/orders/TierPill';
import { Row } from '@/components/ui/Row';
import { Monogram } from '@/components/ui/Tile';
import type { Seller } from '@contracts/marketplace';

type Props = { seller: Seller } & Pick<ComponentProps<typeof Row>, 'detail' | 'surface' | 'onPress'>;

/** A supplier with the tier it gave her. */
export function SellerRow({ seller: { supplier_name, tier_name, percent }, ...row }: Props) {
  return (
    <Row
      {...row}
      leading={<Monogram name={supplier_name} />}
      title={supplier_name}
      trailing={tier_name !== null && <TierPill name={tier_name} percent={percent} />}
    />
  );
}
