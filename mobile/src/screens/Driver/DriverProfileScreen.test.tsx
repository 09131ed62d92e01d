import { screen } from '@testing-library/react-native';

import { driverUser } from '@/testing/driverData';
import { renderScreen } from '@/testing/renderScreen';

import { DriverProfileScreen } from './DriverProfileScreen';

test.each(['Karim Benali', '06 12 34 56 78', 'Cyclo 12', 'Lyon', 'Language'])(
  'shows %s',
  (text) => {
    renderScreen(DriverProfileScreen, { user: driverUser });
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
