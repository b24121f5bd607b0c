import { useState } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { usePermissions } from '@/hooks/usePermissions';
import { t } from '@/i18n';
import { voidDoseMutation, type Dose } from '@/services/api';
import { Button } from '../Button';
import { DetailRow } from '../DetailRow';
import { ListGroup } from '../ListGroup';
import { SaveReasonSheet } from '../SaveReasonSheet';
import { Sheet, type SheetProps } from '../Sheet';

export function DoseDetailSheet({ dose, children, ...sheetProps }: SheetProps & { dose: Dose }) {
  const format = useFormat();
  const { canWrite } = usePermissions();
  const [isVoiding, setIsVoiding] = useState(false);
  const { record } = dose;

  if (record && isVoiding) {
    return (
      <SaveReasonSheet
        title={t('medications.dose.voidTitle')}
        message={t('medications.dose.voidMessage')}
        submitLabel={t('medications.dose.void')}
        mutation={voidDoseMutation()}
        recordId={record.id}
        successMessage={t('medications.dose.voided')}
        onClose={sheetProps.onClose}
      />
    );
  }
  return (
    <Sheet
      {...sheetProps}
      footer={
        record &&
        canWrite('care:write') && (
          <Button
            label={t('medications.dose.void')}
            variant="danger"
            isFlexible
            onPress={() => setIsVoiding(true)}
          />
        )
      }
    >
      <ListGroup>
        <DetailRow label={t('medications.dose.status.due')} value={format.formatDateTime(dose.dueAt)} />
        {dose.instructions ? (
          <DetailRow label={t('medications.form.instructions')} value={dose.instructions} />
        ) : null}
        {record && (
          <DetailRow
            label={t(`medications.dose.status.${record.status}`)}
            value={format.formatDateTime(record.recordedAt)}
          />
        )}
        {record && <DetailRow label={t('medications.dose.recordedBy')} value={record.recordedByName} />}
        {record?.notes ? <DetailRow label={t('common.notes')} value={record.notes} /> : null}
      </ListGroup>
      {children}
    </Sheet>
  );
}
