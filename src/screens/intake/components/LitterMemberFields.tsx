import type { UseFieldArrayReturn } from 'react-hook-form';
import { View } from 'react-native';
import { NameField, SexField } from '@/components/shared/animals/IdentityFields';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { KennelField } from '@/components/shared/fields/KennelField';
import { MicrochipField } from '@/components/shared/fields/MicrochipField';
import { PhotosField } from '@/components/shared/fields/PhotosField';
import { TextField } from '@/components/shared/fields/TextField';
import { Grid } from '@/components/shared/Grid';
import { IconButton } from '@/components/shared/IconButton';
import { Section } from '@/components/shared/Section';
import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import {
  createLitterMember,
  MAX_LITTER_SIZE,
  MIN_LITTER_SIZE,
  useIntakeForm,
  type IntakeFormValues,
} from '../intake-form';

export type LitterMembers = UseFieldArrayReturn<IntakeFormValues, 'members'>;

export function LitterMemberFields({ members: { fields, append, remove } }: { members: LitterMembers }) {
  const { control } = useIntakeForm();
  const { hasKennels } = useSession();
  return (
    <Section title={t('intake.litterMembers')}>
      {fields.map((member, index) => (
        <Card key={member.id} className="gap-3">
          <View className="-my-2 min-h-11 flex-row items-center justify-between">
            <AppText variant="rowTitle">{t('intake.litterMember', { number: index + 1 })}</AppText>
            {fields.length > MIN_LITTER_SIZE && (
              <IconButton
                icon="trash-outline"
                label={t('intake.removeMember', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            )}
          </View>
          <PhotosField
            control={control}
            name={`members.${index}.photos`}
            label={t('animals.fields.photos')}
          />
          <NameField control={control} name={`members.${index}.name`} />
          <SexField control={control} name={`members.${index}.sex`} />
          <Grid columnCount={hasKennels ? 2 : 1}>
            <TextField
              control={control}
              name={`members.${index}.colour`}
              label={t('animals.fields.colour')}
              placeholder={t('intake.sameAsLitter')}
            />
            <KennelField
              control={control}
              name={`members.${index}.kennel`}
              label={t('animals.fields.kennel')}
              placeholder={t('intake.sameAsLitter')}
              isOptional
            />
          </Grid>
          <MicrochipField
            control={control}
            name={`members.${index}.microchip`}
            label={t('animals.fields.microchip')}
          />
        </Card>
      ))}
      {fields.length < MAX_LITTER_SIZE && (
        <Button
          label={t('intake.addMember')}
          icon="add"
          variant="secondary"
          onPress={() => append(createLitterMember(), { shouldFocus: false })}
        />
      )}
    </Section>
  );
}
