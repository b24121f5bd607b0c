import { z } from 'zod';
import type { Api } from '../../http/route.ts';
import { freeText } from '../../http/schemas.ts';
import { downloadAnimalCard, downloadWardCards } from './kennel-cards.service.ts';

export function registerKennelCardRoutes(api: Api): void {
  api.defineDownloadRoute({
    operationId: 'downloadKennelCard',
    path: '/animals/:id/kennel-card',
    permission: 'kennels:read',
    handler: ({ context, params }) => downloadAnimalCard(context, params.id),
  });

  api.defineDownloadRoute({
    operationId: 'downloadWardKennelCards',
    path: '/kennel-cards',
    permission: 'kennels:read',
    query: z.object({ ward: freeText(60).default('') }),
    handler: ({ context, query }) => downloadWardCards(context, query.ward),
  });
}
