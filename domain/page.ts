// One page of a list that the server reads for a member, newest first.
import { z } from 'zod';
import { idSchema } from './ids';

// The last instant that a Firestore timestamp can hold.
const END_OF_TIME = Date.UTC(9999, 11, 31);

/** The last item of the page before. The id breaks ties. */
export const pageCursorSchema = z.strictObject({
  at: z.number().min(0).max(END_OF_TIME),
  id: idSchema,
});
export type PageCursor = z.infer<typeof pageCursorSchema>;

export interface ServedPage<Item, Cursor = PageCursor> {
  items: Item[];
  next: Cursor | null;
}

export function pageSchemaOf<Item>(item: z.ZodType<Item>): z.ZodType<ServedPage<Item>> {
  return z.object({ items: z.array(item), next: pageCursorSchema.nullable() });
}
