export const forecastHourCount = 48;
export const forecastTimeoutMs = 10_000;
