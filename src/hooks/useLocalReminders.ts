import { useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent } from 'react';
import { listUpcomingRemindersOptions, type RecordLink } from '@/services/api';
import { scheduleLocalReminders, subscribeToReminderTaps } from '@/services/device/notifications';
import { useOpenRecord } from './useOpenRecord';

const REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

/**
 * Keeps the device's scheduled notifications equal to the user's upcoming reminders, and opens a tapped one.
 * Unmounting cancels nothing, because Android unmounts the app when the user leaves it; `clearSession` does.
 */
export function useLocalReminders(canOpenRecords: boolean): void {
  const { data } = useQuery({ ...listUpcomingRemindersOptions(), refetchInterval: REFRESH_INTERVAL_MS });
  const openRecord = useOpenRecord();
  const handleTap = useEffectEvent((link: RecordLink) => {
    if (canOpenRecords) openRecord(link);
  });

  useEffect(() => {
    if (data) void scheduleLocalReminders(data.items);
  }, [data]);

  useEffect(() => subscribeToReminderTaps((link) => handleTap(link)), []);
}
