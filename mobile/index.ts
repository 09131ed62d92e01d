// Defines the background location task, which the system may start without the app's UI.
import '@/location/driver/tracking';

import { registerRootComponent } from 'expo';

import { App } from './App';

registerRootComponent(App);
