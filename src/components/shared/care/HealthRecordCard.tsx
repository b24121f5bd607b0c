import type { AnimalReference } from '@/services/api';
import { AnimalLinkRow } from '../AnimalLinkRow';
import { ListGroup } from '../ListGroup';
import { RecordHeading, type RecordHeadingProps } from '../RecordHeading';

/** The summary at the top of a medication's or a vet visit's screen. */
export function HealthRecordCard({
  animal,
  ...headingProps
}: RecordHeadingProps & { animal: AnimalReference }) {
  return (
    <ListGroup>
      <RecordHeading {...headingProps} />
      <AnimalLinkRow animal={animal} />
    </ListGroup>
  );
}
