import { useConfirmation } from '@/context/DialogContext';
import { useSession } from '@/context/SessionContext';
import { useSave } from '@/hooks/useSave';
import { t } from '@/i18n';
import { joinDetails } from '@/lib/format';
import { createFeedRunMutation, updateOrganisationMutation, type FeedStatus } from '@/services/api';
import { TRANSFER_TIMEOUT_MS } from '@/services/api/http-client';

export function useFeedActions({ target, hasDelivered }: FeedStatus) {
  const requestConfirmation = useConfirmation();
  const { organisation } = useSession();
  const site = t(`feeds.site.${target}`);
  const switchField = target === 'a' ? 'feedAEnabled' : 'feedBEnabled';

  const feedRun = useSave(createFeedRunMutation({ timeout: TRANSFER_TIMEOUT_MS }), {
    successMessage: ({ status, animalCount, excludedCount }) =>
      status === 'ok'
        ? joinDetails(
            t('feeds.delivered', { count: animalCount, site }),
            excludedCount > 0 && t('feeds.excludedCount', { count: excludedCount }),
          )
        : t('feeds.notDelivered', { site }),
  });
  const settings = useSave(updateOrganisationMutation(), {
    successMessage: (saved) =>
      t(saved[switchField] ? 'feeds.nightlyEnabled' : 'feeds.nightlyDisabled', { site }),
  });

  async function confirmFirstUpload(): Promise<boolean> {
    if (hasDelivered) return true;
    return requestConfirmation({
      title: t('feeds.firstUploadTitle', { site }),
      message: t('feeds.firstUploadMessage', { site }),
      confirmLabel: t('feeds.firstUploadConfirm'),
    });
  }

  return {
    isSending: feedRun.isSaving,
    async sendFeed() {
      if (await confirmFirstUpload()) await feedRun.save({ body: { target } });
    },
    async setNightlyEnabled(isEnabled: boolean) {
      if (isEnabled && !(await confirmFirstUpload())) return;
      await settings.save({ body: { updatedAt: organisation.updatedAt, [switchField]: isEnabled } });
    },
  };
}
