import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { RowCard } from '@/components/Card';
import { RouteMap } from '@/components/geometry/RouteMap';
import { HeaderCard } from '@/components/HeaderCard';
import { IconButton } from '@/components/IconButton';
import { FootnoteRow } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen, ScrollContent } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { DecreeMentionsSection } from '@/features/appointments/DecreeMentionsSection';
import { useCsvExport } from '@/hooks/useCsvExport';
import { useFormatter } from '@/hooks/useFormatter';
import { useShareText } from '@/hooks/useShareText';
import { buildHolderSentence } from '@/lib/citations';
import { buildPostingTable } from '@/lib/postingTable';

import { type Career, getCareer, listMoves } from './career';
import { TimelineStep } from './TimelineStep';

function CareerContent({ career: { person, steps } }: { career: Career }): ReactNode {
  const { t } = useTranslation('people');
  const { formatOffice, formatFullUnitName } = useFormatter();
  const postings = steps.map(({ posting }) => posting);
  const currentPosting = postings.find(({ endDate }) => endDate === null);
  return (
    <ScrollContent>
      <HeaderCard
        accent="people"
        titleVariant="heading"
        title={person.fullName}
        subtitle={currentPosting ? formatOffice(currentPosting.title, currentPosting.unit) : t('noCurrentPosting')}
        leading={<Avatar fullName={person.fullName} photoUrl={person.photoUrl} size={56} />}
      >
        {postings.length > 0 && (
          <RouteMap
            label={t('careerMap', { units: postings.map(({ unit }) => formatFullUnitName(unit)).join('; ') })}
            unitIds={postings.map(({ unitId }) => unitId)}
            moves={listMoves(postings)}
            highlightedUnitIds={currentPosting && [currentPosting.unitId]}
          />
        )}
      </HeaderCard>
      <Section title={t('timeline.title')}>
        <RowCard>
          {steps.length > 0 && (
            <View>
              {steps.map((step, index) => (
                <TimelineStep
                  key={step.posting.id}
                  step={step}
                  isFirst={index === 0}
                  isLast={index === steps.length - 1}
                />
              ))}
            </View>
          )}
          <FootnoteRow message={t(steps.length > 0 ? 'timeline.caveat' : 'timeline.empty')} />
        </RowCard>
      </Section>
      <DecreeMentionsSection personId={person.id} />
    </ScrollContent>
  );
}

export function PersonScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const formatter = useFormatter();
  const shareText = useShareText();
  const exportCsv = useCsvExport();
  const query = useDatasetQuery(['career', id], (database) => getCareer(database, id));
  const postings = query.data?.steps.map(({ posting }) => posting) ?? [];
  const [latestPosting] = postings;

  const actions = latestPosting && (
    <>
      <IconButton
        icon="download-outline"
        label={t('common:csv.export')}
        onPress={() =>
          void exportCsv(buildPostingTable(`${latestPosting.fullName}: ${t('timeline.title')}`, postings, formatter))
        }
      />
      <IconButton
        icon="share-outline"
        label={t('common:share')}
        onPress={() => shareText(buildHolderSentence(latestPosting, formatter))}
      />
    </>
  );

  return (
    <Screen title={t('title')} actions={actions}>
      <QueryView query={query} layout="detail">
        {(career) => <CareerContent key={id} career={career} />}
      </QueryView>
    </Screen>
  );
}
