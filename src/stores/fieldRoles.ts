import { z } from 'zod';

type FieldRole = 'deviceOnly' | 'rowIds';

const roleRegistry = z.registry<{ role: FieldRole }>();

/** Declares a field of a persisted store that a backup omits and a restore leaves unchanged. */
export function markDeviceOnly<Field extends z.ZodType>(field: Field): Field {
  roleRegistry.add<z.ZodType>(field, { role: 'deviceOnly' });
  return field;
}

/** Declares a field that holds a row id or an array of them, which a restore renumbers. */
export function markRowIds<Field extends z.ZodType<number | number[] | null>>(field: Field): Field {
  roleRegistry.add<z.ZodType>(field, { role: 'rowIds' });
  return field;
}

export function getFieldRole(field: z.ZodType): FieldRole | undefined {
  return roleRegistry.get(field)?.role;
}
