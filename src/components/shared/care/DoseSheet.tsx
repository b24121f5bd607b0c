import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { Dose } from '@/services/api';
import { AnimalPhoto } from '../AnimalPhoto';
import { Button } from '../Button';
import { DoseDetailSheet } from './DoseDetailSheet';
import { RecordDoseSheet } from './RecordDoseSheet';

interface DoseSheetProps {
  dose: Dose;
  hasCourseLink?: boolean;
  onClose: () => void;
}

/** The form that records a dose, or the dose's details when the user cannot record it. */
export function DoseSheet({ dose, hasCourseLink = false, onClose }: DoseSheetProps) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const SheetVariant = dose.canRecord && canWrite('care:write') ? RecordDoseSheet : DoseDetailSheet;

  function openCourse() {
    onClose();
    navigation.push('Medication', { medicationId: dose.medicationId });
  }

  return (
    <SheetVariant
      dose={dose}
      title={dose.drug}
      subtitle={t('medications.dose.subtitle', { dose: dose.dose, name: dose.animal.displayName })}
      leading={<AnimalPhoto animal={dose.animal} />}
      onClose={onClose}
    >
      {hasCourseLink && (
        <Button label={t('medications.dose.viewCourse')} variant="text" size="small" onPress={openCourse} />
      )}
    </SheetVariant>
  );
}
