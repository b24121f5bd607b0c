import { SwitchField } from '@/components/shared/fields/SwitchField';
import { IconTile } from '@/components/shared/IconTile';
import { ListGroup } from '@/components/shared/ListGroup';
import { ListRow } from '@/components/shared/ListRow';
import { useApiQuery } from '@/hooks/useApiQuery';
import { t } from '@/i18n';
import { getCaseOptions } from '@/services/api';
import { useIntakeForm } from '../intake-form';

export function SeizureFields({ caseId }: { caseId: string }) {
  const { control } = useIntakeForm();
  const { data: officerCase } = useApiQuery(getCaseOptions({ path: { id: caseId } }));
  return (
    <ListGroup>
      <ListRow
        title={officerCase?.number ?? t('cases.case')}
        subtitle={officerCase?.title}
        leading={<IconTile icon="shield-outline" tone="info" />}
      />
      <SwitchField
        control={control}
        name="seizure.hasCourtHold"
        label={t('cases.courtHold')}
        hint={t('cases.courtHoldHint')}
      />
    </ListGroup>
  );
}
