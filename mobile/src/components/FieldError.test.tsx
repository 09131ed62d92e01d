import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { FieldError } from './FieldError';

test('announces an error to the screen reader when it appears', () => {
  render(<FieldError />);

  screen.rerender(<FieldError message="Enter a valid email." />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Enter a valid email.']]);
});
