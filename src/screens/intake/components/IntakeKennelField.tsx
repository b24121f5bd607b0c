import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Badge } from '@/components/shared/Badge';
import { FieldFrame } from '@/components/shared/fields/FieldFrame';
import { PickerButton } from '@/components/shared/fields/PickerButton';
import { formatKennel } from '@/components/shared/kennels/kennel-text';
import { KennelPickerSheet } from '@/components/shared/kennels/KennelPickerSheet';
import { useSession } from '@/context/SessionContext';
import { t } from '@/i18n';
import type { KennelReference } from '@/services/api';
import { useIntakeForm } from '../intake-form';
import type { IntakeKennel } from '../useIntakeKennel';

export function IntakeKennelField({ kennel, isProposed, hasNoSuitableKennel }: IntakeKennel) {
  const { control, setValue } = useIntakeForm();
  const { hasKennels } = useSession();
  const isDeadOnArrival = useWatch({ control, name: 'isDeadOnArrival' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('animals.fields.kennel');

  function selectKennel(choice: KennelReference | null) {
    setValue('kennel', choice, { shouldDirty: true });
    setIsOpen(false);
  }

  if (isDeadOnArrival || !hasKennels) return null;
  return (
    <FieldFrame label={label} hint={hasNoSuitableKennel ? t('intake.noSuitableKennel') : undefined}>
      <PickerButton
        label={label}
        text={kennel ? formatKennel(kennel) : undefined}
        placeholder={t('animals.noKennel')}
        trailing={kennel && isProposed && <Badge tone="success" label={t('intake.firstFree')} />}
        isInvalid={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <KennelPickerSheet
          title={label}
          footerAction={{ label: t('animals.noKennel'), onPress: () => selectKennel(null) }}
          onSelect={selectKennel}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
