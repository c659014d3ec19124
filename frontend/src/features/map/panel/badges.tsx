import { computeHaversineKm, type Coordinates } from '@salname/dataset/geometry/projection';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, BadgeRow } from '@/components/Badge';
import type { Unit } from '@/database/units';
import { useFormatter } from '@/hooks/useFormatter';
import { CHANGE_BASE_YEARS, getRank } from '@/lib/unitFigures';

import type { ThematicLayer } from '../model/layers';
import type { NearMeMatch } from '../model/nearMe';
import { useUnits } from '../queries';
import { formatLayerValue } from './formatLayerValue';

const WHOLE_KILOMETRES_FROM = 100;

export function NearMeBadges({
  nearMe: { match, position },
  seat,
}: {
  nearMe: NearMeMatch;
  seat: Coordinates;
}): ReactNode {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormatter();
  const isInside = match.kind === 'inside';
  const distanceKm = isInside ? computeHaversineKm(position, seat) : match.distanceKm;
  const distance = formatNumber(distanceKm, distanceKm < WHOLE_KILOMETRES_FROM ? 1 : 0);
  return (
    <BadgeRow>
      <Badge
        icon={isInside ? 'location' : 'navigate'}
        accent={isInside ? 'people' : 'districts'}
        label={t(`nearMe.${match.kind}`)}
      />
      {isInside && match.isApproximate && <Badge accent="favourites" label={t('nearMe.approximate')} />}
      <Badge label={t(isInside ? 'nearMe.seatDistance' : 'nearMe.distance', { distance })} />
    </BadgeRow>
  );
}

/** The unit's value on the layer, and its national rank. */
export function FigureBadges({ unit, layer }: { unit: Unit; layer: ThematicLayer }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const formatter = useFormatter();
  const peers = useUnits(unit.type);
  const rank = peers && (layer === 'development' ? unit.developmentRank : getRank(unit, peers, layer));
  const value = formatLayerValue(unit, layer, formatter);
  // A province's figure can cover other years than the district legend beside it.
  const labels = {
    population: t('common:unit.residents', { value }),
    density: `${value} ${t('common:densityUnit')}`,
    change: `${value} (${CHANGE_BASE_YEARS[unit.type]}–${unit.populationYear})`,
    development: `${value} (${unit.developmentYear})`,
  };
  return (
    <BadgeRow>
      <Badge icon="stats-chart" label={rank === null ? value : labels[layer]} />
      {rank && <Badge label={t(`ranks.${unit.type}`, { rank, total: peers.length })} />}
    </BadgeRow>
  );
}
