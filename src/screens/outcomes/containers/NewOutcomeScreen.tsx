import { Banner } from '@/components/shared/Banner';
import { ListGroup } from '@/components/shared/ListGroup';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRouteParams } from '@/hooks/useRouteParams';
import { t } from '@/i18n';
import { isSignedOutcomeType } from '@/lib/outcome-types';
import { getOutcomeDefaultsOptions, type OutcomeSummary } from '@/services/api';
import { OutcomeRow } from '../components/OutcomeRow';
import { SignedOutcomeForm } from './SignedOutcomeForm';
import { UnsignedOutcomeForm } from './UnsignedOutcomeForm';

function PendingOutcomeNotice({ outcome }: { outcome: OutcomeSummary }) {
  const navigation = useAppNavigation();
  return (
    <ScreenScaffold title={t('outcomes.startOutcome')} isNarrow>
      <Banner
        tone="warning"
        icon="create-outline"
        title={t('outcomes.form.pendingTitle')}
        message={t('outcomes.form.pendingMessage', { name: outcome.animal.displayName })}
      />
      <ListGroup>
        <OutcomeRow
          outcome={outcome}
          onPress={() => navigation.replace('Outcome', { outcomeId: outcome.id })}
        />
      </ListGroup>
    </ScreenScaffold>
  );
}

export function NewOutcomeScreen() {
  const { animalId, type, personId } = useRouteParams<'NewOutcome'>();
  const query = useApiQuery(getOutcomeDefaultsOptions({ path: { id: animalId }, query: { type, personId } }));
  return (
    <QueryScreen title={t('outcomes.startOutcome')} query={query}>
      {(defaults) => {
        if (!isSignedOutcomeType(type)) return <UnsignedOutcomeForm type={type} defaults={defaults} />;
        if (defaults.pendingOutcome) return <PendingOutcomeNotice outcome={defaults.pendingOutcome} />;
        // Resets the form when a refresh replaces cached initial values.
        const key = [
          defaults.feeCents,
          defaults.person?.id,
          defaults.templates.find(({ isDefault }) => isDefault)?.id,
        ].join();
        return <SignedOutcomeForm key={key} type={type} defaults={defaults} />;
      }}
    </QueryScreen>
  );
}
