import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useState } from 'react';

import { App } from '~/app/App';
import { createMetWeatherSource } from '~/features/weather';
import { createDeviceServices } from '~/services/deviceServices';
import { system } from '~/services/system';

const weatherSource = createMetWeatherSource({
  baseUrl: process.env.EXPO_PUBLIC_WEATHER_BASE_URL,
  contact: process.env.EXPO_PUBLIC_WEATHER_CONTACT,
  appVersion: system.appVersion,
});

function Root() {
  const [services] = useState(() => createDeviceServices(weatherSource));
  return createElement(App, { services });
}

// App hides the splash screen once the stored records are loaded.
void preventAutoHideAsync();
registerRootComponent(Root);
