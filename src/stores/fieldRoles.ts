import type { z } from 'zod/v3';

type FieldRole = 'deviceOnly' | 'rowIds';

const rolesByField = new Map<z.ZodType, FieldRole>();

/** Declares a field of a persisted store that a backup omits and a restore leaves unchanged. */
export function markDeviceOnly<Field extends z.ZodType>(field: Field): Field {
  rolesByField.set(field, 'deviceOnly');
  return field;
}

/** Declares a field that holds a row id or an array of them, which a restore renumbers. */
export function markRowIds<
  Field extends z.ZodType<number | number[] | null, z.ZodTypeDef, unknown>,
>(field: Field): Field {
  rolesByField.set(field, 'rowIds');
  return field;
}

export function getFieldRole(field: z.ZodType): FieldRole | undefined {
  return rolesByField.get(field);
}
