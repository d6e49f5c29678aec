import { router } from 'expo-router';

/** Either a product, with the item that restocking `suggested` for it, or a catalog item and its `qty`. */
type ComparisonSubject = { product: string; suggested?: string } | { item: string; qty?: number };

export const openComparison = (subject: ComparisonSubject) =>
  router.push({ pathname: '/compare', params: subject });
