import { useState } from 'react';
import { AnimalPickerSheet } from '@/components/shared/animals/AnimalPickerSheet';
import { Chip } from '@/components/shared/Chip';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { useTeamMemberOptions } from '@/hooks/useTeamMemberOptions';
import { t } from '@/i18n';
import type { AnimalReference } from '@/services/api';

/** The value of AssigneeFilterChip that selects tasks without an assignee. Other values are user ids. */
export const UNASSIGNED = 'unassigned';

interface FilterChipProps<Value> {
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function AssigneeFilterChip({ value, onChange }: FilterChipProps<string>) {
  const [isOpen, setIsOpen] = useState(false);
  const memberOptions = [{ value: UNASSIGNED, label: t('tasks.unassigned') }, ...useTeamMemberOptions()];
  const label = memberOptions.find((option) => option.value === value)?.label ?? t('tasks.anyone');
  return (
    <>
      <Chip role="button" label={label} isSelected={value !== undefined} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('tasks.teamMember')}
          options={[{ value: undefined, label: t('tasks.anyone') }, ...memberOptions]}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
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
