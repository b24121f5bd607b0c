import { SelectField } from '@/components/shared/fields/SelectField';
import { SuggestionField } from '@/components/shared/fields/SuggestionField';
import { SwitchField } from '@/components/shared/fields/SwitchField';
import { TextField } from '@/components/shared/fields/TextField';
import { ListGroup } from '@/components/shared/ListGroup';
import { useApiQuery } from '@/hooks/useApiQuery';
import type { FormOf } from '@/hooks/useAppForm';
import { t } from '@/i18n';
import { listTeamMembersOptions, type NamedReference } from '@/services/api';
import type { euthanasiaFormSchema } from '../euthanasia-form';

interface EuthanasiaFieldsProps {
  form: FormOf<typeof euthanasiaFormSchema>;
  /** Stays selectable even when this user is no longer active. */
  initialAuthoriser: NamedReference;
}

export function EuthanasiaFields({ form: { control }, initialAuthoriser }: EuthanasiaFieldsProps) {
  const teamMembers = useApiQuery(listTeamMembersOptions()).data?.items ?? [];
  const otherAuthorisers = teamMembers.filter(
    ({ id, role }) => id !== initialAuthoriser.id && (role === 'vet' || role === 'admin'),
  );
  return (
    <>
      <SuggestionField
        control={control}
        name="reason"
        label={t('common.reason')}
        suggestions={t('endOfLife.euthanasia.reasonSuggestions', { returnObjects: true })}
      />
      <SuggestionField
        control={control}
        name="method"
        label={t('endOfLife.euthanasia.method')}
        suggestions={t('endOfLife.euthanasia.methodSuggestions', { returnObjects: true })}
      />
      <SelectField
        control={control}
        name="authorisedById"
        label={t('endOfLife.euthanasia.authorisedBy')}
        options={[initialAuthoriser, ...otherAuthorisers].map(({ id, name }) => ({ value: id, label: name }))}
      />
      <TextField
        control={control}
        name="performedBy"
        label={t('endOfLife.euthanasia.performedBy')}
        kind="name"
      />
      <ListGroup>
        <SwitchField
          control={control}
          name="isOwnerRequested"
          label={t('endOfLife.euthanasia.ownerRequested')}
          hint={t('endOfLife.euthanasia.ownerRequestedHint')}
        />
      </ListGroup>
    </>
  );
}
