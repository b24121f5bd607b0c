import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { AppearanceFields } from '@/components/shared/animals/AppearanceFields';
import { ArrivalFields, IntakeTypeField } from '@/components/shared/animals/ArrivalFields';
import { CareAndAdoptionFields } from '@/components/shared/animals/CareAndAdoptionFields';
import { NameField, SexField } from '@/components/shared/animals/IdentityFields';
import { Button } from '@/components/shared/Button';
import { FieldGroup } from '@/components/shared/fields/FieldGroup';
import { MicrochipField } from '@/components/shared/fields/MicrochipField';
import { PhotosField } from '@/components/shared/fields/PhotosField';
import { SpeciesField } from '@/components/shared/fields/SpeciesField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { ListGroup } from '@/components/shared/ListGroup';
import { t } from '@/i18n';
import { useIntakeForm } from '../intake-form';
import type { IntakeKennel } from '../useIntakeKennel';
import { IntakeKennelField } from './IntakeKennelField';
import { LitterMemberFields, type LitterMembers } from './LitterMemberFields';

function ArrivalSection() {
  const { control } = useIntakeForm();
  return (
    <FieldGroup title={t('animals.sections.arrival')}>
      <ArrivalFields />
      <ListGroup>
        <SwitchField
          control={control}
          name="isDeadOnArrival"
          label={t('intake.deadOnArrival')}
          hint={t('intake.deadOnArrivalHint')}
        />
      </ListGroup>
    </FieldGroup>
  );
}

function OptionalDetails() {
  const { control, setValue } = useIntakeForm();
  const isExpanded = useWatch({ control, name: 'hasDetails' });
  if (isExpanded) return <CareAndAdoptionFields />;
  return (
    <Button
      label={t('intake.moreDetails')}
      icon="add"
      variant="secondary"
      onPress={() => setValue('hasDetails', true)}
    />
  );
}

export function NewAnimalFields({
  kennel,
  microchipNotice,
}: {
  kennel: IntakeKennel;
  microchipNotice: ReactNode;
}) {
  const { control } = useIntakeForm();
  return (
    <>
      <PhotosField control={control} name="photos" label={t('animals.fields.photos')} />
      <SpeciesField control={control} name="species" label={t('animals.fields.species')} />
      <IntakeTypeField />
      <SexField control={control} name="sex" />
      <MicrochipField control={control} name="microchip" label={t('animals.fields.microchip')} />
      {microchipNotice}
      <IntakeKennelField {...kennel} />
      <NameField control={control} name="name" />
      <AppearanceFields />
      <ArrivalSection />
      <OptionalDetails />
    </>
  );
}

export function LitterFields({ kennel, members }: { kennel: IntakeKennel; members: LitterMembers }) {
  const { control } = useIntakeForm();
  return (
    <>
      <SpeciesField control={control} name="species" label={t('animals.fields.species')} />
      <IntakeTypeField />
      <IntakeKennelField {...kennel} />
      <AppearanceFields />
      <LitterMemberFields members={members} />
      <ArrivalSection />
      <OptionalDetails />
    </>
  );
}

export function ReintakeFields({ kennel }: { kennel: IntakeKennel }) {
  const { control } = useIntakeForm();
  return (
    <>
      <PhotosField control={control} name="photos" label={t('animals.fields.photos')} />
      <IntakeTypeField />
      <IntakeKennelField {...kennel} />
      <ArrivalSection />
    </>
  );
}
