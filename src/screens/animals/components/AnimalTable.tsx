import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { formatBreed, formatLocation, formatTimeInCare } from '@/components/shared/animals/animal-text';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { useLayout } from '@/hooks/useLayout';
import { t } from '@/i18n';
import { formatAge } from '@/lib/age';
import { formatDate } from '@/lib/format';
import type { AnimalSummary } from '@/services/api';
import type { AnimalItemProps } from './AnimalCards';
import { AnimalStateBadge } from './AnimalStateBadge';

interface Column {
  title: string;
  flex: number;
  isDesktopOnly?: boolean;
  getText: (animal: AnimalSummary) => string | null;
}

const COLUMNS: Column[] = [
  { title: t('animals.fields.id'), flex: 2, getText: (animal) => animal.shortId },
  { title: t('animals.fields.breed'), flex: 4, getText: formatBreed },
  {
    title: t('animals.fields.sex'),
    flex: 2,
    isDesktopOnly: true,
    getText: (animal) => t(`labels.sex.${animal.sex}`),
  },
  {
    title: t('animals.fields.age'),
    flex: 1.5,
    isDesktopOnly: true,
    getText: (animal) => formatAge(animal.ageDays),
  },
  { title: t('animals.fields.kennel'), flex: 3, getText: formatLocation },
  {
    title: t('animals.fields.intakeDate'),
    flex: 3,
    isDesktopOnly: true,
    getText: ({ intakeDate }) => intakeDate && formatDate(intakeDate),
  },
  { title: t('animals.detail.withUs'), flex: 2, getText: formatTimeInCare },
];

function useColumns(): Column[] {
  const { isDesktop } = useLayout();
  return COLUMNS.filter((column) => isDesktop || !column.isDesktopOnly);
}

export function AnimalTableHeader() {
  const columns = useColumns();
  return (
    <View aria-hidden className="flex-row gap-3 px-3 pt-2">
      {[{ title: t('animals.fields.name'), flex: 4 }, ...columns].map(({ title, flex }) => (
        <AppText key={title} variant="label" color="textMuted" numberOfLines={1} style={{ flex }}>
          {title}
        </AppText>
      ))}
      <AppText variant="label" color="textMuted" className="w-32">
        {t('animals.fields.status')}
      </AppText>
    </View>
  );
}

export function AnimalTableRow({ animal, onPress }: AnimalItemProps) {
  const columns = useColumns();
  return (
    <Card onPress={onPress} isPadded={false} className="-mb-1.5 flex-row items-center gap-3 px-3 py-2">
      <View className="flex-[4] flex-row items-center gap-3">
        <AnimalPhoto animal={animal} size={36} />
        <AppText weight="semibold" numberOfLines={1} className="flex-1">
          {animal.displayName}
        </AppText>
      </View>
      {columns.map(({ title, flex, getText }) => (
        <AppText key={title} numberOfLines={1} style={{ flex }}>
          {getText(animal) || '—'}
        </AppText>
      ))}
      <View className="w-32 items-start">
        <AnimalStateBadge animal={animal} />
      </View>
    </Card>
  );
}
