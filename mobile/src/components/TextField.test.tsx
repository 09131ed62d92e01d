import { fireEvent, render, screen } from '@testing-library/react-native';

import { TextField } from './TextField';

test('replaces the hint with the error', () => {
  render(<TextField label="Name" hint="As on your card" error="Required" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Required');
  expect(screen.queryByText('As on your card')).toBeNull();
});

test('reveals a password on request', () => {
  render(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
