import { roundTo } from '~/lib/math';
import { runWithTimeout } from '~/lib/runWithTimeout';
import type { Hour, WeatherSource } from '~/services';

import { forecastTimeoutMs } from '../model/forecast';
import { parseForecast } from '../util/parseForecast';

const defaultBaseUrl = 'https://api.met.no/weatherapi/locationforecast/2.0';
const defaultBackoffMs = 10 * 60_000;

interface MetWeatherSourceOptions {
  /** The URL that `/compact` is appended to: MET Norway's, or that of a caching proxy. */
  baseUrl?: string;
  appVersion: string;
  /** The owner's email address or website. MET Norway's terms require one in the User-Agent. */
  contact: string | undefined;
  /** Covers the headers and the body. */
  timeoutMs?: number;
  getNow?: () => Date;
}

interface CachedResponse {
  hours: Hour[];
  expiresAtMs: number;
  lastModified: string | null;
}

/** The provider refuses coordinates with more than four decimals. */
function formatQueryCoordinate(degrees: number): string {
  return roundTo(degrees, 4).toFixed(4);
}

/** Measured against the response's `Date`, so a wrong device clock does not change the result. */
function getLifetimeMs(headers: Headers, nowMs: number): number {
  const responseTimeMs = Date.parse(headers.get('Date') ?? '') || nowMs;
  return Date.parse(headers.get('Expires') ?? '') - responseTimeMs || 0;
}

function getBackoffMs(headers: Headers): number {
  return Number(headers.get('Retry-After')) * 1000 || defaultBackoffMs;
}

/** MET Norway Locationforecast 2.0: https://api.met.no/doc/locationforecast/HowTO */
export function createMetWeatherSource({
  baseUrl,
  appVersion,
  contact,
  timeoutMs = forecastTimeoutMs,
  getNow = () => new Date(),
}: MetWeatherSourceOptions): WeatherSource {
  // An environment variable that is declared without a value arrives as an empty string.
  const endpoint = `${(baseUrl || defaultBaseUrl).replace(/\/+$/, '')}/compact`;
  const userAgent = `Sunpitch/${appVersion} ${contact ?? ''}`.trim();
  const responsesByUrl = new Map<string, CachedResponse>();
  let backoffEndMs = 0;

  async function readHours(response: Response, cached: CachedResponse | undefined) {
    const { status } = response;
    if (status === 304 && cached) return cached.hours;
    if (status === 403 || status === 429) {
      backoffEndMs = getNow().getTime() + getBackoffMs(response.headers);
    }
    if (status !== 200 && status !== 203) throw new Error(`Forecast request got status ${status}`);
    if (status === 203) console.warn(`Status 203: the API version at ${endpoint} is deprecated`);
    return parseForecast(await response.json());
  }

  async function requestHours(url: string, signal: AbortSignal) {
    const cached = responsesByUrl.get(url);
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      headers: {
        'User-Agent': userAgent,
        ...(cached?.lastModified && { 'If-Modified-Since': cached.lastModified }),
      },
    });
    const hours = await readHours(response, cached);
    const nowMs = getNow().getTime();
    responsesByUrl.set(url, {
      hours,
      expiresAtMs: nowMs + getLifetimeMs(response.headers, nowMs),
      lastModified: response.headers.get('Last-Modified') ?? cached?.lastModified ?? null,
    });
    return hours;
  }

  return {
    async getHourly(lat, lon) {
      const url = `${endpoint}?lat=${formatQueryCoordinate(lat)}&lon=${formatQueryCoordinate(lon)}`;
      const nowMs = getNow().getTime();
      const cached = responsesByUrl.get(url);
      if (cached && nowMs < cached.expiresAtMs) return cached.hours;
      if (nowMs < backoffEndMs) {
        throw new Error(`Forecast requests are suspended for another ${backoffEndMs - nowMs} ms`);
      }
      return runWithTimeout((signal) => requestHours(url, signal), timeoutMs);
    },
  };
}
