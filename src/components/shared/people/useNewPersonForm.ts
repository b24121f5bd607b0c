import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { useAppForm } from '@/hooks/useAppForm';
import { useSave } from '@/hooks/useSave';
import { useSaveErrorReporter } from '@/hooks/useSaveErrorReporter';
import { createPersonMutation, listDuplicatePeople, type Person } from '@/services/api';
import type { DuplicatePeopleSheetProps } from './DuplicatePeopleSheet';
import { personFormSchema, toPersonFormValues } from './person-form';

interface NewPersonOptions {
  initialValues?: Partial<z.input<typeof personFormSchema>>;
  successMessage?: (person: Person) => string;
  /** Receives the created person, or the existing one that the user chose instead. */
  onDone: (person: Person) => void;
}

async function findDuplicates({ email, phone }: z.output<typeof personFormSchema>): Promise<Person[]> {
  if (!email && !phone) return [];
  const { data } = await listDuplicatePeople({
    query: { email: email ?? undefined, phone: phone ?? undefined },
  });
  return data.items;
}

/** A form that creates a person, unless their email or phone is known: `duplicateOffer` is then set. */
export function useNewPersonForm({ initialValues, successMessage, onDone }: NewPersonOptions) {
  const form = useAppForm(personFormSchema, { ...toPersonFormValues(), ...initialValues });
  const reportSaveError = useSaveErrorReporter();
  const { save, isSaving } = useSave(createPersonMutation(), {
    form,
    successMessage,
    onSuccess: (person) => onDone(person),
  });
  const duplicateCheck = useMutation({
    mutationFn: findDuplicates,
    onSuccess: (duplicates, body) => (duplicates.length === 0 ? save({ body }) : Keyboard.dismiss()),
    onError: (error) => void reportSaveError(error, form),
  });

  const duplicateOffer: DuplicatePeopleSheetProps = {
    people: duplicateCheck.data ?? [],
    onSelect(person) {
      form.markSaved();
      onDone(person);
    },
    onCreate: form.handleSubmit((body) => {
      duplicateCheck.reset();
      return save({ body });
    }),
    onClose: duplicateCheck.reset,
  };

  return {
    formProps: {
      form,
      isSaving: isSaving || duplicateCheck.isPending,
      onSubmit: form.handleSubmit((values) => duplicateCheck.mutate(values)),
    },
    duplicateOffer: duplicateOffer.people.length > 0 ? duplicateOffer : undefined,
  };
}
