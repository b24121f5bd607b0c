import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { Section } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { listCremationsOptions, listEuthanasiaRecordsOptions } from '@/services/api';
import { CremationRow, EuthanasiaRow } from './RecordRows';

/** The euthanasia and cremation records of a deceased animal. Renders nothing when there are none. */
export function AnimalEndOfLifeCard({ animalId }: { animalId: string }) {
  const request = { query: { animalId } };
  const records = useApiQuery(listEuthanasiaRecordsOptions(request)).data?.items ?? [];
  const cremations = useApiQuery(listCremationsOptions(request)).data?.items ?? [];
  if (records.length + cremations.length === 0) return null;

  return (
    <Section title={t('endOfLife.title')}>
      <ListGroup>
        {records.map((record) => (
          <EuthanasiaRow
            key={record.id}
            record={record}
            title={t('endOfLife.euthanasia.title')}
            leading={<IconTile icon="leaf-outline" tone="neutral" size={44} />}
          />
        ))}
        {cremations.map((cremation) => (
          <CremationRow
            key={cremation.id}
            cremation={cremation}
            title={t('endOfLife.cremation.title')}
            leading={<IconTile icon="flower-outline" tone="neutral" size={44} />}
            onPress={undefined}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
