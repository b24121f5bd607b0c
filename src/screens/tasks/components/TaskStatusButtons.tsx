import { Button } from '@/components/shared/Button';
import { t } from '@/i18n';
import type { TaskStatus } from '@/services/api';

interface TaskStatusButtonsProps {
  status: TaskStatus;
  pendingStatus: TaskStatus | undefined;
  onChange: (status: TaskStatus) => unknown;
}

export function TaskStatusButtons({ status, pendingStatus, onChange }: TaskStatusButtonsProps) {
  const getButtonProps = (targetStatus: TaskStatus) => ({
    isFlexible: true,
    isBusy: pendingStatus === targetStatus,
    onPress: () => onChange(targetStatus),
  });

  if (status === 'done' || status === 'cancelled')
    return (
      <Button label={t('tasks.reopen')} icon="refresh" variant="secondary" {...getButtonProps('open')} />
    );

  return (
    <>
      {status === 'open' ? (
        <Button
          label={t('tasks.start')}
          icon="play-outline"
          variant="secondary"
          {...getButtonProps('in_progress')}
        />
      ) : (
        <Button
          label={t('tasks.pause')}
          icon="pause-outline"
          variant="secondary"
          {...getButtonProps('open')}
        />
      )}
      <Button label={t('tasks.markDone')} icon="checkmark" {...getButtonProps('done')} />
    </>
  );
}
