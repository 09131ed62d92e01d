import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from './SegmentedControl';

const onChange = jest.fn();
const options = [
  { value: 1, label: 'One' },
  { value: 2, label: 'Two' },
];

beforeEach(() => {
  render(<SegmentedControl label="Passengers" options={options} value={1} onChange={onChange} />);
});

test('marks the current option as checked', () => {
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('One');
});

test('reports the value of the pressed option', () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Two' }));

  expect(onChange).toHaveBeenCalledWith(2);
});
