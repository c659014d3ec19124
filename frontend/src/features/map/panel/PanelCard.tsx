import type { ReactNode } from 'react';

import { Card } from '@/components/Card';

import { Legend } from './Legend';
import { LocationFailureCard } from './LocationFailureCard';
import type { PanelProps } from './panelProps';
import { UnitCard } from './UnitCard';

/** One card at a time: a location message, the selected unit or the legend. */
export function PanelCard(props: PanelProps & { secondaryActions?: ReactNode }): ReactNode {
  const { controller, layer, level } = props;
  if (controller.locationFailure)
    return <LocationFailureCard failure={controller.locationFailure} controller={controller} />;
  if (controller.selectedId !== null) return <UnitCard unitId={controller.selectedId} {...props} />;
  if (layer === 'boundaries') return null;
  return (
    <Card>
      <Legend layer={layer} level={level} />
    </Card>
  );
}
