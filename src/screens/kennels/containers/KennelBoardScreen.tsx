import { useState } from 'react';
import { Banner } from '@/components/shared/Banner';
import type { IconAction } from '@/components/shared/IconButton';
import { formatWardName } from '@/components/shared/kennels/kennel-text';
import { HeaderProgress } from '@/components/shared/ProgressBar';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SectionHeader } from '@/components/shared/Section';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import {
  downloadWardKennelCards,
  getKennelBoardOptions,
  type BoardKennel,
  type KennelBoard,
} from '@/services/api';
import { KennelTile } from '../components/KennelTile';
import { NoKennels } from '../components/NoKennels';
import { PrintCardsSheet } from '../components/PrintCardsSheet';
import { WardList } from '../components/WardList';
import { BoardSheets, type BoardSheet } from './BoardSheets';

const EMPTY_BOARD: KennelBoard = { kennelCount: 0, occupiedCount: 0, unassignedCount: 0, wards: [] };

export function KennelBoardScreen() {
  const navigation = useAppNavigation();
  const { hasPermission, canWrite } = usePermissions();
  const [sheet, setSheet] = useState<BoardSheet | null>(null);
  const [isPrintSheetOpen, setIsPrintSheetOpen] = useState(false);
  const { startDownload, isDownloading } = useDownload();
  const query = useApiQuery(getKennelBoardOptions());
  const { kennelCount, occupiedCount, unassignedCount, wards } = query.data ?? EMPTY_BOARD;

  const canMove = canWrite('animals:write');
  const setupAction: IconAction | undefined = hasPermission('kennels:configure')
    ? {
        icon: 'settings-outline',
        label: t('kennels.setup.open'),
        onPress: () => navigation.navigate('KennelSetup'),
      }
    : undefined;
  const printAction: IconAction | undefined =
    occupiedCount > 0
      ? {
          icon: 'print-outline',
          label: t('kennels.printCards'),
          isBusy: isDownloading,
          onPress: () => setIsPrintSheetOpen(true),
        }
      : undefined;

  function printCards(ward: string) {
    startDownload({
      fileName: t('kennels.cardsFileName', { ward: formatWardName(ward) }),
      request: (options) => downloadWardKennelCards({ ...options, query: { ward } }),
    });
  }

  function renderKennel(kennel: BoardKennel) {
    const isEmpty = kennel.occupants.length === 0;
    const openKennel = () => setSheet({ name: isEmpty ? 'moveIn' : 'occupants', kennel });
    return <KennelTile kennel={kennel} onPress={canMove || !isEmpty ? openKennel : undefined} />;
  }

  return (
    <ScreenScaffold
      title={t('kennels.title')}
      isScrollable={false}
      actions={[setupAction, printAction].filter((action) => action !== undefined)}
      headerContent={
        kennelCount > 0 && (
          <HeaderProgress
            value={occupiedCount}
            total={kennelCount}
            startLabel={t('kennels.inUse', { occupiedCount, kennelCount })}
            endLabel={t('kennels.freeCount', { count: kennelCount - occupiedCount })}
          />
        )
      }
    >
      <WardList
        query={query}
        banner={
          canMove &&
          unassignedCount > 0 && (
            <Banner
              tone="info"
              icon="paw-outline"
              title={t('kennels.unassigned', { count: unassignedCount })}
              action={{ label: t('kennels.assign'), onPress: () => setSheet({ name: 'unassigned' }) }}
            />
          )
        }
        renderHeading={({ name, freeCount }) => (
          <SectionHeader
            title={formatWardName(name)}
            note={freeCount > 0 ? t('kennels.freeCount', { count: freeCount }) : t('kennels.full')}
          />
        )}
        renderKennel={renderKennel}
        emptyState={<NoKennels action={canWrite('kennels:configure') ? setupAction : undefined} />}
      />
      <BoardSheets sheet={sheet} onChange={setSheet} />
      {isPrintSheetOpen && (
        <PrintCardsSheet wards={wards} onPrint={printCards} onClose={() => setIsPrintSheetOpen(false)} />
      )}
    </ScreenScaffold>
  );
}
