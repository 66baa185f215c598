export const forecastHourCount = 48;
export const forecastTimeoutMs = 10_000;
export const cacheLifetimeMs = 60 * 60_000;

/**
 * The provider's usual `Expires`. The source honours the exact header, but only in memory, so this
 * limit keeps a manual refresh within the provider's terms after a restart too.
 */
export const minRefreshIntervalMs = 30 * 60_000;

/** The nine-day outlook first covers a whole day this many days before it. */
export const outlookLeadDayCount = 8;
/** The 48 hours first reach a day this many days before it. */
export const hourlyLeadDayCount = 2;

/** The provider refuses requests until `retryTime`. */
export class BackoffError extends Error {
  readonly retryTime: Date;

  constructor(retryTime: Date) {
    super(`Forecast requests are suspended until ${retryTime.toISOString()}`);
    this.retryTime = retryTime;
  }
}

export const licenceUrl = 'https://api.met.no/doc/License';
