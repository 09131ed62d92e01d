import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test.each([
  ['enabled', {}, 1],
  ['loading', { isLoading: true }, 0],
  ['disabled', { disabled: true }, 0],
])('a press while %s with %j calls onPress %i times', async (_state, props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Pay" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Pay' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
