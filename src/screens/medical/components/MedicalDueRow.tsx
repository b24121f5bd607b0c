import { View } from 'react-native';
import { AnimalPhoto } from '@/components/shared/AnimalPhoto';
import { AppText } from '@/components/shared/AppText';
import { Badge, type BadgeProps } from '@/components/shared/Badge';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat, type Formatters } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import type { MedicalDueItem } from '@/services/api';
import { MEDICAL_ICONS } from '../medical-icons';

function getDueBadge({ group, isOverdue, dueDate, dueAt }: MedicalDueItem, format: Formatters): BadgeProps {
  const label = group === 'today' && dueAt ? format.formatTime(dueAt) : format.formatRelativeDate(dueDate);
  if (isOverdue) return { label, tone: 'danger', icon: 'alert-circle' };
  return { label, tone: group === 'today' ? 'warning' : 'neutral' };
}

export function MedicalDueRow({ item, onPress }: { item: MedicalDueItem; onPress: () => void }) {
  const format = useFormat();
  const { icon, tone } = MEDICAL_ICONS[item.kind];
  return (
    <ListRow
      title={item.title}
      leading={<AnimalPhoto animal={item.animal} size={48} />}
      badge={<Badge {...getDueBadge(item, format)} />}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1">
        <Icon name={icon} color={tone} size={14} />
        <AppText variant="caption" color="textMuted" className="flex-1">
          {joinDetails(item.animal.displayName, item.detail || t(`medical.due.itemKind.${item.kind}`))}
        </AppText>
      </View>
    </ListRow>
  );
}
