import { screen } from '@testing-library/react-native';

import { pressButton } from '@/testing/forms';
import { renderScreen } from '@/testing/renderScreen';

import { WelcomeScreen } from './WelcomeScreen';

function renderWelcome() {
  return renderScreen(WelcomeScreen, { user: null, otherRoutes: ['SignIn', 'SignUp'] });
}

test.each([
  ['Create an account', 'SignUp'],
  ['Sign in', 'SignIn'],
])('"%s" opens %s', (name, expectedRoute) => {
  const { navigation } = renderWelcome();

  pressButton(name);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});

test('switches to French', async () => {
  renderWelcome();

  pressButton('Français');

  expect(await screen.findByText('Aucun gaz d’échappement')).toBeOnTheScreen();
});
