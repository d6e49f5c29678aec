import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { prepareDecoder } from './cameraHost';
import type { CameraProps } from './LiveCamera';
import { NoCameraNotice, Viewfinder } from './Viewfinder';

async function loadCamera() {
  const [{ LiveCamera }] = await Promise.all([import('./LiveCamera'), prepareDecoder()]);
  return { LiveCamera };
}

/** The camera, inline. It runs only while its screen is in front, and a code held in view counts once. */
export function ScannerView(props: CameraProps) {
  const inFront = useIsFocused();
  // Not `lazy`, which would crash the screen for good in a browser that is offline at this moment.
  const { data: loaded, failureCount } = useQuery({
    queryKey: ['camera code'],
    queryFn: loadCamera,
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  });
  if (loaded && inFront) return <loaded.LiveCamera {...props} />;
  return failureCount ? <NoCameraNotice /> : <Viewfinder tall={props.tall} />;
}
