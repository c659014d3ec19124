import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { AlertSettings } from '@/features/alerts/AlertSettings';
import { OfflineTextSettings } from '@/features/legislation/OfflineTextSettings';
import { CacheSettings } from '@/features/pdf/CacheSettings';
import { SyncSettings } from '@/features/sync/SyncSettings';
import { useSettings } from '@/state/settings';

const LANGUAGES = ['system', 'tr', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { language, theme } = useSettings();
  return (
    <Screen title={t('common:tabs.settings')} isTab>
      <ScrollContent>
        <Section title={t('language')}>
          <SegmentedControl
            label={t('language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
            value={language}
            onChange={(value) => useSettings.setState({ language: value })}
          />
        </Section>
        <Section title={t('theme')}>
          <SegmentedControl
            label={t('theme')}
            options={THEMES.map((value) => ({ value, label: t(`themes.${value}`) }))}
            value={theme}
            onChange={(value) => useSettings.setState({ theme: value })}
          />
        </Section>
        <AlertSettings />
        <SyncSettings />
        <OfflineTextSettings />
        <CacheSettings />
        <Section title={t('common:appName')}>
          <Card>
            <ListRow
              href="/about"
              leading={<IconTile accent="primary" icon="information" size={36} />}
              title={t('about.title')}
              subtitle={t('about.subtitle')}
            />
          </Card>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
