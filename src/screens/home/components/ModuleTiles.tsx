import { Pressable } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import { IconTile } from '@/components/shared/IconTile';
import { t } from '@/i18n';
import type { Destination } from '@/navigation/destinations';

interface ModuleTileProps {
  destination: Destination;
  onPress: () => void;
}

export function ModuleTile({
  destination: { route, icon, tone },
  caption,
  onPress,
}: ModuleTileProps & { caption: string }) {
  return (
    <Card className="grow" onPress={onPress}>
      <IconTile icon={`${icon}-outline`} tone={tone} />
      <AppText variant="rowTitle" className="mt-2">
        {t(`navigation.destinations.${route}`)}
      </AppText>
      <AppText variant="caption" color="textMuted" className="min-h-[18px]">
        {caption}
      </AppText>
    </Card>
  );
}

export function CompactModuleTile({ destination: { route, icon, tone }, onPress }: ModuleTileProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-mx-1 grow items-center gap-1.5 py-1.5 active:opacity-60"
    >
      <IconTile icon={`${icon}-outline`} tone={tone} size={44} />
      <AppText variant="badge" maxFontSizeMultiplier={1.3} className="text-center">
        {t(`navigation.destinations.${route}`)}
      </AppText>
    </Pressable>
  );
}
