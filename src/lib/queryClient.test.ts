import { QueryObserver } from '@tanstack/react-query';

import { queryClient, refreshQueries } from './queryClient';

afterEach(() => queryClient.clear());

test('refreshQueries discards an initial response that predates the write', async () => {
  let resolveInitialRequest;
  const initialRequest = new Promise((resolve) => (resolveInitialRequest = resolve));
  const queryFn = jest.fn().mockReturnValueOnce(initialRequest).mockResolvedValue('after write');
  const unsubscribe = new QueryObserver(queryClient, { queryKey: ['rows'], queryFn }).subscribe(jest.fn());

  const refresh = refreshQueries();
  resolveInitialRequest('before write');
  await refresh;
  unsubscribe();

  expect(queryClient.getQueryData(['rows'])).toBe('after write');
});
