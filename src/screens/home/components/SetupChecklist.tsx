import { View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { IconTile, type TonedIcon } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { t } from '@/i18n';
import type { SetupItem } from '@/services/api';

const ITEM_STYLES: Record<SetupItem['name'], TonedIcon> = {
  details: { icon: 'business-outline', tone: 'info' },
  kennels: { icon: 'grid-outline', tone: 'warning' },
  strayHold: { icon: 'time-outline', tone: 'tertiary' },
  team: { icon: 'people-outline', tone: 'info' },
  firstIntake: { icon: 'paw-outline', tone: 'success' },
};

interface SetupChecklistProps {
  items: SetupItem[];
  onOpenItem: (name: SetupItem['name']) => void;
  onImport: () => void;
  onDismiss: () => void;
}

export function SetupChecklist({ items, onOpenItem, onImport, onDismiss }: SetupChecklistProps) {
  const doneCount = items.filter((item) => item.isDone).length;
  return (
    <ListGroup>
      <View className="gap-2.5 pb-3.5 pt-3">
        <View className="-mr-2 flex-row items-center">
          <View className="flex-1">
            <AppText role="heading" variant="heading">
              {t('home.setup.title')}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {t('home.setup.progress', { doneCount, itemCount: items.length })}
            </AppText>
          </View>
          <IconButton icon="close" label={t('home.setup.dismiss')} onPress={onDismiss} />
        </View>
        <ProgressBar value={doneCount} total={items.length} />
      </View>
      {items.map(({ name, isDone }) => (
        <ListRow
          key={name}
          title={t(`home.setup.items.${name}.title`)}
          subtitle={isDone ? undefined : t(`home.setup.items.${name}.message`)}
          leading={isDone ? <IconTile icon="checkmark" /> : <IconTile {...ITEM_STYLES[name]} />}
          trailing={isDone ? <Badge tone="success" label={t('common.done')} /> : undefined}
          onPress={() => onOpenItem(name)}
        />
      ))}
      <Button
        label={t('home.setup.importRecords')}
        icon="cloud-upload-outline"
        variant="text"
        onPress={onImport}
      />
    </ListGroup>
  );
}
