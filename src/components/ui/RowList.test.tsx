import { render, screen } from '@testing-library/react-native';

import { RowList } from './RowList';
import { Text } from './Text';

const buildList = (rows) => (
  <RowList rows={rows} keyOf={(row) => row} renderRow={(row) => <Text>{row}</Text>} empty={<Text />} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a layout event for a removed row is ignored', async () => {
  render(buildList(['first', 'second']));
  const onLayout = findLayoutHandler(await screen.findByText('second'));
  screen.rerender(buildList(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 50 } } })).not.toThrow();
});
