import { fireEvent, render, screen } from '@testing-library/react-native';

import { Switch } from './Switch';

test('toggles when its label is pressed', () => {
  const onValueChange = jest.fn();
  render(<Switch label="On duty" value onValueChange={onValueChange} />);

  fireEvent.press(screen.getByText('On duty'));

  expect(onValueChange).toHaveBeenCalledWith(false);
});
