import { fireEvent, render, screen } from '@testing-library/react-native';

import { QueryState } from './QueryState';
import { Text } from './Text';

const refetch = jest.fn();

function renderQuery(data, error) {
  render(<QueryState query={{ data, error, refetch }}>{(text) => <Text>{text}</Text>}</QueryState>);
}

test('shows a skeleton before the first response', () => {
  renderQuery(undefined, null);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('offers a retry after a failure', () => {
  renderQuery(undefined, new Error('Request failed'));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalled();
});

test('keeps cached data on screen when a refetch fails', () => {
  renderQuery('Cached order', new Error('Request failed'));

  expect(screen.getByText('Cached order')).toBeOnTheScreen();
});
