import { useState } from 'react';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { RadioRow } from '@/components/shared/RadioRow';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { Section } from '@/components/shared/Section';
import { useSession } from '@/context/SessionContext';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { toOptions } from '@/lib/options';
import { cancelSubscriptionMutation, startPlanMutation } from '@/services/api';
import { PlanFeatures } from '../components/PlanFeatures';
import { PLAN_STATUS_TONES, PlanStatusBadge } from '../components/PlanStatusBadge';

const PLAN_OPTIONS = toOptions(t('subscription.planNames', { returnObjects: true })).map((option) => ({
  ...option,
  description: t(`subscription.planDescriptions.${option.value}`),
}));

export function SubscriptionScreen() {
  const { plan, planStatus } = useSession().subscription;
  const [selectedPlan, setSelectedPlan] = useState(plan);
  const planStart = useSave(startPlanMutation(), { successMessage: t('subscription.planStarted') });
  const cancellation = useSave(cancelSubscriptionMutation(), {
    confirmation: {
      title: t('subscription.cancelTitle'),
      message: t('subscription.cancelMessage'),
      confirmLabel: t('subscription.cancel'),
      cancelLabel: t('subscription.keep'),
      isDestructive: true,
    },
    successMessage: t('subscription.cancelled'),
  });
  const hasPlan = planStatus === 'active' || planStatus === 'past_due';

  return (
    <ScreenScaffold
      title={t('subscription.title')}
      isNarrow
      footer={
        (!hasPlan || selectedPlan !== plan) && (
          <Button
            label={t(hasPlan ? 'subscription.switchPlan' : 'subscription.startPlan')}
            isFlexible
            isBusy={planStart.isSaving}
            onPress={() => planStart.save({ body: { plan: selectedPlan } })}
          />
        )
      }
    >
      <Card isPadded={false} className="items-center gap-2 p-6">
        <IconTile icon="card-outline" tone={PLAN_STATUS_TONES[planStatus]} size={64} />
        <AppText variant="figure" className="text-center">
          {planStatus === 'trialing' ? t('subscription.trialTitle') : t(`subscription.planNames.${plan}`)}
        </AppText>
        <PlanStatusBadge planStatus={planStatus} />
        <AppText color="textMuted" className="text-center">
          {t(`subscription.statusMessages.${planStatus}`)}
        </AppText>
      </Card>
      <Section title={t('subscription.choosePlan')}>
        <ListGroup>
          {PLAN_OPTIONS.map((option) => (
            <RadioRow
              key={option.value}
              option={option}
              isSelected={option.value === selectedPlan}
              onPress={() => setSelectedPlan(option.value)}
            />
          ))}
        </ListGroup>
      </Section>
      <PlanFeatures />
      {hasPlan && (
        <Button
          label={t('subscription.cancel')}
          variant="danger"
          isBusy={cancellation.isSaving}
          onPress={() => cancellation.save({})}
        />
      )}
    </ScreenScaffold>
  );
}
