import { create } from 'zustand';

/** The text in the counter's search box. */
export const useSearch = create(() => ({ query: '' }));

export const setQuery = (query: string) => useSearch.setState({ query });
