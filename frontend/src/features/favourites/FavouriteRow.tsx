import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Badge, BadgeRow } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { UnitRow } from '@/components/units/UnitRow';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, onDarkColors, spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { type Favourite, insertFavourite, removeFavourite, type UnitSnapshot } from '@/state/favourites';

import { compareSnapshots, type UnitStatus } from './unitStatus';

const REMOVE_THRESHOLD = 72;

function ChangeBadges({
  viewedSnapshot,
  status: { snapshot, holderName },
}: {
  viewedSnapshot: UnitSnapshot;
  status: UnitStatus;
}): ReactNode {
  const { t } = useTranslation('favourites');
  const { formatNumber } = useFormatter();
  const { isHolderChanged, isPopulationChanged, newNewsCount } = compareSnapshots(viewedSnapshot, snapshot);
  if (!isHolderChanged && !isPopulationChanged && newNewsCount === 0) return null;
  return (
    <BadgeRow>
      {isHolderChanged && (
        <Badge
          accent="people"
          icon="person"
          label={holderName ? t('changes.holder', { name: holderName }) : t('changes.holderLeft')}
        />
      )}
      {isPopulationChanged && (
        <Badge
          icon="stats-chart"
          label={t('changes.population', { year: snapshot.populationYear, value: formatNumber(snapshot.population) })}
        />
      )}
      {newNewsCount > 0 && <Badge accent="news" icon="newspaper" label={t('changes.news', { count: newNewsCount })} />}
    </BadgeRow>
  );
}

export function FavouriteRow({ favourite, status }: { favourite: Favourite; status: UnitStatus }): ReactNode {
  const { t } = useTranslation(['favourites', 'common']);
  const styles = useStyles();
  const { formatFullUnitName } = useFormatter();
  const { unit, holderName } = status;
  const holderTitle = t(
    unit.type === 'province' || unit.isCentral ? 'common:titles.governor' : 'common:titles.district_governor',
  );

  function removeWithUndo(): void {
    removeFavourite(unit.id);
    showToast(t('removed', { name: formatFullUnitName(unit) }), {
      label: t('common:undo'),
      onPress: () => insertFavourite(favourite),
    });
  }

  return (
    <ReanimatedSwipeable
      rightThreshold={REMOVE_THRESHOLD}
      onSwipeableOpen={removeWithUndo}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.removeAction}>
          <Icon name="trash" color={onDarkColors.text} />
        </View>
      )}
    >
      <UnitRow
        unit={unit}
        accessibilityActions={[{ name: 'remove', label: t('common:unit.removeFavourite') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'remove' && removeWithUndo()}
      >
        {holderName && <Text variant="caption">{`${holderTitle}: ${holderName}`}</Text>}
        {favourite.viewedSnapshot && <ChangeBadges viewedSnapshot={favourite.viewedSnapshot} status={status} />}
      </UnitRow>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(({ colors, accents }) => ({
  row: { backgroundColor: colors.card },
  removeAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xxl,
    backgroundColor: accents.danger.solid,
  },
}));
