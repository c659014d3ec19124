import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { CardListItem } from '@/components/CardList';
import { ListRow } from '@/components/ListRow';
import { FootnoteRow } from '@/components/Notice';
import { useContentPadding } from '@/components/Screen';
import { Section } from '@/components/Section';

import type { AppointmentGroup } from './appointmentFilters';
import { PostChange } from './PostChange';
import type { Appointment } from './queries';

type ListItem =
  | { type: 'heading'; id: string; title: string }
  | { type: 'appointment'; id: string; appointment: Appointment; isFirst: boolean; isLast: boolean };

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'heading') return <Section title={item.title} />;
  const { appointment, isFirst, isLast } = item;
  return (
    <CardListItem isFirst={isFirst} isLast={isLast}>
      <ListRow
        href={`/people/${appointment.personId}`}
        leading={<Avatar fullName={appointment.fullName} photoUrl={appointment.photoUrl} />}
        title={appointment.fullName}
      >
        <PostChange appointment={appointment} />
      </ListRow>
    </CardListItem>
  );
}

export function AppointmentList({
  groups,
  header,
}: {
  groups: AppointmentGroup[];
  header: ReactElement | null;
}): ReactNode {
  const { t } = useTranslation('appointments');
  const items = groups.flatMap(({ name, appointments }): ListItem[] => [
    { type: 'heading', id: name, title: t(`groups.${name}`, { total: appointments.length }) },
    ...appointments.map((appointment, index) => ({
      type: 'appointment' as const,
      id: appointment.id,
      appointment,
      isFirst: index === 0,
      isLast: index === appointments.length - 1,
    })),
  ]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListFooterComponent={<FootnoteRow message={t('caveat')} />}
      contentContainerStyle={useContentPadding()}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
