import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Avatar } from '@/components/shared/Avatar';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import { t } from '@/i18n';
import { formatDate, joinDetails } from '@/lib/format';
import type { CaseNote } from '@/services/api';

export function CaseNoteRow({ note, onEdit }: { note: CaseNote; onEdit?: () => void }) {
  const { formatRelativeDate } = useFormat();
  const editLabel = t('cases.editNoteOf', { date: formatDate(note.date) });
  return (
    <View className="pb-3.5">
      <ListRow
        title={formatRelativeDate(note.date)}
        subtitle={joinDetails(note.authorName, note.isEdited && t('cases.edited'))}
        leading={<Avatar name={note.authorName} size={36} />}
        control={onEdit && <IconButton icon="create-outline" label={editLabel} onPress={onEdit} />}
      />
      <AppText selectable>{note.body}</AppText>
    </View>
  );
}
