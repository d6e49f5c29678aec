import type { ReactNode } from 'react';

import { describeLot } from '@/components/products/describeLot';
import { Row } from '@/components/ui/Row';
import type { DocumentLine } from '@contracts/goods';

import { openProduct } from '../products/links';

interface Props {
  line: DocumentLine;
  trailing: ReactNode;
  children?: ReactNode;
}

/** A lot on a posted document. It opens its product. */
export function DocumentLineRow({ line, ...row }: Props) {
  return (
    <Row {...row} title={line.name} detail={describeLot(line)} onPress={() => openProduct(line.product_id)} />
  );
}
