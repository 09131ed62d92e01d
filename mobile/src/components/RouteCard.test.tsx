import { render, screen } from '@testing-library/react-native';

import { RouteCard } from './RouteCard';

test('names a pressable row by its kind and placeholder', () => {
  render(
    <RouteCard
      pickup="Bellecour"
      dropoff={null}
      dropoffPlaceholder="Where to?"
      onPressDropoff={jest.fn()}
    />,
  );

  expect(screen.getByRole('button', { name: 'Drop-off, Where to?' })).toBeOnTheScreen();
});

test('omits the drop-off row of a tour', () => {
  render(<RouteCard pickup="Bellecour" />);

  expect(screen.queryByTestId('route-dropoff')).toBeNull();
});
