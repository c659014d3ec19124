import { useTranslation } from 'react-i18next';

import { type Formatter, formatters } from '@/lib/formatter';
import type { Language } from '@/lib/i18n';

export function useFormatter(): Formatter {
  return formatters[useTranslation().i18n.language as Language];
}
