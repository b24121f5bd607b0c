import { useState } from 'react';
import { z } from 'zod';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import type { ErrorBody } from '@/services/api';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DetailRow } from '../DetailRow';
import { IconTile } from '../IconTile';
import { ListGroup } from '../ListGroup';
import { Sheet } from '../Sheet';
import { ReleaseHoldSheet } from './ReleaseHoldSheet';

const holdDetailsSchema = z.object({ holdId: z.string(), reason: z.string() });

interface HoldRefusalSheetProps {
  /** The body of an `active_hold` refusal. The sheet is closed while it is null. */
  error: ErrorBody | null;
  onClose: () => void;
  /** Called after `onClose` when the user has released the hold. */
  onReleased?: () => unknown;
}

export function HoldRefusalSheet({ error, onClose, onReleased }: HoldRefusalSheetProps) {
  const canRelease = usePermissions().canWrite('holds:write');
  const [errorBeingResolved, setErrorBeingResolved] = useState<ErrorBody>();
  if (!error) return null;

  const { holdId, reason } = holdDetailsSchema.parse(error.details);
  if (errorBeingResolved === error)
    return <ReleaseHoldSheet holdId={holdId} onClose={onClose} onReleased={onReleased} />;

  return (
    <Sheet
      title={t('holds.onHold')}
      subtitle={error.message}
      leading={<IconTile icon="time-outline" tone="warning" />}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t(canRelease ? 'holds.keepHold' : 'common.ok')}
            variant="neutral"
            isFlexible
            onPress={onClose}
          />
          {canRelease && (
            <Button label={t('holds.releaseHold')} isFlexible onPress={() => setErrorBeingResolved(error)} />
          )}
        </>
      }
    >
      <ListGroup>
        <DetailRow label={t('common.reason')} value={reason} />
      </ListGroup>
      <AppText color="textMuted">
        {t(canRelease ? 'holds.refusalMessage' : 'holds.refusalAskMessage')}
      </AppText>
    </Sheet>
  );
}
