import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { formatTraits } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Sheet } from '@/components/shared/Sheet';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Animal } from '@/services/api';

interface EuthanasiaConfirmationSheetProps {
  animal: Animal;
  hasActiveHold: boolean;
  warnings: ReactNode;
  onConfirm: () => void;
  onClose: () => void;
}

export function EuthanasiaConfirmationSheet({
  animal,
  hasActiveHold,
  warnings,
  onConfirm,
  onClose,
}: EuthanasiaConfirmationSheetProps) {
  return (
    <Sheet
      title={t('endOfLife.euthanasia.confirmTitle')}
      subtitle={t('endOfLife.euthanasia.confirmMessage')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} variant="neutral" isFlexible onPress={onClose} />
          <Button label={t('endOfLife.euthanasia.confirm')} isFlexible onPress={onConfirm} />
        </>
      }
    >
      <View className="items-center gap-0.5">
        <AnimalPhoto animal={animal} size={160} />
        <AppText variant="figure" className="mt-2 text-center">
          {animal.displayName}
        </AppText>
        <AppText color="textMuted" className="text-center">
          {joinDetails(formatTraits(animal), animal.colour)}
        </AppText>
      </View>
      {warnings}
      <ListGroup>
        <DetailRow label={t('endOfLife.euthanasia.animalId')} value={animal.shortId} />
        <DetailRow
          label={t('endOfLife.euthanasia.microchip')}
          value={animal.microchip ?? t('endOfLife.euthanasia.noMicrochip')}
        />
        {!hasActiveHold && <DetailRow label={t('endOfLife.euthanasia.holds')} value={t('common.none')} />}
      </ListGroup>
    </Sheet>
  );
}
