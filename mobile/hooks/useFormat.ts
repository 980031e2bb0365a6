import type { Language } from '@shift-staff/core/shared/language';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOptionalWorkplace } from '@/contexts/WorkplaceContext';
import { createFormats, type Formats } from '@/services/format';

/** Formats in the interface language and in the current location's zone, or the one given. */
export function useFormat(zone?: string): Formats {
  const language = useTranslation().i18n.language as Language;
  const here = useOptionalWorkplace()?.location.timezone;
  const shown = zone ?? here ?? 'UTC';
  return useMemo(() => createFormats(language, shown), [language, shown]);
}
