import { z } from "zod";

/** The stored fields that still fit the schema, so that one damaged field costs no other. */
export function salvage<Schema extends z.ZodObject>(
  schema: Schema,
  stored: unknown,
): Partial<z.output<Schema>> {
  const fields = z.record(z.string(), z.unknown()).safeParse(stored).data ?? {};
  const sound = Object.entries(schema.shape).flatMap(([key, fieldSchema]) => {
    const field = z.safeParse(fieldSchema, fields[key]);
    return field.success ? [[key, field.data]] : [];
  });
  return Object.fromEntries(sound);
}

/** A stored list, in which one damaged item costs no other. */
export function soundItems<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}
