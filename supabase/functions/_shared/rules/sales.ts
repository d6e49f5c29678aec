import { vietnamDay } from './days.ts';

/** Made from what the phone already knows, so that it is the same offline and after syncing. */
export const saleNumber = (id: string, at: string) =>
  `HD-${vietnamDay(at).slice(2).replaceAll('-', '')}-${id.slice(-8).toUpperCase()}`;
