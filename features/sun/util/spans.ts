/** A range on a line, from `start` up to `end`. */
export interface Span {
  start: number;
  end: number;
}

function compareStarts(first: Span, second: Span): number {
  return first.start - second.start;
}

/** The union as disjoint spans in ascending order. Reorders and modifies `spans`. */
export function mergeSpans(spans: Span[]): Span[] {
  if (spans.length < 2) return spans;
  const mergedSpans: Span[] = [];
  let lastSpan: Span | undefined;
  for (const span of spans.sort(compareStarts)) {
    if (!lastSpan || span.start > lastSpan.end) {
      lastSpan = span;
      mergedSpans.push(span);
    } else if (span.end > lastSpan.end) {
      lastSpan.end = span.end;
    }
  }
  return mergedSpans;
}

/** Reorders and modifies `spans`. */
export function getUnionLength(spans: Span[]): number {
  const firstSpan = spans[0];
  if (!firstSpan) return 0;
  if (spans.length === 1) return firstSpan.end - firstSpan.start;
  return mergeSpans(spans).reduce((length, { start, end }) => length + end - start, 0);
}
