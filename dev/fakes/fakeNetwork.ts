import { createFakeConnectivity } from './fakeDevice';
import { createFakeWeatherSource, type FakeWeatherMode } from './fakeWeatherSource';

/** A connection and a weather source that agree: while disconnected, every request fails. */
export function createFakeNetwork(getNow: () => Date) {
  const connectivity = createFakeConnectivity();
  const weatherSource = createFakeWeatherSource(getNow);
  return {
    services: { connectivity, weatherSource },
    connect(mode: FakeWeatherMode) {
      weatherSource.mode = mode;
      connectivity.setConnected(true);
    },
    disconnect() {
      weatherSource.mode = 'fail';
      connectivity.setConnected(false);
    },
  };
}
