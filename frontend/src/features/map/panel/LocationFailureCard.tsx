import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import type { LocationFailure } from '../model/nearMe';
import type { MapController } from '../useMapState';
import { MessageCard } from './MessageCard';

export function LocationFailureCard({
  failure,
  controller,
}: {
  failure: LocationFailure;
  controller: MapController;
}): ReactNode {
  const { t } = useTranslation(['common', 'map']);
  const { location } = useServices();
  const needsSettings = failure !== 'unavailable';

  function openSettings(): void {
    location.openSettings(failure === 'disabled' ? 'locationServices' : 'app').catch(() => showToast(t('linkFailed')));
  }

  return (
    <MessageCard
      icon="navigate"
      title={t(`map:nearMe.${failure}.title`)}
      message={t(`map:nearMe.${failure}.message`)}
      onClose={() => controller.dispatch({ type: 'dismissFailure' })}
    >
      {needsSettings && <Button label={t('openSettings')} onPress={openSettings} />}
      <Button
        label={t('retry')}
        variant={needsSettings ? 'tinted' : 'solid'}
        onPress={() => void controller.locateUser()}
      />
    </MessageCard>
  );
}
