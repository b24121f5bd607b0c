import type { CreateInventoryItemInput } from '../../src/modules/inventory/inventory.schemas.ts';
import { createInventoryItem } from '../../src/modules/inventory/inventory.service.ts';
import { adjustStock, recountStock } from '../../src/modules/inventory/stock-movements.service.ts';
import type { DemoShelter } from './demo-shelter.ts';

type StockRow = [name: string, unit: string, quantity: number, reorderAt: number, targetQuantity: number];

const STOCK_GROUPS: (Pick<CreateInventoryItemInput, 'category' | 'isOfficerKit'> & { rows: StockRow[] })[] = [
  {
    category: 'medication',
    rows: [
      ['Amoxicillin 250 mg', 'tablets', 140, 40, 200],
      ['Doxycycline 100 mg', 'tablets', 120, 30, 150],
      ['Carprofen 75 mg', 'tablets', 90, 20, 120],
      ['Gabapentin 100 mg', 'capsules', 160, 40, 200],
      ['Meloxicam oral suspension', 'mL', 64.5, 20, 100],
      ['Pyrantel dewormer', 'mL', 85.5, 100, 470],
    ],
  },
  {
    category: 'medical',
    rows: [
      ['DAPP vaccine', 'doses', 38, 15, 50],
      ['FVRCP vaccine', 'doses', 12, 15, 50],
      ['Microchips', 'chips', 64, 25, 100],
    ],
  },
  {
    category: 'food',
    rows: [
      ['Adult dog kibble, 15 kg', 'bags', 14, 6, 20],
      ['Kitten wet food', 'cans', 96, 48, 144],
      ['Timothy hay', 'bales', 5, 2, 8],
    ],
  },
  {
    category: 'cleaning',
    rows: [
      ['Cat litter, 18 kg', 'bags', 5, 6, 24],
      ['Kennel disinfectant', 'litres', 22.5, 10, 40],
    ],
  },
  {
    category: 'equipment',
    isOfficerKit: true,
    rows: [
      ['Slip leads', 'leads', 9, 4, 12],
      ['Nitrile gloves', 'pairs', 8, 10, 40],
      ['Cardboard carriers', 'carriers', 6, 2, 8],
      ['Evidence bags', 'bags', 25, 8, 25],
      ['Door notices', 'notices', 34, 10, 50],
    ],
  },
];

export function seedInventory({ getContext }: DemoShelter): void {
  for (const { rows, ...group } of STOCK_GROUPS) {
    const managerRole = group.isOfficerKit ? 'officer' : 'bookkeeper';
    const userRole = group.isOfficerKit ? 'officer' : 'staff';
    for (const [name, unit, quantity, reorderAt, targetQuantity] of rows) {
      const { id } = createInventoryItem(getContext(managerRole, { daysAgo: 75 }), {
        ...group,
        name,
        unit,
        reorderAt,
        targetQuantity,
        quantity: targetQuantity,
      });
      const countedQuantity = reorderAt + 1;
      adjustStock(getContext(userRole, { daysAgo: 58, time: '08:20' }), id, {
        quantityChange: countedQuantity + 1 - targetQuantity,
      });
      recountStock(getContext(managerRole, { daysAgo: 45, time: '16:05' }), id, {
        quantity: countedQuantity,
        reason: 'Quarterly count',
      });
      adjustStock(getContext(managerRole, { daysAgo: 38, time: '11:40' }), id, {
        quantityChange: targetQuantity - countedQuantity,
        reason: 'Valley Animal Supply delivery',
      });
      if (quantity < targetQuantity) {
        const daysAgo = quantity <= reorderAt ? 1 : 21;
        adjustStock(getContext(userRole, { daysAgo, time: '09:10' }), id, {
          quantityChange: quantity - targetQuantity,
        });
      }
    }
  }
}
