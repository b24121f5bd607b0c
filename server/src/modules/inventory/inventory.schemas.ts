import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { freeText, notesSchema, recordFields, requiredText, versionFields } from '../../http/schemas.ts';
import { hasAtMostThreeDecimals } from '../../lib/decimals.ts';
import { animalReferenceSchema } from '../animals/animal-reference.ts';
import { INVENTORY_CATEGORIES, STOCK_MOVEMENT_KINDS } from './inventory.tables.ts';

const MAX_QUANTITY = 10_000_000;

const signedQuantitySchema = z
  .number()
  .min(-MAX_QUANTITY)
  .max(MAX_QUANTITY)
  .refine(hasAtMostThreeDecimals, 'Use at most three decimals');
const quantitySchema = signedQuantitySchema.min(0);
const inventoryCategorySchema = z.enum(INVENTORY_CATEGORIES).meta({ id: 'InventoryCategory' });

export const inventoryItemSchema = z
  .object({
    ...recordFields,
    name: z.string(),
    category: inventoryCategorySchema,
    unit: z.string(),
    quantity: z.number(),
    reorderAt: z.number(),
    targetQuantity: z.number().nullable(),
    isOfficerKit: z.boolean(),
    notes: z.string(),
    isArchived: z.boolean(),
    isLowStock: z.boolean(),
    /** What a one-tap restock adds: the shortfall from `targetQuantity`, or 1 without a target. */
    restockQuantity: z.number(),
    canManage: z.boolean(),
  })
  .meta({ id: 'InventoryItem' });

export const inventoryPageSchema = createPageSchema(inventoryItemSchema).extend({
  counts: z.object({ active: z.int(), low_stock: z.int(), officer_kit: z.int(), archived: z.int() }),
});

export const stockMovementSchema = z
  .object({
    ...recordFields,
    itemId: z.string(),
    kind: z.enum(STOCK_MOVEMENT_KINDS),
    quantityChange: z.number(),
    quantityAfter: z.number(),
    reason: z.string(),
    voidedAt: z.string().nullable(),
    voidReason: z.string().nullable(),
  })
  .meta({ id: 'StockMovement' });

export const stockHistoryEntrySchema = z
  .object({
    ...stockMovementSchema.shape,
    recordedByName: z.string().nullable(),
    animal: animalReferenceSchema.nullable(),
    canVoid: z.boolean(),
  })
  .meta({ id: 'StockHistoryEntry' });

export const linkedMedicationSchema = z
  .object({
    id: z.string(),
    drug: z.string(),
    quantityPerDose: z.number().nullable(),
    everyHours: z.int(),
    animal: animalReferenceSchema,
  })
  .meta({ id: 'LinkedMedication' });

const itemFieldsSchema = z.object({
  name: requiredText(),
  category: inventoryCategorySchema.optional(),
  unit: requiredText(40),
  reorderAt: quantitySchema,
  targetQuantity: quantitySchema.positive().nullish(),
  isOfficerKit: z.boolean().optional(),
  notes: notesSchema.optional(),
});

export const createInventoryItemSchema = itemFieldsSchema.extend({ quantity: quantitySchema });

export const updateInventoryItemSchema = itemFieldsSchema
  .extend({ isArchived: z.boolean() })
  .partial()
  .extend(versionFields);

export const listInventoryItemsQuerySchema = pageQuerySchema.extend({
  search: freeText().optional(),
  filter: inventoryPageSchema.shape.counts.keyof().meta({ id: 'InventoryFilter' }).optional(),
  category: inventoryCategorySchema.optional(),
});

export const adjustStockSchema = z.object({
  quantityChange: signedQuantitySchema.refine((change) => change !== 0, 'Must not be 0'),
  reason: freeText(1000).optional(),
});

export const recountStockSchema = z.object({ quantity: quantitySchema, reason: freeText(1000).optional() });

export type CreateInventoryItemInput = z.output<typeof createInventoryItemSchema>;
export type UpdateInventoryItemInput = z.output<typeof updateInventoryItemSchema>;
export type ListInventoryItemsQuery = z.output<typeof listInventoryItemsQuerySchema>;
export type AdjustStockInput = z.output<typeof adjustStockSchema>;
export type RecountStockInput = z.output<typeof recountStockSchema>;
