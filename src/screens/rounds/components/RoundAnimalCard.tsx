import { Pressable, View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { CARE_ICONS } from '@/components/shared/care/care-icons';
import { RoundCare } from '@/components/shared/care/RoundCare';
import { Icon } from '@/components/shared/Icon';
import { IconButton } from '@/components/shared/IconButton';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { CareEntry, RoundAnimal } from '@/services/api';

interface RoundAnimalCardProps {
  animal: RoundAnimal;
  isEditable: boolean;
  onOpen: () => void;
  onAddNote: () => void;
}

function RecentNote({ note }: { note: CareEntry }) {
  const format = useFormat();
  const isConcern = note.kind === 'concern';
  return (
    <View className="flex-row gap-2 rounded-field bg-background px-3 py-2">
      <Icon
        name={isConcern ? CARE_ICONS.concern : CARE_ICONS.note}
        color={isConcern ? 'danger' : 'textMuted'}
        size={18}
      />
      <View className="flex-1">
        <AppText variant="caption" numberOfLines={3}>
          {note.notes}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {joinDetails(note.userName, format.formatDateTime(note.createdAt))}
        </AppText>
      </View>
    </View>
  );
}

export function RoundAnimalCard({ animal, isEditable, onOpen, onAddNote }: RoundAnimalCardProps) {
  const { isWide, hasLargeText } = useLayout();
  const columnClass = isWide ? 'flex-1 gap-2.5' : 'gap-2.5';
  const subtitle = animal.isFostered
    ? t('rounds.inFosterHome')
    : animal.diet || t(`labels.species.${animal.species}`);
  const warningBadges = animal.warnings.length > 0 && (
    <View className="max-w-full flex-row flex-wrap gap-1">
      {animal.warnings.map((warning) => (
        <Badge key={warning} label={warning} tone="warning" icon="warning" />
      ))}
    </View>
  );
  return (
    <Card className={isWide ? 'flex-row items-center gap-6' : 'gap-2.5'}>
      <View className={columnClass}>
        <View className="flex-row items-start">
          <Pressable
            role="button"
            onPress={onOpen}
            className="flex-1 flex-row items-center gap-3 active:opacity-60"
          >
            <AnimalPhoto animal={animal} size={48} />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
                <AppText variant="rowTitle" className="max-w-full">
                  {joinDetails(animal.kennelCode, animal.displayName)}
                </AppText>
                {!hasLargeText && warningBadges}
              </View>
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            </View>
          </Pressable>
          {isEditable && (
            <View className="-mr-2">
              <IconButton
                icon="create-outline"
                label={t('rounds.addNoteFor', { name: animal.displayName })}
                onPress={onAddNote}
              />
            </View>
          )}
        </View>
        {hasLargeText && warningBadges}
        {animal.recentNote && <RecentNote note={animal.recentNote} />}
      </View>
      <View className={columnClass}>
        <RoundCare animal={animal} isEditable={isEditable} />
      </View>
    </Card>
  );
}
