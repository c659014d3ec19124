import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/Card';
import { UnitShape } from '@/components/geometry/UnitShape';
import { HeaderCard } from '@/components/HeaderCard';
import { ListRow } from '@/components/ListRow';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';

const CREDITS = [
  'population',
  'figures',
  'boundaries',
  'postings',
  'institutions',
  'legislation',
  'news',
  'software',
] as const;
const PRIVACY_PARAGRAPHS = ['local', 'downloads', 'alerts', 'thirdParties'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('about.title')}>
      <ScrollContent>
        <HeaderCard
          accent="primary"
          overline={t('common:appSubtitle')}
          title={t('common:appName')}
          subtitle={version && t('about.version', { version })}
          artwork={<UnitShape unitId={null} width={96} height={48} />}
        />
        <Section title={t('about.independenceTitle')}>
          <Card isPadded>
            <Text>{t('about.independence')}</Text>
          </Card>
        </Section>
        <Section title={t('about.privacyTitle')}>
          <Card isPadded>
            {PRIVACY_PARAGRAPHS.map((name) => (
              <Text key={name}>{t(`about.privacy.${name}`)}</Text>
            ))}
          </Card>
        </Section>
        <Section title={t('about.creditsTitle')}>
          <RowCard>
            {CREDITS.map((name) => (
              <ListRow key={name} title={t(`about.credits.${name}.title`)} subtitle={t(`about.credits.${name}.text`)} />
            ))}
          </RowCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
