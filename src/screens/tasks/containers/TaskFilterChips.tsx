import { useState } from 'react';
import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { Chip } from '@/components/shared/Chip';
import { OptionChip } from '@/components/shared/OptionChip';
import { t } from '@/i18n';
import type { AnimalReference } from '@/services/api';
import { useTeamMemberOptions } from '../useTeamMemberOptions';

/** The value of AssigneeFilterChip that selects tasks without an assignee. Other values are user ids. */
export const UNASSIGNED = 'unassigned';

interface FilterChipProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function AssigneeFilterChip({ value, onChange }: FilterChipProps<string>) {
  const options = [{ value: UNASSIGNED, label: t('tasks.unassigned') }, ...useTeamMemberOptions()];
  return (
    <OptionChip
      label={t('tasks.teamMember')}
      allLabel={t('tasks.anyone')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
export function AnimalFilterChip({ value, onChange }: FilterChipProps<AnimalReference>) {
  const [isOpen, setIsOpen] = useState(false);
  if (value)
    return (
      <Chip
        role="checkbox"
        icon="close"
        label={value.displayName}
        isSelected
        onPress={() => onChange(undefined)}
      />
    );

  function selectAnimal(animal: AnimalReference) {
    setIsOpen(false);
    onChange(animal);
  }

  return (
    <>
      <Chip
        role="button"
        label={t('tasks.fields.animal')}
        isSelected={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AnimalPickerSheet
          title={t('tasks.fields.animal')}
          onSelect={selectAnimal}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
