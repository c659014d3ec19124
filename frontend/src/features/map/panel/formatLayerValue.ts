import type { Unit } from '@/database/units';
import type { Formatter } from '@/lib/formatter';
import { translators } from '@/lib/i18n';

import { getLayerValue, type ThematicLayer } from '../model/layers';

export function formatLayerValue(unit: Unit, layer: ThematicLayer, formatter: Formatter): string {
  const { t } = translators[formatter.language];
  const value = getLayerValue(unit, layer);
  if (value === null) return t('map:legend.noData');
  return layer === 'development' ? t('map:developmentLevel', { level: value }) : formatter.formatFigure(layer, value);
}
