import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { useDatasetQuery } from '@/database/useDatasetQuery';
import { useFormatter } from '@/hooks/useFormatter';

import { citeDecree } from './appointmentText';
import { PostChange } from './PostChange';
import { listPersonAppointments } from './queries';

/** The decree rows that name a person, including moves between ministry posts, which the timeline lacks. */
export function DecreeMentionsSection({ personId }: { personId: string }): ReactNode {
  const { t } = useTranslation('appointments');
  const formatter = useFormatter();
  const { data: appointments } = useDatasetQuery(['personAppointments', personId], (database) =>
    listPersonAppointments(database, personId),
  );
  if (!appointments?.length) return null;
  return (
    <Section title={t('mentions')}>
      <RowCard>
        {appointments.map((appointment) => (
          <ListRow
            key={appointment.id}
            href={`/appointments?decree=${appointment.decree.id}`}
            leading={<IconTile icon="swap-horizontal" accent="people" />}
            title={citeDecree(appointment.decree, formatter)}
          >
            <PostChange appointment={appointment} />
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}
