import { t } from '@lingui/core/macro';
import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { onResume } from '@/lib/network';

import { openCameraSettings } from './cameraHost';
import { printedUpcE } from './upcE';
import { type ScanListener, useOncePerShowing } from './useOncePerShowing';
import { NoCameraNotice, Viewfinder } from './Viewfinder';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

const SYMBOLS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'qr', 'datamatrix'],
};

export interface CameraProps extends ScanListener {
  tall?: boolean;
}

export function LiveCamera({ tall, ...listener }: CameraProps) {
  const [permission, , checkPermission] = useCameraPermissions({ request: true });
  const [broken, setBroken] = useState(false);
  const [torch, setTorch] = useState(false);
  const see = useOncePerShowing(listener);
  const denied = permission?.granted === false;

  // She may have allowed it in Settings meanwhile.
  useEffect(() => (denied ? onResume(() => void checkPermission()) : undefined), [denied, checkPermission]);

  if (!permission) return <Viewfinder tall={tall} />;
  if (broken) return <NoCameraNotice />;
  if (denied) {
    return (
      <Notice
        icon="videocam-off-outline"
        message={t`No access to the camera. You can still search.`}
        action={{ label: t`Open settings`, onPress: openCameraSettings }}
      />
    );
  }
  return (
    <Viewfinder tall={tall}>
      <CameraView
        style={StyleSheet.absoluteFill}
        enableTorch={torch}
        barcodeScannerSettings={SYMBOLS}
        // Android's `data` is for display, and may lack GS1's separators.
        onBarcodeScanned={({ type, raw, data }) =>
          see(type === 'upc_e' ? printedUpcE(data) : raw || data || '')
        }
        onMountError={() => setBroken(true)}
      />
      {/* Dims the preview, so that the white frame stays visible over a white box. */}
      <View className="absolute inset-0 items-center justify-center bg-shade">
        <View className="h-2/3 w-3/5 rounded-inset border-2 border-white" />
        <View className="absolute bottom-1.5 rounded-key bg-night px-2.5 py-1">
          <Text variant="pill" tone="white" className="text-center">{t`Hold the code in the frame`}</Text>
        </View>
      </View>
      <Touch
        role="switch"
        aria-label={t`Torch`}
        aria-checked={torch}
        onPress={() => setTorch(!torch)}
        className={`absolute right-2 top-2 h-11 w-11 items-center justify-center rounded-full ${torch ? 'bg-white' : 'bg-shade'}`}
      >
        <Icon name={torch ? 'flashlight' : 'flashlight-outline'} tone={torch ? 'ink' : 'white'} />
      </Touch>
    </Viewfinder>
  );
}
