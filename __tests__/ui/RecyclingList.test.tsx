import { render, screen } from '@testing-library/react-native';

import { RecyclingList } from '@/components/ui/RecyclingList';
import { Text } from '@/components/ui/Text';

function buildList(names) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a late layout event from a removed row is ignored', async () => {
  render(buildList(['Ava', 'Leo']));
  let cell = await screen.findByText('Leo');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  await screen.rerenderAsync(buildList(['Ava']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 60 } } })).not.toThrow();
});
