import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { ChipsField } from '../fields/ChipsField';
import { FieldGroup } from '../fields/FieldGroup';
import { MoneyField } from '../fields/MoneyField';
import { SwitchField } from '../fields/SwitchField';
import { TextField } from '../fields/TextField';
import { ListGroup } from '../ListGroup';
import { useProfileForm } from './profile-form';
import { WarningsField } from './WarningsField';

export const TEMPERAMENT_FIELDS = [
  'goodWithDogs',
  'goodWithCats',
  'goodWithChildren',
  'houseTrained',
] as const;

export function CareAndAdoptionFields() {
  const { control } = useProfileForm();
  const triStateOptions = toOptions(t('labels.triState', { returnObjects: true }));
  return (
    <>
      <FieldGroup title={t('animals.sections.care')}>
        <ChipsField
          control={control}
          name="sterilised"
          label={t('animals.fields.sterilised')}
          options={triStateOptions}
        />
        <TextField
          control={control}
          name="diet"
          label={t('animals.fields.diet')}
          placeholder={t('animals.fields.dietPlaceholder')}
        />
        <WarningsField />
        <TextField
          control={control}
          name="staffNotes"
          label={t('animals.fields.staffNotes')}
          hint={t('animals.fields.staffNotesHint')}
          multiline
        />
      </FieldGroup>
      <FieldGroup title={t('animals.sections.adoption')}>
        <TextField
          control={control}
          name="description"
          label={t('animals.fields.description')}
          hint={t('animals.fields.descriptionHint')}
          multiline
        />
        {TEMPERAMENT_FIELDS.map((name) => (
          <ChipsField
            key={name}
            control={control}
            name={name}
            label={t(`animals.fields.${name}`)}
            options={triStateOptions}
          />
        ))}
        <ListGroup>
          <SwitchField control={control} name="hasSpecialNeeds" label={t('animals.fields.specialNeeds')} />
        </ListGroup>
        <MoneyField control={control} name="adoptionFeeCents" label={t('animals.fields.adoptionFee')} />
      </FieldGroup>
    </>
  );
}
