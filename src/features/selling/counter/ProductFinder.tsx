import { t } from '@lingui/core/macro';
import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';

import { ScannerView } from '@/components/scanner/ScannerView';
import { ScanSearchBox } from '@/components/scanner/ScanSearchBox';
import { useProductScanner } from '@/components/scanner/useProductScanner';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { formatDay } from '@/lib/format';
import { haptics } from '@/lib/haptics';

import { useCart } from './cart';
import { findPastExpiry } from './scannedLot';
import { setQuery, useSearch } from './search';
import { usePreferences } from '../preferences';

interface Props {
  onAdd: (productId: string, packId?: string) => void;
  /** A sheet covers the camera. */
  paused: boolean;
}

/** The camera and the search box. */
export const ProductFinder = memo(function ProductFinder({ onAdd, paused }: Props) {
  const query = useSearch((search) => search.query);
  const cameraOpen = usePreferences((preferences) => preferences.cameraOpen);
  const [blocked, setBlocked] = useState<string>();
  useEffect(() => useCart.subscribe(() => setBlocked(undefined)), []);

  const scanner = useProductScanner(({ product, pack, scan }) => {
    const expiry = findPastExpiry(scan, product.lots);
    if (!expiry) return onAdd(product.id, pack?.id);
    const { name } = product;
    const date = formatDay(expiry);
    haptics.warning();
    setBlocked(t`This ${name} expired on ${date} and can't be sold. Take it off the shelf.`);
  });

  return (
    <View>
      {cameraOpen && (
        // It makes room for results without stopping, so that it needn't start again after each search.
        <View className={query ? 'h-0 overflow-hidden' : 'pb-3'}>
          <ScannerView
            onScan={scanner.onScan}
            paused={paused || Boolean(query || scanner.unknownCodeSheet)}
          />
        </View>
      )}
      <View className="gap-3">
        <ScanSearchBox
          scanner={scanner}
          value={query}
          onChangeText={setQuery}
          placeholder={t`Name or barcode`}
          trailing={
            <RoundButton
              icon={cameraOpen ? 'chevron-up' : 'barcode-outline'}
              label={cameraOpen ? t`Fold the camera away` : t`Open the camera`}
              onPress={() => usePreferences.setState({ cameraOpen: !cameraOpen })}
            />
          }
        />
        {blocked ? (
          <Notice
            tone="danger"
            message={blocked}
            action={{ label: t`Close`, onPress: () => setBlocked(undefined) }}
          />
        ) : null}
      </View>
      {scanner.unknownCodeSheet}
    </View>
  );
});
