import { ActionSheet } from '@/components/shared/ActionSheet';
import { formatWardName } from '@/components/shared/kennels/kennel-text';
import { t } from '@/i18n';
import type { BoardWard } from '@/services/api';

interface PrintCardsSheetProps {
  wards: BoardWard[];
  onPrint: (wardName: string) => void;
  onClose: () => void;
}

export function PrintCardsSheet({ wards, onPrint, onClose }: PrintCardsSheetProps) {
  return (
    <ActionSheet
      title={t('kennels.printCards')}
      onClose={onClose}
      actions={wards.map(({ name, kennels }) => {
        const count = kennels.reduce((total, kennel) => total + kennel.occupants.length, 0);
        return (
          count > 0 && {
            icon: 'print-outline',
            label: formatWardName(name),
            description: t('kennels.cardCount', { count }),
            onPress: () => onPrint(name),
          }
        );
      })}
    />
  );
}
