import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { BarcodeSearchBox } from '@/components/scanner/BarcodeSearchBox';
import { Loaded } from '@/components/ui/Loaded';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedRead } from '@/hooks/useRead';
import { type Offer, searchOffers } from '@contracts/marketplace';

import { OptionRow } from './OptionRow';

interface Props {
  options: readonly Offer[];
  onChoose: (offer: Offer) => void;
}

function Finder({ options, onChoose }: Props) {
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const found = usePagedRead(searchOffers, { query }, { enabled: query !== '', keepPrevious: true });
  const list = (offers: readonly Offer[], none: string) =>
    offers.length ? (
      offers.map((offer) => <OptionRow key={offer.id} offer={offer} onPress={() => onChoose(offer)} />)
    ) : (
      <Text tone="muted" className="py-6 text-center">
        {none}
      </Text>
    );

  return (
    <>
      <BarcodeSearchBox inset value={typed} onChangeText={setTyped} placeholder={t`Search all suppliers`} />
      {query ? (
        <Loaded read={found}>{(offers) => list(offers, t`No medicines match`)}</Loaded>
      ) : (
        list(options, t`Try fewer words, the active ingredient or the registration number.`)
      )}
    </>
  );
}

/** The likely items in `options`, and a search for any other item. */
export function ChooseItemSheet({
  subtitle,
  onClose,
  ...finder
}: Props & { subtitle: string; onClose: () => void }) {
  return (
    <Sheet title={t`Choose the item`} subtitle={subtitle} onClose={onClose}>
      <Finder {...finder} />
    </Sheet>
  );
}
