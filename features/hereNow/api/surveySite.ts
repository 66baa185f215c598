import { findNearestPlace } from '~/features/gazetteer';
import { readForecast, type WeatherCache } from '~/features/weather';
import type { Coordinates } from '~/lib/coordinates';
import type { Language } from '~/lib/i18n/language';
import { roundTo } from '~/lib/math';
import type { Database } from '~/lib/storage/database';
import type { Services } from '~/services';

/** About 0.1 m. */
const fractionDigits = 6;
/** Each attempt has the location service's timeout. In a valley, the first often reaches it. */
const maxAttemptCount = 5;

/** Each promise resolves to null on failure, and none rejects. */
export interface SiteSurvey {
  coordinates: Promise<Coordinates | null>;
  placeName: Promise<string | null>;
  /** Not stored yet, so that a cancelled plan leaves no record. */
  forecast: Promise<WeatherCache | null>;
  /** Stops the wait for a position. */
  cancel: () => void;
}

interface SurveyOptions {
  planId: string;
  language: Language;
  database: Database;
  services: Services;
}

/** Starts reading the position, and then the nearest place's name and the forecast. */
export function surveySite(options: SurveyOptions): SiteSurvey {
  const { planId, language, database, services } = options;
  const controller = new AbortController();
  const { signal } = controller;

  async function readCoordinates(attemptCount = 1): Promise<Coordinates | null> {
    const result = await services.location.getCurrentCoordinates(signal);
    if (signal.aborted) return null;
    if (!result.ok) {
      const canRetry = result.reason === 'timeout' && attemptCount < maxAttemptCount;
      return canRetry ? readCoordinates(attemptCount + 1) : null;
    }
    const { lat, lon } = result.coordinates;
    return { lat: roundTo(lat, fractionDigits), lon: roundTo(lon, fractionDigits) };
  }

  async function readPlaceName(position: Coordinates) {
    const indexText = await services.gazetteer.readIndex();
    return findNearestPlace(indexText, position, language)?.name ?? null;
  }

  async function readSiteForecast(position: Coordinates) {
    if (!(await services.connectivity.isConnected())) return null;
    const result = await readForecast({ id: planId, ...position }, { database, services });
    return result.cache ?? null;
  }

  const coordinates = readCoordinates();
  return {
    coordinates,
    placeName: coordinates
      .then((position) => position && readPlaceName(position))
      .catch(() => null),
    forecast: coordinates
      .then((position) => position && readSiteForecast(position))
      .catch(() => null),
    cancel: () => controller.abort(),
  };
}
