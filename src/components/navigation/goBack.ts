import { router } from 'expo-router';

/** A screen opened by its address has nothing under it, so back leads to the start. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
