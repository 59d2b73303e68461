import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/context/AppContext';
import { useChatState } from '@/hooks/chats/useChatState';
import { useAppLanguage } from '@/i18n/LanguageContext';
import { createTimeFormatter, type TimeFormatter } from '@/i18n/timeFormatter';

/** The phone's time, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useAdapters();
  const [now, setNow] = useState(clock.now);
  useEffect(() => clock.setTimeout(() => setNow(clock.now()), intervalMs), [clock, intervalMs, now]);
  return now;
}

/** The server's time, refreshed every `intervalMs`. Compare the server's timestamps with this one. */
export function useServerNow(intervalMs = 60_000): number {
  return useNow(intervalMs) + useChatState((state) => state.serverClockOffsetMs ?? 0);
}

export function useTimeFormatter(): TimeFormatter {
  const { t } = useTranslation();
  const { uses24HourClock } = useAdapters().locale;
  const { language } = useAppLanguage();
  return useMemo(() => createTimeFormatter(t, uses24HourClock, language), [t, uses24HourClock, language]);
}
