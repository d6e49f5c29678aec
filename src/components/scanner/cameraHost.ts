import { Linking } from 'react-native';

/** A phone decodes barcodes by itself. */
export async function prepareDecoder() {}

export const openCameraSettings = () => void Linking.openSettings();
