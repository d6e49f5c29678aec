import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';

import { createDataset, deleteDataset } from './dataset';
import { renderApp, stopApp, switchUser } from './renderApp';
import { buildUrl, listRouteCases } from './routeUrls';

let dataset;

/** Finds strings outside a Text element. A browser renders them; React Native does not. */
function findUnwrappedText(node) {
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap((child) =>
    typeof child === 'string' ? child : findUnwrappedText(child),
  );
}

function collectRenderErrors() {
  const failedQueries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => Boolean(state.error) });
  const unwrappedText = [screen.toJSON()].flat().flatMap(findUnwrappedText);
  return [
    ...failedQueries.map(({ queryKey, state }) => `Query ${queryKey[0]} failed: ${state.error}`),
    ...unwrappedText.map((text) => `"${text}" is outside a Text element`),
  ];
}

beforeAll(() => {
  dataset = createDataset();
});

afterAll(async () => {
  await stopApp();
  deleteDataset(dataset);
});

test.each(listRouteCases())('$urlTemplate renders for $callerName', async ({ callerName, urlTemplate }) => {
  const url = buildUrl(urlTemplate, dataset);
  await switchUser(dataset.callers[callerName]);

  await renderApp(url);

  expect(collectRenderErrors()).toEqual([]);
  expect(screen).toHavePathname(url.split('?')[0]);
});

test('a barcode from the native camera can be sold', async () => {
  await switchUser(dataset.callers.staff);
  await renderApp('/sell');

  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', {
    type: 'qr',
    data: dataset.product.barcode,
  });
  fireEvent.press(await screen.findByText('Pay'));
  fireEvent.press(await screen.findByText('Complete sale'));

  expect(await screen.findByText('Sale complete')).toBeOnTheScreen();
});
