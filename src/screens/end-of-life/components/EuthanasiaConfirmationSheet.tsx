import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { formatTraits } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { DetailRow } from '@/components/shared/DetailRow';
import { ListGroup } from '@/components/shared/ListGroup';
import { Sheet } from '@/components/shared/Sheet';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { Animal, Hold } from '@/services/api';
import { HoldBanners } from './HoldBanners';

interface EuthanasiaConfirmationSheetProps {
  animal: Animal;
  activeHolds: Hold[];
  hasPossibleOwner: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function EuthanasiaConfirmationSheet({
  animal,
  activeHolds,
  hasPossibleOwner,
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
      <HoldBanners holds={activeHolds} />
      {hasPossibleOwner && (
        <Banner
          tone="warning"
          icon="search-outline"
          title={t('endOfLife.euthanasia.possibleOwnerTitle')}
          message={t('endOfLife.euthanasia.possibleOwnerMessage')}
        />
      )}
      <ListGroup>
        <DetailRow label={t('endOfLife.euthanasia.animalId')} value={animal.shortId} />
        <DetailRow
          label={t('endOfLife.euthanasia.microchip')}
          value={animal.microchip ?? t('endOfLife.euthanasia.noMicrochip')}
        />
        {activeHolds.length === 0 && (
          <DetailRow label={t('endOfLife.euthanasia.holds')} value={t('common.none')} />
        )}
      </ListGroup>
    </Sheet>
  );
}
