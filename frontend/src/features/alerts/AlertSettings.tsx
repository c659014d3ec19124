import { ALERT_TOPICS, type AlertTopic } from '@salname/dataset/alerts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { FootnoteRow } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { type AccentName, spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { useServices } from '@/services/services';

import { AlertNotice } from './AlertNotice';
import { setPushEnabled, setTopicEnabled, useAlertSettings, useAlertStatus } from './alertStores';

const TOPIC_TILES: Record<AlertTopic, { icon: IconName; accent: AccentName }> = {
  appointments: { icon: 'swap-horizontal', accent: 'people' },
  legislation: { icon: 'library', accent: 'legislation' },
  gazette: { icon: 'document-text', accent: 'districts' },
  news: { icon: 'newspaper', accent: 'news' },
};

export function AlertSettings(): ReactNode {
  const { t } = useTranslation('alerts');
  const { api, push } = useServices();
  const { pushEnabled, topics } = useAlertSettings();
  const { unavailableReason } = useAlertStatus();
  const isAvailable = api.baseUrl !== null && unavailableReason !== 'noCredentials';
  const isOn = isAvailable && pushEnabled;
  const permissionRequest = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (permission) => (permission === 'granted' ? setPushEnabled(true) : setPushEnabled(false, 'denied')),
    onError: () => showToast(t('permissionFailed')),
  });

  return (
    <Section title={t('title')}>
      <View style={styles.content}>
        <RowCard>
          <SwitchRow
            title={t('mainSwitch.title')}
            subtitle={t(isAvailable ? 'mainSwitch.subtitle' : 'unavailable')}
            leading={<IconTile size={36} accent="primary" icon={isAvailable ? 'notifications' : 'notifications-off'} />}
            isOn={isOn || permissionRequest.isPending}
            disabled={!isAvailable || permissionRequest.isPending}
            onChange={(shouldEnable) => (shouldEnable ? permissionRequest.mutate() : setPushEnabled(false))}
          />
          {isOn &&
            ALERT_TOPICS.map((topic) => (
              <SwitchRow
                key={topic}
                title={t(`topics.${topic}.title`)}
                subtitle={t(`topics.${topic}.subtitle`)}
                leading={<IconTile size={36} {...TOPIC_TILES[topic]} />}
                isOn={topics.includes(topic)}
                onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
              />
            ))}
          {isOn && <FootnoteRow icon="lock-closed-outline" message={t('privacy')} />}
        </RowCard>
        <AlertNotice />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
