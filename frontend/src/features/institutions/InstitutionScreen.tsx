import type { Institution } from '@salname/dataset/records/institutions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, RowCard } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { HeaderCard } from '@/components/HeaderCard';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { FootnoteRow } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { UnitRow } from '@/components/units/UnitRow';
import type { Unit } from '@/database/units';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { getInstitutionName } from '@/lib/institutionNames';

import { getInstitutionDetail } from './institutionQueries';
import { INSTITUTION_ICONS } from './InstitutionRow';

function InstitutionContent({ institution, unit }: { institution: Institution; unit: Unit }): ReactNode {
  const { t } = useTranslation('institutions');
  const { language, formatDate, formatFullUnitName } = useFormatter();
  const openUrl = useOpenUrl();
  const { type, subtype, nameTr, website, sourceDate } = institution;
  const name = getInstitutionName(nameTr, language);
  const unitName = formatFullUnitName(unit);
  return (
    <ScrollContent>
      <HeaderCard
        accent="institutions"
        titleVariant="heading"
        overline={t(`types.${type}`)}
        title={name}
        subtitle={unitName}
        coverUrl={institution.coverUrl}
        artwork={<IconTile accent="institutions" icon={INSTITUTION_ICONS[type]} size={56} isSolid />}
      />
      <Section title={t('about')}>
        <Card isPadded>
          <Text>{t(`descriptions.${type}`, { unit: unitName })}</Text>
        </Card>
      </Section>
      <Section title={t(subtype === 'service_area' ? 'servedUnit' : 'unit')}>
        <Card>
          <UnitRow unit={unit} />
        </Card>
      </Section>
      <Section title={t('record')}>
        <RowCard>
          {name !== nameTr && <FactRow label={t('turkishName')} value={nameTr} />}
          <FactRow
            label={t('type')}
            value={t(
              subtype && subtype !== 'service_area' && subtype !== 'seat' ? `subtypes.${subtype}` : `types.${type}`,
            )}
          />
          <FactRow label={t('sourceDate')} value={sourceDate ? formatDate(sourceDate) : t('unknown')} />
          {website && (
            <ListRow
              role="link"
              title={website.replace(/^https?:\/\/(www\.)?|\/$/g, '')}
              subtitle={t(institution.websiteBasis === 'pattern' ? 'unverifiedWebsite' : 'website')}
              trailing={<Icon name="open-outline" size={18} />}
              onPress={() => openUrl(website)}
            />
          )}
          <FootnoteRow message={t(`nameBasis.${institution.nameBasis}`)} />
        </RowCard>
      </Section>
    </ScrollContent>
  );
}

export function InstitutionScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('institutions');
  const query = useDatasetQuery(['institution', id], (database) => getInstitutionDetail(database, id));
  return (
    <Screen title={t('title')}>
      <QueryView query={query} layout="detail">
        {(detail) => <InstitutionContent {...detail} />}
      </QueryView>
    </Screen>
  );
}
