import type { SqlExecutor } from '@salname/dataset/sqlite/database';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { NotFoundState, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useDatasetQuery } from '@/database/useDatasetQuery';

import { DecreeScreen, type DecreeScreenProps } from './DecreeScreen';
import { listDecreeAppointments, listDecrees } from './queries';

type DecreePage = Omit<DecreeScreenProps, 'decree'> & Partial<Pick<DecreeScreenProps, 'decree'>>;

/** Without `decreeId`, loads the newest decree. */
async function loadDecreePage(database: SqlExecutor, decreeId?: string): Promise<DecreePage> {
  const decrees = await listDecrees(database);
  const decree = decreeId ? decrees.find(({ id }) => id === decreeId) : decrees[0];
  return { decrees, decree, appointments: decree ? await listDecreeAppointments(database, decree.id) : [] };
}

export function AppointmentsScreen(): ReactNode {
  const { t } = useTranslation(['appointments', 'common']);
  const { decree: decreeId } = useLocalSearchParams<{ decree?: string }>();
  const query = useDatasetQuery(['decree', decreeId], (database) => loadDecreePage(database, decreeId));

  if (query.isSuccess && query.data.decree) {
    return <DecreeScreen key={query.data.decree.id} {...query.data} decree={query.data.decree} />;
  }
  return (
    <Screen title={t('title')}>
      <QueryView query={query} layout="detail">
        {() =>
          decreeId ? (
            <NotFoundState />
          ) : (
            <EmptyState
              icon="swap-horizontal"
              accent="people"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('common:openSettings'), href: '/settings' }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
