import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import type { CaseReference } from '@/services/api';

export function CaseRow({ officerCase, onPress }: { officerCase: CaseReference; onPress: () => void }) {
  return (
    <ListRow
      title={officerCase.title}
      subtitle={officerCase.number}
      leading={<IconTile icon="shield-outline" tone="tertiary" />}
      onPress={onPress}
    />
  );
}
