import { z } from 'zod';

import { groupRecordsBy } from './collections.js';
import { MAX_ITEM_TEXT_LENGTH, MAX_ITEMS_PER_TEMPLATE, MAX_LONG_TEXT_LENGTH } from './limits.js';
import { createTextSchema, nameSchema } from './text.js';

export const INSPECTION_TYPES = ['physical', 'walkthrough'];

const templateItemSchema = z.object({
  id: z.uuid(),
  section: nameSchema,
  order: z.int().nonnegative(),
  text: createTextSchema({ minLength: 1, maxLength: MAX_ITEM_TEXT_LENGTH }),
  guidance: createTextSchema({ maxLength: MAX_LONG_TEXT_LENGTH, isMultiline: true })
    .nullable()
    .default(null),
  required: z.boolean(),
  photoRequired: z.boolean(),
});

function hasUniqueIds(items) {
  return new Set(items.map((item) => item.id)).size === items.length;
}

export const templateSchema = z.object({
  id: z.uuid(),
  name: nameSchema,
  type: z.enum(INSPECTION_TYPES),
  version: z.int().positive(),
  active: z.boolean(),
  items: z
    .array(templateItemSchema)
    .min(1)
    .max(MAX_ITEMS_PER_TEMPLATE)
    .refine(hasUniqueIds, 'Each item id must be unique'),
  updatedAt: z.iso.datetime(),
});

export const templateFieldsSchema = templateSchema.pick({ name: true, type: true, items: true });

export const templateDetailsSchema = templateSchema.pick({ name: true, type: true });

export const itemFieldsSchema = templateItemSchema.omit({ id: true, section: true, order: true });

/** Returns `[{ name, items }]`, with sections in order of their first appearance in `items`. */
export function groupItemsBySection(items) {
  return Array.from(groupRecordsBy(items, 'section'), ([name, sectionItems]) => ({
    name,
    items: sectionItems,
  }));
}

/**
 * Returns the copy of `templateItems` that an inspection stores: each section's items are adjacent,
 * and `order` equals the array index.
 */
export function snapshotItems(templateItems) {
  const sortedItems = [...templateItems].sort((first, second) => first.order - second.order);
  return groupItemsBySection(sortedItems)
    .flatMap((section) => section.items)
    .map((item, index) => ({ ...item, order: index }));
}

/** Returns the 1-based number that screens and reports show for an inspection's `item`. */
export function getItemNumber(item) {
  return item.order + 1;
}
