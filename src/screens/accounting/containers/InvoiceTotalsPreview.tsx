import { keepPreviousData } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { ListGroup } from '@/components/shared/ListGroup';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { previewInvoiceTotals } from '@/services/api';
import { InvoiceTotalsRows } from '../components/InvoiceTotalsRows';
import { lineAmountsSchema, type invoiceFormSchema } from '../invoice-form';

/** The server's totals for the lines whose amounts are valid so far. */
export function InvoiceTotalsPreview({ control }: Pick<FormOf<typeof invoiceFormSchema>, 'control'>) {
  const lines = useWatch({ control, name: 'lines' }).flatMap(
    (line) => lineAmountsSchema.safeParse(line).data ?? [],
  );
  const { data: totals } = useApiQuery({
    queryKey: ['previewInvoiceTotals', lines],
    queryFn: async ({ signal }) =>
      (await previewInvoiceTotals({ body: { lines }, signal, throwOnError: true })).data,
    placeholderData: keepPreviousData,
    // Each edit is a new query, which would evict useful entries from the offline cache.
    persister: undefined,
    gcTime: 0,
  });

  if (!totals) return null;
  return (
    <ListGroup>
      <InvoiceTotalsRows totals={totals} />
    </ListGroup>
  );
}
