import { useState } from 'react';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { PersonPickerSheet } from '@/components/shared/people/PersonPickerSheet';
import { PersonLinkRow } from '@/components/shared/PersonLinkRow';
import { Section } from '@/components/shared/Section';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { addCaseOffenderMutation, removeCaseOffenderMutation, type Case } from '@/services/api';
import { useUnlinkAction } from '../useUnlinkAction';

export function CaseOffendersSection({
  officerCase: { id, offenders },
  canEdit,
}: {
  officerCase: Case;
  canEdit: boolean;
}) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const addition = useSave(addCaseOffenderMutation(), { successMessage: t('cases.offenderAdded') });
  const removal = useSave(removeCaseOffenderMutation(), { successMessage: t('cases.removedFromCase') });
  const createUnlinkAction = useUnlinkAction(t('cases.removeOffenderMessage'));

  function addOffender(person: { id: string }) {
    setIsPickerOpen(false);
    void addition.save({ path: { id, personId: person.id } });
  }

  return (
    <Section
      title={t('cases.offenders')}
      action={
        canEdit
          ? { icon: 'add', label: t('cases.addOffender'), onPress: () => setIsPickerOpen(true) }
          : undefined
      }
    >
      <ListGroup>
        {offenders.map((person) => (
          <PersonLinkRow
            key={person.id}
            person={person}
            subtitle={joinDetails(
              person.phone ?? person.email,
              person.otherCaseCount > 0 && t('cases.otherCaseCount', { count: person.otherCaseCount }),
            )}
            control={
              canEdit && (
                <IconButton
                  {...createUnlinkAction(person.name, () =>
                    removal.save({ path: { id, personId: person.id } }),
                  )}
                />
              )
            }
          />
        ))}
        {offenders.length === 0 && (
          <ListRow
            title={t('cases.noOffenders')}
            subtitle={t('cases.noOffendersMessage')}
            leading={<IconTile icon="person-outline" tone="neutral" />}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <PersonPickerSheet
          title={t('cases.addOffender')}
          onSelect={addOffender}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
