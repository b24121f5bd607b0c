import { useState } from 'react';
import { AppText } from '@/components/shared/AppText';
import { Card } from '@/components/shared/Card';
import type { IconAction } from '@/components/shared/IconButton';
import { formatWardName } from '@/components/shared/kennels/kennel-text';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SectionHeader } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { getKennelBoardOptions, type BoardKennel, type BoardWard } from '@/services/api';
import { NoKennels } from '../components/NoKennels';
import { WardList } from '../components/WardList';
import { EditKennelSheet } from './EditKennelSheet';
import { KennelCountSheet } from './KennelCountSheet';
import { NewKennelsSheet } from './NewKennelsSheet';

type SetupSheet =
  { name: 'add' } | { name: 'count'; ward: BoardWard } | { name: 'edit'; kennel: BoardKennel };

export function KennelSetupScreen() {
  const canEdit = usePermissions().canWrite('kennels:configure');
  const [sheet, setSheet] = useState<SetupSheet | null>(null);
  const query = useApiQuery(getKennelBoardOptions());
  const board = query.data?.kennelCount ? query.data : undefined;
  const wardNames = board?.wards.map((ward) => ward.name).filter(Boolean) ?? [];
  const addAction: IconAction | undefined = canEdit
    ? {
        icon: 'add',
        label: t('kennels.setup.addKennels'),
        onPress: () => setSheet({ name: 'add' }),
      }
    : undefined;
  const closeSheet = () => setSheet(null);

  function renderHeading(ward: BoardWard) {
    const title = formatWardName(ward.name);
    const countLabel = t('kennels.setup.kennelCount', { count: ward.kennels.length });
    if (!canEdit) return <SectionHeader title={title} note={countLabel} />;
    return (
      <SectionHeader
        title={title}
        action={{
          icon: 'create-outline',
          label: countLabel,
          accessibilityLabel: t('kennels.setup.changeCountOf', { ward: title }),
          onPress: () => setSheet({ name: 'count', ward }),
        }}
      />
    );
  }

  function renderKennel(kennel: BoardKennel) {
    const isEmpty = kennel.occupants.length === 0;
    return (
      <Card
        accessibilityLabel={t('kennels.setup.editKennel', { code: kennel.code })}
        onPress={canEdit ? () => setSheet({ name: 'edit', kennel }) : undefined}
        isPadded={false}
        className="grow px-3 py-2.5"
      >
        <AppText variant="rowTitle" numberOfLines={3}>
          {kennel.code}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('kennels.setup.holds', { count: kennel.capacity })}
        </AppText>
        <AppText variant="caption" weight="semibold" color={isEmpty ? 'success' : 'info'}>
          {t(isEmpty ? 'kennels.free' : 'kennels.setup.occupied')}
        </AppText>
      </Card>
    );
  }

  return (
    <ScreenScaffold
      title={t('kennels.setup.title')}
      subtitle={
        board && t('kennels.inUse', { occupiedCount: board.occupiedCount, kennelCount: board.kennelCount })
      }
      isScrollable={false}
      primaryAction={addAction}
    >
      <WardList
        query={query}
        renderHeading={renderHeading}
        renderKennel={renderKennel}
        emptyState={<NoKennels action={addAction} />}
      />
      {sheet?.name === 'add' && <NewKennelsSheet wardNames={wardNames} onClose={closeSheet} />}
      {sheet?.name === 'count' && <KennelCountSheet ward={sheet.ward} onClose={closeSheet} />}
      {sheet?.name === 'edit' && (
        <EditKennelSheet kennel={sheet.kennel} wardNames={wardNames} onClose={closeSheet} />
      )}
    </ScreenScaffold>
  );
}
