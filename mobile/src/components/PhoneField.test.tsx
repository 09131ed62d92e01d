import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { PhoneField } from './PhoneField';

function renderPhoneField() {
  function ControlledField() {
    const [value, setValue] = useState('');
    return <PhoneField label="Phone" value={value} onChangeText={setValue} />;
  }
  render(<ControlledField />);
  return screen.getByLabelText('Phone');
}

test('keeps every digit of a number that is typed fast', async () => {
  const input = renderPhoneField();

  await userEvent.type(input, '0612345678');

  expect(input).toHaveDisplayValue('06 12 34 56 78');
});

test('formats a pasted international number', async () => {
  const input = renderPhoneField();

  await userEvent.paste(input, '+33 (0)6 12 34 56 78');

  expect(input).toHaveDisplayValue('06 12 34 56 78');
});

test('does not rewrite the text before the field loses focus', () => {
  const input = renderPhoneField();

  fireEvent.changeText(input, '0612345678');

  expect(input).toHaveDisplayValue('0612345678');
});
