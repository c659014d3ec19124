import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { FootnoteRow } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { useFavourites } from '@/state/favourites';

import { FavouriteRow } from './FavouriteRow';
import { useFavouriteStatuses } from './useUnitSnapshots';

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation(['favourites', 'common']);
  const favourites = useFavourites((state) => state.favourites);
  const query = useFavouriteStatuses();
  const statuses = new Map(query.data?.map((status) => [status.unit.id, status]));
  const rows = favourites.flatMap((favourite) => {
    const status = statuses.get(favourite.unitId);
    return status ? [{ favourite, status }] : [];
  });

  return (
    <Screen title={t('common:tabs.favourites')} isTab>
      <QueryView query={query} layout="list">
        {() =>
          rows.length === 0 ? (
            <EmptyState
              icon="star-outline"
              accent="favourites"
              title={t('empty.title')}
              message={t('empty.message')}
              action={{ label: t('empty.action'), href: '/provinces' }}
            />
          ) : (
            <CardList
              data={rows}
              keyExtractor={({ favourite }) => favourite.unitId}
              // A recycled cell would inherit the removed row's swipe offset, so cells are not pooled and rows are keyed.
              maxItemsInRecyclePool={0}
              renderRow={(row) => <FavouriteRow key={row.favourite.unitId} {...row} />}
              ListFooterComponent={<FootnoteRow message={t('hint')} />}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
