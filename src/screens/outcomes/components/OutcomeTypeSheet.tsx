import { ActionSheet } from '@/components/shared/ActionSheet';
import { t } from '@/i18n';
import { OUTCOME_SYMBOLS, SIGNED_OUTCOME_TYPES } from '@/lib/outcome-types';

const LIVE_OUTCOME_TYPES = [...SIGNED_OUTCOME_TYPES, 'return_to_field' as const];

export type LiveOutcomeType = (typeof LIVE_OUTCOME_TYPES)[number];

interface OutcomeTypeSheetProps {
  isAvailable: (type: LiveOutcomeType) => boolean;
  onSelect: (type: LiveOutcomeType) => void;
  onClose: () => void;
}

export function OutcomeTypeSheet({ isAvailable, onSelect, onClose }: OutcomeTypeSheetProps) {
  return (
    <ActionSheet
      title={t('outcomes.startOutcome')}
      onClose={onClose}
      actions={LIVE_OUTCOME_TYPES.filter(isAvailable).map((type) => ({
        ...OUTCOME_SYMBOLS[type],
        label: t(`labels.outcomeType.${type}`),
        description: t(`outcomes.typeDescriptions.${type}`),
        onPress: () => onSelect(type),
      }))}
    />
  );
}
