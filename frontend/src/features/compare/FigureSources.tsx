import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FootnoteRow } from '@/components/Notice';

export function FigureSources(): ReactNode {
  const { t } = useTranslation();
  return <FootnoteRow icon="document-text-outline" message={t('csv.sources', { sources: t('figureSources') })} />;
}
