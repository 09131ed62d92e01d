import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { pressButton } from '@/testing/forms';
import { buildChildOrder, buildOrder } from '@/testing/orders';
import { renderWithProviders } from '@/testing/renderScreen';
import { mockError, mockGet, mockRequest } from '@/testing/server';

import { ShareDialog } from './ShareDialog';

const LINKS_PATH = '/orders/order-1/tracking-links';
const url = 'https://app.cabriole.test/track/token';

function renderDialog(order = buildChildOrder(), links: object[] = []) {
  mockGet(LINKS_PATH, links);
  renderWithProviders(<ShareDialog order={order} onClose={jest.fn()} />);
  return mockRequest('post', LINKS_PATH, { url });
}

async function shareLink() {
  jest.mocked(Share.share).mockClear();
  pressButton('Share the link');
  await waitFor(() => expect(Share.share).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share the link' })).toBeEnabled());
}

beforeEach(() => jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' }));

test('shares a link without the hand-over code by default', async () => {
  const requests = renderDialog();
  await shareLink();
  expect(requests).toEqual([{ includesHandoverCode: false }]);
  expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining(url) });
});

test('creates one link for each choice of the hand-over code', async () => {
  const requests = renderDialog();
  fireEvent.press(screen.getByRole('switch'));
  await shareLink();
  await shareLink();
  fireEvent.press(screen.getByRole('switch'));
  await shareLink();
  expect(requests).toEqual([{ includesHandoverCode: true }, { includesHandoverCode: false }]);
});

test('offers no hand-over code for a ride', () => {
  renderDialog(buildOrder());
  expect(screen.queryByRole('switch')).toBeNull();
});

test('shares the pickup code', async () => {
  renderDialog();
  pressButton('Send the pickup code');
  await waitFor(() =>
    expect(Share.share).toHaveBeenCalledWith({ message: expect.stringContaining('0472') }),
  );
});

test('revokes the active links', async () => {
  renderDialog(buildOrder(), [{}, {}]);
  await screen.findByText('2 active links');
  const revocations = mockRequest('delete', LINKS_PATH);
  pressButton('Turn off');
  await screen.findByText('The links you shared no longer work.');
  expect(revocations).toHaveLength(1);
});

test('shows why a link was refused', async () => {
  renderDialog();
  mockError('post', LINKS_PATH, 409, 'too_many_tracking_links');
  pressButton('Share the link');
  expect(await screen.findByText(/^Too many links/)).toBeOnTheScreen();
});
