import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';

import { ModalLayer, TopModalLayer } from './ModalLayer';

afterEach(() => jest.useRealTimers());

test('focuses its input again once shown, on Android only', () => {
  jest.useFakeTimers();
  const input = { blur: jest.fn(), focus: jest.fn() };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  render(<ModalLayer label="Pickup code" onClose={jest.fn()} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  jest.runOnlyPendingTimers();

  expect(input.focus).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('closes the keyboard under a top layer', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  render(<TopModalLayer label="Discard changes?" onClose={jest.fn()} />);

  expect(dismissKeyboard).toHaveBeenCalled();
});
