import { t } from '@lingui/core/macro';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';

import { showToast } from '@/store/toast';

export async function copyText(text: string) {
  showToast((await setStringAsync(text)) ? t`Copied` : t`Couldn't copy`);
}

/** The share sheet on a phone. Few desktop browsers have one, so there the text is copied. */
export async function shareText(message: string) {
  await (Platform.OS === 'web' ? copyText(message) : Share.share({ message }));
}

/** A device that can't make calls gets the number on its clipboard. */
export const callPhone = (phone: string) =>
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() => copyText(phone));
