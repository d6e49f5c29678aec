import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import type { Pharmacy } from '@contracts/account';

type Position = Pick<Pharmacy, 'lat' | 'lng'>;

async function currentPosition(): Promise<Position> {
  await requestForegroundPermissionsAsync();
  const { coords } = await getCurrentPositionAsync();
  return { lat: coords.latitude, lng: coords.longitude };
}

export function PositionPicker({
  position: { lat, lng },
  onChange,
}: {
  position: Position;
  onChange: (position: Position) => void;
}) {
  const locate = useMutation({ mutationFn: currentPosition, onSuccess: (position) => onChange(position) });
  const isSet = lat !== null && lng !== null;
  return (
    <>
      <Row
        leading={<Tile icon="location-outline" tone="info" />}
        title={t`Location`}
        detail={isSet ? `${lat.toFixed(5)}, ${lng.toFixed(5)}` : t`Not set`}
        trailing={
          isSet && (
            <RoundButton
              icon="close"
              tone="muted"
              label={t`Remove location`}
              onPress={() => onChange({ lat: null, lng: null })}
            />
          )
        }
      />
      {locate.isError && (
        <Notice
          tone="danger"
          message={t`Couldn't find where you are. Allow location for Senkho and try again.`}
        />
      )}
      <Button
        small
        look="secondary"
        icon="locate-outline"
        label={t`Use current location`}
        busy={locate.isPending}
        onPress={locate.mutate}
      />
    </>
  );
}
