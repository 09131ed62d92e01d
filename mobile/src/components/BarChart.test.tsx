import { render, screen } from '@testing-library/react-native';

import { BarChart } from './BarChart';

function renderChart(values) {
  const bars = values.map((value, index) => ({ key: `${index}`, label: `Day ${index}`, value }));
  render(<BarChart label="Orders" bars={bars} formatValue={(value) => `${value} orders`} />);
}

test('describes a bar of zero to a screen reader', () => {
  renderChart([0, 0]);

  expect(screen.getByRole('img', { name: 'Day 1, 0 orders' })).toBeOnTheScreen();
});

test('prints only the peak value of a dense chart', () => {
  renderChart(Array.from({ length: 30 }, (_, index) => index));

  expect(screen.getByText(/orders/)).toHaveTextContent('29 orders');
});
