import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const INPUT_HEIGHT = 54;

/** Focuses an input at `inputTop`, then reduces the scroll view's height to 300. */
function openKeyboard(inputTop) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, inputTop, 350, INPUT_HEIGHT),
  });
  render(<FormScrollView testID="form" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  // The mocked scroll view does not set `innerViewRef`.
  if (scrollView.props.innerViewRef) scrollView.props.innerViewRef.current = {};
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollView.instance.scrollTo;
}

test('scrolls to an input under the keyboard on iOS only', () => {
  const scrollTo = openKeyboard(400);

  expect(scrollTo.mock.calls).toEqual(Platform.select({ ios: [[{ y: 186 }]], android: [] }));
});

test('does not scroll to an input that is still visible', () => {
  expect(openKeyboard(100)).not.toHaveBeenCalled();
});
