import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { z } from 'zod';

import { typed, WHOLE } from '@/components/forms/typedFields';
import { useZodForm } from '@/components/forms/useZodForm';
import { describeConversion, statedUnitsPerPack } from '@/components/linking/conversion';
import { ConversionField } from '@/components/linking/ConversionField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/Notice';
import { useCommand } from '@/hooks/useCommand';
import { describeItem } from '@/lib/describePack';
import { dotted } from '@/lib/format';
import { showToast, toastError } from '@/store/toast';
import { positiveQuantity } from '@contracts/fields';
import type { Offer } from '@contracts/marketplace';
import { linkItem, type Outlook, unlinkItem } from '@contracts/restock';

const schema = z.object({ units: typed(WHOLE, positiveQuantity) });

interface Props {
  product: Outlook;
  offer: Offer;
  command: { isPending: boolean; error: unknown };
  onConfirm: (units: number) => void;
  onClose: () => void;
}

function ConversionSheet({ product, offer, onConfirm, ...sheet }: Props) {
  const { control, handleSubmit } = useZodForm(schema, { units: '' });
  const { name } = product;
  return (
    <ConfirmSheet
      {...sheet}
      title={t`Link ${name}`}
      message={dotted(offer.name, describeItem(offer))}
      confirmLabel={t`Link`}
      onConfirm={handleSubmit(({ units }) => onConfirm(units))}
    >
      <ConversionField control={control} name="units" item={offer} product={product} />
    </ConfirmSheet>
  );
}

/** Links an item in one tap, and asks for the conversion only where the item doesn't state it. Render `feedback`. */
export function useLinking(product: Outlook) {
  const [asking, setAsking] = useState<Offer>();
  const unlink = useCommand(unlinkItem, { onError: toastError });
  const command = useCommand(linkItem);

  const send = (offer: Offer, units: number) =>
    command.mutate(
      { product_id: product.id, catalog_item_id: offer.id, units_per_pack: units },
      {
        onSuccess: (made) => {
          const conversion = describeConversion(offer.unit, units, product.unit);
          setAsking(undefined);
          showToast(t`Linked: ${conversion}`, () => unlink.mutate(made));
        },
      },
    );

  return {
    link(offer: Offer) {
      const units = statedUnitsPerPack(offer, product.unit);
      command.reset();
      if (units) send(offer, units);
      else setAsking(offer);
    },
    pendingId: command.isPending ? command.variables.catalog_item_id : undefined,
    feedback: asking ? (
      <ConversionSheet
        product={product}
        offer={asking}
        command={command}
        onConfirm={(units) => send(asking, units)}
        onClose={() => setAsking(undefined)}
      />
    ) : (
      <ErrorNotice error={command.error} />
    ),
  };
}
