import { z } from 'zod';

import { fileNameSchema } from '~/lib/storage/recordType';

export const tracingVisibilities = ['hidden', 'faded', 'full'] as const;

/** A picture of the site that lies under the plan. Copies of a plan share its file. */
export const tracingSchema = z.object({
  fileName: fileNameSchema,
  widthPx: z.int().positive(),
  heightPx: z.int().positive(),
  /** The picture's centre in plan metres. */
  x: z.number(),
  y: z.number(),
  /** Plan metres per picture pixel. */
  scale: z.number().positive(),
  /** Clockwise about the picture's centre. */
  rotationDeg: z.number().min(0).max(360),
  visibility: z.enum(tracingVisibilities),
});
export type Tracing = z.infer<typeof tracingSchema>;

export function getTracingFileNames({ tracing }: { tracing?: Tracing }): string[] {
  return tracing ? [tracing.fileName] : [];
}
