import { useState } from 'react';
import { useEmailRefusalHandlers } from '@/components/shared/accounting/addressee';
import { ActionSheet } from '@/components/shared/ActionSheet';
import { Button } from '@/components/shared/Button';
import { createMenuAction } from '@/components/shared/icon-actions';
import { QueryScreen } from '@/components/shared/QueryScreen';
import { SaveReasonSheet } from '@/components/shared/SaveReasonSheet';
import { ScreenScaffold } from '@/components/shared/ScreenScaffold';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownload } from '@/hooks/useDownload';
import { usePermissions } from '@/hooks/usePermissions';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import {
  downloadDonationReceipt,
  emailDonationReceiptMutation,
  getDonationOptions,
  voidDonationMutation,
  type Donation,
} from '@/services/api';
import { DonationOverview } from '../components/DonationOverview';

function DonationDetail({ donation }: { donation: Donation }) {
  const { id, number, person } = donation;
  const navigation = useAppNavigation();
  const canEdit = usePermissions().canWrite('accounting:write') && !donation.voidedAt;
  const [sheet, setSheet] = useState<'menu' | 'void' | null>(null);
  const closeSheet = () => setSheet(null);
  const { startDownload, isDownloading } = useDownload();
  const shareReceipt = () =>
    startDownload({
      fileName: `${number}.pdf`,
      request: (options) => downloadDonationReceipt({ ...options, path: { id } }),
    });
  const emailing = useSave(emailDonationReceiptMutation(), {
    successMessage: t('accounting.emailQueued', { email: person?.email }),
    onRefusal: useEmailRefusalHandlers(shareReceipt),
  });

  return (
    <ScreenScaffold
      title={t('donations.donation')}
      subtitle={number}
      actions={canEdit ? [createMenuAction(() => setSheet('menu'))] : []}
      footer={
        <>
          <Button
            label={t('accounting.sharePdf')}
            variant="secondary"
            isFlexible
            isBusy={isDownloading}
            onPress={shareReceipt}
          />
          {canEdit && person && (
            <Button
              label={t('accounting.emailReceipt')}
              isFlexible
              isBusy={emailing.isSaving}
              onPress={() => emailing.save({ path: { id } })}
            />
          )}
        </>
      }
    >
      <DonationOverview donation={donation} />
      {sheet === 'menu' && (
        <ActionSheet
          title={number}
          onClose={closeSheet}
          actions={[
            {
              label: t('donations.editDonation'),
              icon: 'create-outline',
              onPress: () => navigation.navigate('EditDonation', { donationId: id }),
            },
            {
              label: t('donations.voidDonation'),
              icon: 'close-circle-outline',
              tone: 'danger',
              onPress: () => setSheet('void'),
            },
          ]}
        />
      )}
      {sheet === 'void' && (
        <SaveReasonSheet
          title={t('donations.voidDonation')}
          message={t('donations.voidMessage')}
          mutation={voidDonationMutation()}
          recordId={id}
          successMessage={t('donations.donationVoided', { number })}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}

export function DonationScreen() {
  const { donationId } = useRouteParams<'Donation'>();
  const query = useApiQuery(getDonationOptions({ path: { id: donationId } }));
  return (
    <QueryScreen title={t('donations.donation')} query={query}>
      {(donation) => <DonationDetail donation={donation} />}
    </QueryScreen>
  );
}
