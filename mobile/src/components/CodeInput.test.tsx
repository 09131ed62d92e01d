import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

function enterText(text) {
  const onComplete = jest.fn();
  render(
    <CodeInput label="Code" length={6} value="" onChangeText={jest.fn()} onComplete={onComplete} />,
  );
  fireEvent.changeText(screen.getByLabelText('Code'), text);
  return onComplete;
}

test('completes with the digits of a pasted code', () => {
  expect(enterText(' 012 345\n')).toHaveBeenCalledWith('012345');
});

test('does not complete before the last digit', () => {
  expect(enterText('01234')).not.toHaveBeenCalled();
});
