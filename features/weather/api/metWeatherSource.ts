import { millisecondsInDay } from 'date-fns/constants';

import { roundTo } from '~/lib/math';
import { runWithTimeout } from '~/lib/runWithTimeout';
import type { Hour, OutlookPeriod, WeatherSource } from '~/services';

import { BackoffError, forecastTimeoutMs } from '../model/forecast';
import { parseForecast, parseOutlook } from '../util/parseForecast';

const defaultBaseUrl = 'https://api.met.no/weatherapi/locationforecast/2.0';
const defaultBackoffMs = 10 * 60_000;
/** Lets `getHourly` and `getOutlook` share a response that has no usable `Expires`. */
const minLifetimeMs = 60_000;

interface MetWeatherSourceOptions {
  /** The URL that `/compact` is appended to: MET Norway's, or that of a caching proxy. */
  baseUrl?: string;
  appVersion: string;
  /**
   * The owner's email address or website. MET Norway's terms require one in the User-Agent,
   * so no request is made without it.
   */
  contact: string | undefined;
  /** Covers the headers and the body. */
  timeoutMs?: number;
  getNow?: () => Date;
}

interface Forecast {
  hours: Hour[];
  outlook: OutlookPeriod[];
}

interface CachedResponse {
  forecast: Forecast;
  expiresAtMs: number;
  lastModified: string | null;
}

/** The provider refuses coordinates with more than four decimals. */
function formatQueryCoordinate(degrees: number): string {
  return roundTo(degrees, 4).toFixed(4);
}

/**
 * The time until the HTTP date in header `name`, or 0 without one. Measured against the response's
 * `Date`, so a wrong device clock does not change the result.
 */
function getDelayMs(headers: Headers, name: string, nowMs: number): number {
  const responseTimeMs = Date.parse(headers.get('Date') ?? '') || nowMs;
  return Math.max(0, Date.parse(headers.get(name) ?? '') - responseTimeMs) || 0;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function getBackoffMs(headers: Headers, nowMs: number): number {
  const seconds = Number(headers.get('Retry-After'));
  const delayMs = Number.isNaN(seconds)
    ? getDelayMs(headers, 'Retry-After', nowMs)
    : seconds * 1000;
  return delayMs > 0 ? Math.min(delayMs, millisecondsInDay) : defaultBackoffMs;
}

/** MET Norway Locationforecast 2.0: https://api.met.no/doc/locationforecast/HowTO */
export function createMetWeatherSource({
  baseUrl,
  appVersion,
  contact,
  timeoutMs = forecastTimeoutMs,
  getNow = () => new Date(),
}: MetWeatherSourceOptions): Required<WeatherSource> {
  // An environment variable that is declared without a value arrives as an empty string.
  const endpoint = `${(baseUrl || defaultBaseUrl).replace(/\/+$/, '')}/compact`;
  const userAgent = `Sunpitch/${appVersion} ${contact}`;
  const responsesByUrl = new Map<string, CachedResponse>();
  const pendingRequestsByUrl = new Map<string, Promise<Forecast>>();
  let backoffEndMs = 0;

  async function readForecast(response: Response, cached: CachedResponse | undefined) {
    const { status } = response;
    if (status === 304 && cached) return cached.forecast;
    if (status === 403 || status === 429) {
      const nowMs = getNow().getTime();
      backoffEndMs = nowMs + getBackoffMs(response.headers, nowMs);
      throw new BackoffError(new Date(backoffEndMs));
    }
    if (status !== 200 && status !== 203) throw new Error(`Forecast request got status ${status}`);
    if (status === 203) console.warn(`Status 203: the API version at ${endpoint} is deprecated`);
    const body: unknown = await response.json();
    return { hours: parseForecast(body), outlook: parseOutlook(body) };
  }

  async function requestForecast(url: string, signal: AbortSignal) {
    const cached = responsesByUrl.get(url);
    const response = await fetch(url, {
      signal,
      credentials: 'omit',
      headers: {
        'User-Agent': userAgent,
        ...(cached?.lastModified && { 'If-Modified-Since': cached.lastModified }),
      },
    });
    const forecast = await readForecast(response, cached);
    const nowMs = getNow().getTime();
    responsesByUrl.set(url, {
      forecast,
      expiresAtMs: nowMs + Math.max(minLifetimeMs, getDelayMs(response.headers, 'Expires', nowMs)),
      lastModified: response.headers.get('Last-Modified') ?? cached?.lastModified ?? null,
    });
    return forecast;
  }

  async function getForecast(lat: number, lon: number): Promise<Forecast> {
    if (!contact?.trim()) throw new Error('contact is required for the User-Agent header');
    const url = `${endpoint}?lat=${formatQueryCoordinate(lat)}&lon=${formatQueryCoordinate(lon)}`;
    const nowMs = getNow().getTime();
    const cached = responsesByUrl.get(url);
    if (cached && nowMs < cached.expiresAtMs) return cached.forecast;
    if (nowMs < backoffEndMs) throw new BackoffError(new Date(backoffEndMs));

    const request =
      pendingRequestsByUrl.get(url) ??
      runWithTimeout((signal) => requestForecast(url, signal), timeoutMs).finally(() =>
        pendingRequestsByUrl.delete(url),
      );
    pendingRequestsByUrl.set(url, request);
    return request;
  }

  return {
    getHourly: async (lat, lon) => (await getForecast(lat, lon)).hours,
    getOutlook: async (lat, lon) => (await getForecast(lat, lon)).outlook,
  };
}
