import clsx from 'clsx';
import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon } from '@/components/shared/Icon';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Journey } from '@/services/api';

type JourneyStep = Journey['steps'][number];

/** Half of the line that leads to `targetStep`. It is invisible at either end of the track. */
function Connector({ targetStep }: { targetStep: JourneyStep | undefined }) {
  const colorClass = targetStep?.state === 'upcoming' ? 'bg-neutral-tint' : 'bg-primary';
  return <View className={clsx('h-[3px] flex-1', targetStep ? colorClass : 'bg-transparent')} />;
}

function StepMarker({ state }: Pick<JourneyStep, 'state'>) {
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full',
        state === 'upcoming' ? 'bg-neutral-tint' : 'bg-primary',
      )}
    >
      {state === 'done' && <Icon name="checkmark" color="onPrimary" size={15} />}
      {state === 'current' && <View className="h-2.5 w-2.5 rounded-full bg-on-primary" />}
    </View>
  );
}

export function JourneySteps({ steps }: Pick<Journey, 'steps'>) {
  return (
    <View className="-mx-1.5 flex-row pb-3">
      {steps.map((step, index) => {
        const isCurrent = step.state === 'current';
        const duration = step.dayCount ? t('common.dayCount', { count: step.dayCount }) : null;
        return (
          <View
            key={step.id}
            accessible
            role="img"
            aria-label={joinDetails(step.name, t(`workflow.stepStates.${step.state}`), duration)}
            className="flex-1"
          >
            <View className="mb-1 flex-row items-center">
              <Connector targetStep={index > 0 ? step : undefined} />
              <StepMarker state={step.state} />
              <Connector targetStep={steps[index + 1]} />
            </View>
            <AppText
              variant="caption"
              weight={isCurrent ? 'bold' : 'regular'}
              color={isCurrent ? 'success' : 'textMuted'}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {step.name}
            </AppText>
            {duration ? (
              <AppText
                variant="badge"
                weight="regular"
                color="textMuted"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                className="text-center"
              >
                {duration}
              </AppText>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
