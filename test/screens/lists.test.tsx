import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CardList } from '@/components/ui/CardList';
import { ListCell } from '@/components/ui/ListCell';

const listOf = (rows) => <CardList data={rows} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a row’s size that arrives after the list has shrunk is ignored', async () => {
  render(listOf(['one', 'two', 'three']));
  await screen.findByText('three');
  const { onLayout } = screen.UNSAFE_getAllByType(ListCell).at(-1).children[0].props;
  screen.rerender(listOf(['one']));
  expect(() => onLayout({ nativeEvent: { layout: { width: 300, height: 74 } } })).not.toThrow();
  await waitFor(() => expect(screen.queryByText('three')).toBeNull());
});
