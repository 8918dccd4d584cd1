import { z } from 'zod/v3';

interface NumberRange {
  minimum: number;
  maximum: number;
  default: number;
}

/** A value outside `range` parses as `range.default`. */
export function createRangeSchema(range: NumberRange): z.ZodCatch<z.ZodNumber> {
  return z.number().min(range.minimum).max(range.maximum).catch(range.default);
}
