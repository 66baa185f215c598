export function clamp(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Rounds to `fractionDigits` decimals. Never returns −0, which JSON cannot represent. */
export function roundTo(value: number, fractionDigits: number): number {
  const factor = 10 ** fractionDigits;
  return Math.round(value * factor) / factor + 0;
}

/** The multiples of `step` from `minimum` to `maximum`, both included. */
export function getMultiples(minimum: number, maximum: number, step: number): number[] {
  const firstIndex = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstIndex + 1;
  return Array.from({ length: count }, (_, index) => (firstIndex + index) * step);
}

/** The first of `elements` with the lowest value. Undefined when `elements` is empty. */
export function getMinimum<Element>(
  elements: readonly Element[],
  getValue: (element: Element) => number,
): Element | undefined {
  const values = elements.map(getValue);
  return elements[values.indexOf(Math.min(...values))];
}
