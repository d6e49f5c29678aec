import { create } from 'zustand';

import { searchProducts } from '@/lib/productSearch';
import type { Product } from '@contracts/stockCopy';

/** About one screen of results. */
export const TOP_RESULT_COUNT = 8;

/** The text in the counter's search box, and whether the results after `TOP_RESULT_COUNT` are listed. */
export const useSearch = create(() => ({ query: '', isExpanded: false }));

export const useIsSearching = () => useSearch(({ query }) => query !== '');

export const setQuery = (query: string) => useSearch.setState({ query, isExpanded: false });

export const expandResults = () => useSearch.setState({ isExpanded: true });

export const searchCurrentProducts = (products: readonly Product[], query: string) =>
  searchProducts(products, query).filter(({ archived }) => !archived);
