import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';

import { LineItem } from '@/components/documents/LineItem';
import { describeLot } from '@/components/products/describeLot';
import { describeProduct, unitsOf } from '@/components/products/productWords';
import { Button } from '@/components/ui/Button';
import { CardPart } from '@/components/ui/CardPart';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { RoundButton } from '@/components/ui/RoundButton';
import { Segments } from '@/components/ui/Segments';
import { Stepper } from '@/components/ui/Stepper';
import { SwipeToRemove } from '@/components/ui/SwipeToRemove';
import { Text } from '@/components/ui/Text';
import { useStockRefresh } from '@/hooks/useProducts';
import { dotted, formatMoney, formatQty } from '@/lib/format';
import { useIsOwner } from '@/store/session';
import { showToast } from '@/store/toast';

import { changeLine, removeLines, toggleLine, useCart } from './cart';
import { discountLabel } from './DiscountSheet';
import { getLineName } from './lineName';
import { usePricedCart } from './pricedCart';
import { findLine, type PricedLine } from './pricing';
import { DiscountNote } from '../receipts/SaleParts';
import { describeQty } from '../receipts/saleWords';

function removeLine(lineKey: string) {
  const line = findLine(usePricedCart.getState(), lineKey);
  if (!line) return;
  const name = getLineName(line);
  showToast(
    t`Removed ${name}`,
    removeLines(({ key }) => key === lineKey),
  );
}

function LineProblem({ line }: { line: PricedLine }) {
  const isOwner = useIsOwner();
  // Another phone may have received stock or set the price since the last refresh.
  useStockRefresh();
  if (line.problem === 'withdrawn') return <Notice tone="danger" message={t`This is no longer sold.`} />;
  if (line.problem === 'no_price') {
    const setPrice = {
      label: t`Set price`,
      onPress: () => router.push(`/product-editor?id=${line.product_id}`),
    };
    return (
      <Notice
        tone="danger"
        message={t`It can't be sold until the owner sets its price.`}
        action={isOwner ? setPrice : undefined}
      />
    );
  }
  const available = formatQty(line.picked, line.product?.unit ?? '');
  const qty = Math.floor(line.picked / line.unitSize);
  const most = formatQty(qty, line.unit);
  return (
    <Notice
      tone="danger"
      message={t`Not enough stock: ${available} available.`}
      action={qty ? { label: t`Sell ${most}`, onPress: () => changeLine(line.key, { qty }) } : undefined}
    />
  );
}

interface Props {
  lineKey: string;
  onDiscount: (key: string) => void;
}

function LineControls({ line, onDiscount }: { line: PricedLine; onDiscount: Props['onDiscount'] }) {
  const { key, product } = line;
  const name = getLineName(line);
  const units = product && unitsOf(product).map((unit) => ({ value: unit.id, label: unit.name }));
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {units && units.length > 1 && (
        <View className="grow" style={{ flexBasis: units.length * 48, maxWidth: '100%' }}>
          <Segments<string | null>
            choices={units}
            value={line.pack_id}
            onChange={(pack_id) => changeLine(key, { pack_id })}
          />
        </View>
      )}
      <Stepper
        name={name}
        unit={line.unit}
        min={1}
        value={line.qty}
        onChange={(qty) => changeLine(key, { qty })}
      />
      <View className="grow flex-row items-center justify-end gap-3">
        <Button
          look="link"
          icon="pricetag-outline"
          label={discountLabel()}
          spokenLabel={t`Discount on ${name}`}
          onPress={() => onDiscount(key)}
        />
        <RoundButton
          icon="trash-outline"
          tone="muted"
          label={t`Remove ${name}`}
          onPress={() => removeLine(key)}
        />
      </View>
    </View>
  );
}

function LineContent({ lineKey, onDiscount }: Props) {
  const line = usePricedCart((cart) => findLine(cart, lineKey));
  const isOpenLine = useCart(({ openKey }) => openKey === lineKey);
  // The controls are slow to mount, so a scanned line is painted without them first.
  const open = useDeferredValue(isOpenLine, false);
  if (!line) return null;
  const { product, picks } = line;
  const description = product && describeProduct(product);
  return (
    <View role="group" aria-label={getLineName(line)} className="gap-2 bg-card">
      <LineItem
        name={getLineName(line)}
        pill={product?.rx && <Pill tone="danger" label={t`Prescription`} />}
        detail={describeQty(line)}
        value={formatMoney(line.amount)}
        onPress={() => toggleLine(line.key)}
      >
        {open && description ? <Text variant="detail">{description}</Text> : null}
        {picks.map(({ lot, qty }) => (
          <Text key={lot.id} variant="detail" tone="accent">
            {dotted(describeLot(lot), picks.length > 1 && formatQty(qty, product?.unit ?? ''))}
          </Text>
        ))}
        <DiscountNote off={line.off} />
      </LineItem>
      {line.problem && <LineProblem line={line} />}
      {open && <LineControls line={line} onDiscount={onDiscount} />}
    </View>
  );
}

export const LineInCart = memo(function LineInCart({ lineKey, onDiscount }: Props) {
  // The cart is listed newest first.
  const first = useCart(({ lines }) => lines.at(-1)?.key === lineKey);
  const last = useCart(({ lines }) => lines[0]?.key === lineKey);
  // Like its controls, a scanned line's `SwipeToRemove` mounts after the first paint.
  const isSwipeable = useDeferredValue(true, !first);
  const content = <LineContent lineKey={lineKey} onDiscount={onDiscount} />;
  return (
    <CardPart first={first} last={last}>
      {isSwipeable ? <SwipeToRemove onRemove={() => removeLine(lineKey)}>{content}</SwipeToRemove> : content}
    </CardPart>
  );
});
