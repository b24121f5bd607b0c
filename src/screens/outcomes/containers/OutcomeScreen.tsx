import { useState } from 'react';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { AnimalLinkRow } from '@/components/shared/AnimalLinkRow';
import { Banner } from '@/components/shared/Banner';
import { createMenuAction } from '@/components/shared/icon-actions';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { SplitColumns } from '@/components/shared/SplitColumns';
import { SwitchRow } from '@/components/shared/SwitchRow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { getOutcomeOptions, updateOutcomeMutation, type Outcome } from '@/services/api';
import { OutcomeFacts } from '../components/OutcomeFacts';
import { OutcomeStatusBadge } from '../components/OutcomeStatusBadge';
import { BUTTON_ACTIONS, OutcomeButtons } from './OutcomeButtons';
import { OutcomeContractSection } from './OutcomeContractSection';
import { OutcomeNotesSheet } from './OutcomeNotesSheet';
import { VoidOutcomeSheet } from './VoidSheets';

function StatusBanner({ outcome: { status, voidReason } }: { outcome: Outcome }) {
  if (status === 'completed') return null;
  if (status === 'pending') {
    return (
      <Banner
        tone="warning"
        icon="create-outline"
        title={t('outcomes.detail.waitingTitle')}
        message={t('outcomes.detail.waitingMessage')}
      />
    );
  }
  return (
    <Banner
      tone={status === 'voided' ? 'danger' : 'neutral'}
      icon="ban-outline"
      title={t(`outcomes.status.${status}`)}
      message={voidReason ?? undefined}
    />
  );
}

function KeepListedSwitch({ foster: { id, updatedAt, isKeptListed } }: { foster: Outcome }) {
  const { save, pendingVariables } = useSave(updateOutcomeMutation(), { successMessage: t('common.saved') });
  return (
    <ListGroup>
      <SwitchRow
        title={t('outcomes.form.keepListed')}
        subtitle={t('outcomes.form.keepListedHint')}
        value={pendingVariables?.body.isKeptListed ?? isKeptListed}
        onChange={(value) => save({ path: { id }, body: { updatedAt, isKeptListed: value } })}
      />
    </ListGroup>
  );
}

function OutcomeDetail({ outcome }: { outcome: Outcome }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'notes' | 'void'>();
  const closeSheet = () => setOpenSheet(undefined);
  const { contract, relatedOutcomes } = outcome;
  const actions = canWrite('outcomes:write') ? outcome.actions : [];
  const title = t(`labels.outcomeType.${outcome.type}`);

  const details = (
    <>
      <Section title={t('signing.stepNames.details')}>
        <OutcomeFacts outcome={outcome} />
        {actions.includes('end_foster') && <KeepListedSwitch foster={outcome} />}
      </Section>
      {relatedOutcomes.length > 0 && (
        <Section title={t('outcomes.form.otherAnimals')}>
          <ListGroup>
            {relatedOutcomes.map((related) => (
              <AnimalLinkRow
                key={related.id}
                animal={related.animal}
                trailing={<OutcomeStatusBadge outcome={related} />}
                onPress={() => navigation.push('Outcome', { outcomeId: related.id })}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );

  return (
    <ScreenScaffold
      title={title}
      isNarrow={!contract}
      actions={actions.includes('edit') ? [createMenuAction(() => setOpenSheet('menu'))] : []}
      footer={
        actions.some((action) => BUTTON_ACTIONS.includes(action)) && <OutcomeButtons outcome={outcome} />
      }
    >
      <StatusBanner outcome={outcome} />
      {contract ? (
        <SplitColumns
          first={details}
          second={<OutcomeContractSection outcome={outcome} contract={contract} />}
        />
      ) : (
        details
      )}
      {openSheet === 'menu' && (
        <ActionSheet
          title={title}
          subtitle={outcome.animal.displayName}
          onClose={closeSheet}
          actions={[
            {
              label: t('outcomes.detail.editNotes'),
              icon: 'create-outline',
              onPress: () => setOpenSheet('notes'),
            },
            actions.includes('void') && {
              label: t('outcomes.void.outcome'),
              icon: 'ban-outline',
              tone: 'danger',
              onPress: () => setOpenSheet('void'),
            },
          ]}
        />
      )}
      {openSheet === 'notes' && <OutcomeNotesSheet outcome={outcome} onClose={closeSheet} />}
      {openSheet === 'void' && <VoidOutcomeSheet outcomeId={outcome.id} onClose={closeSheet} />}
    </ScreenScaffold>
  );
}

export function OutcomeScreen() {
  const { outcomeId } = useRouteParams<'Outcome'>();
  const query = useApiQuery(getOutcomeOptions({ path: { id: outcomeId } }));
  return (
    <QueryScreen title={t('outcomes.outcome')} query={query}>
      {(outcome) => <OutcomeDetail outcome={outcome} />}
    </QueryScreen>
  );
}
