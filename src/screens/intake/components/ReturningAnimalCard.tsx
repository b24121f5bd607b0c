import { View } from 'react-native';
import { AnimalRow } from '@/components/shared/animals/AnimalRow';
import { AppText } from '@/components/shared/AppText';
import { Button, type ButtonProps } from '@/components/shared/Button';
import { t } from '@/i18n';
import type { AnimalSummary } from '@/services/api';

export function ReturningAnimalCard({ animal, action }: { animal: AnimalSummary; action: ButtonProps }) {
  return (
    <View aria-live="polite" className="rounded-card border border-primary bg-surface p-3.5">
      <AppText variant="rowTitle" color="success">
        {t(animal.intakeDate ? 'intake.returningTitle' : 'intake.knownPetTitle')}
      </AppText>
      <AppText variant="caption" color="textMuted">
        {t('intake.returningHint')}
      </AppText>
      <AnimalRow animal={animal} />
      <Button {...action} size="small" />
    </View>
  );
}
