import { useEffect, useState } from 'react';
import { AnimalRow } from '@/components/shared/animals/AnimalRow';
import { BarcodeViewfinder } from '@/components/shared/BarcodeViewfinder';
import { EmptyState } from '@/components/shared/EmptyState';
import { PagedGroup } from '@/components/shared/PagedGroup';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { SearchBar } from '@/components/shared/SearchBar';
import { useSnackbar } from '@/context/SnackbarContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMicrochipMatches } from '@/hooks/useMicrochipMatches';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { hasStandardLength } from '@/lib/microchip';
import { listAnimalsInfiniteOptions } from '@/services/api';
import { canScanBarcodes } from '@/services/device/camera-support';

/** The origin is ignored, so printed cards keep working after the server's address changes. */
const KENNEL_CARD_PATTERN = /\/animals\/([0-9a-f-]{36})$/;
const MAX_CODE_LENGTH = 40;
const PAGE_SIZE = 10;

function ScanResults({ code }: { code: string }) {
  const navigation = useAppNavigation();
  const { canWrite } = usePermissions();
  const query = usePagedQuery(listAnimalsInfiniteOptions({ query: { search: code, limit: PAGE_SIZE } }));
  const microchipMatches = useMicrochipMatches(code);
  const identifiedAnimalId = microchipMatches.length === 1 ? microchipMatches[0]?.id : undefined;

  useEffect(() => {
    if (identifiedAnimalId) navigation.replace('Animal', { animalId: identifiedAnimalId });
  }, [identifiedAnimalId, navigation]);

  const canStartIntake = canWrite('animals:write') && /\d/.test(code) && hasStandardLength(code);
  return (
    <PagedGroup
      query={query}
      renderItem={(animal) => (
        <AnimalRow animal={animal} onPress={() => navigation.replace('Animal', { animalId: animal.id })} />
      )}
      emptyState={
        <EmptyState
          isCompact
          icon="search-outline"
          tone="neutral"
          title={t('scanner.noMatchTitle', { code })}
          message={t('scanner.noMatchMessage')}
          action={
            canStartIntake
              ? {
                  icon: 'add',
                  label: t('animals.addIntake'),
                  onPress: () => navigation.replace('Intake', { microchip: code }),
                }
              : undefined
          }
        />
      }
    />
  );
}

export function ScannerScreen() {
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const [code, setCode] = useState('');
  const [typedText, setTypedText] = useState('');

  function lookUpText(text: string) {
    const animalId = KENNEL_CARD_PATTERN.exec(text)?.[1];
    if (animalId) navigation.replace('Animal', { animalId });
    else if (text.length > MAX_CODE_LENGTH || text.includes('://')) showSnackbar(t('scanner.unknownCode'));
    else setCode(text);
  }

  /** A handheld scanner types into the search field, so typed text is read like a scan. */
  function lookUpTypedText(text: string) {
    if (text !== typedText) lookUpText(text);
    setTypedText(text);
  }

  return (
    <ScreenScaffold
      title={t('scanner.title')}
      isNarrow
      isRefreshable={false}
      headerContent={
        <SearchBar
          placeholder={t('animals.searchPlaceholder')}
          value={typedText}
          onSearch={lookUpTypedText}
          autoFocus={!canScanBarcodes}
        />
      }
    >
      {code ? <ScanResults code={code} /> : null}
      {canScanBarcodes && <BarcodeViewfinder onScan={lookUpText} instructions={t('scanner.instructions')} />}
      {!canScanBarcodes && code === '' && (
        <EmptyState icon="barcode" title={t('scanner.typeTitle')} message={t('scanner.typeMessage')} />
      )}
    </ScreenScaffold>
  );
}
