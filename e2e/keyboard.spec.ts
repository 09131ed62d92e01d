import { expect, test } from './fixtures';

test('selects a radio button with the Space key', async ({ api, openWindow, t }) => {
  const page = await openWindow(await api.createAccount('customer'), { path: '/profile' });
  const darkTheme = page.getByRole('radio', { name: t('profile:settings.themes.dark') });

  await darkTheme.press('Space');

  await expect(darkTheme).toBeChecked();
});
