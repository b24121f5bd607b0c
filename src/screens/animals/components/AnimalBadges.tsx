import { View } from 'react-native';
import { AnimalStatusBadge } from '@/components/shared/animals/AnimalStatusBadge';
import { TEMPERAMENT_FIELDS } from '@/components/shared/animals/CareAndAdoptionFields';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { HoldBadge } from '@/components/shared/holds/HoldBadge';
import { t } from '@/i18n';
import type { Animal } from '@/services/api';

function listTraitBadges(animal: Animal): BadgeProps[] {
  if (animal.status === 'deceased') return [];
  const badges: BadgeProps[] = animal.warnings.map((label) => ({ label, tone: 'warning', icon: 'warning' }));
  if (animal.isOnMedication)
    badges.push({ label: t('animals.detail.onMedication'), tone: 'tertiary', icon: 'medical' });
  if (animal.hasSpecialNeeds)
    badges.push({ label: t('animals.fields.specialNeeds'), tone: 'info', icon: 'bandage' });
  for (const field of TEMPERAMENT_FIELDS) {
    if (animal[field] === 'yes')
      badges.push({ label: t(`animals.fields.${field}`), tone: 'success', icon: 'heart' });
  }
  return badges;
}

export function StatusAndHoldBadges({ animal }: { animal: Animal }) {
  return (
    <View className="max-w-full flex-row flex-wrap gap-1.5">
      {animal.isOnHold && <HoldBadge kind={animal.holdKind} />}
      <AnimalStatusBadge status={animal.status} />
    </View>
  );
}

export function TraitBadges({ animal }: { animal: Animal }) {
  const badges = listTraitBadges(animal);
  if (badges.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {badges.map((badge) => (
        <Badge key={`${badge.tone}-${badge.label}`} {...badge} />
      ))}
    </View>
  );
}
