import {z} from 'zod';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const cursorSchema = z.string().min(1).max(200);

export const createPageSchema = <Item extends z.ZodType>(itemSchema: Item) =>
  z.object({items: z.array(itemSchema), nextCursor: z.string().nullable()});
