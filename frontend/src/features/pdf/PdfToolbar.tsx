import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useBottomInset } from '@/hooks/useLayout';
import { createThemedStyles, spacing, TOUCH_TARGET_SIZE } from '@/lib/theme';
import type { PagePosition, ViewerCommand } from '@/services/pdfViewerProtocol';

import { PageJumpSheet } from './PageJumpSheet';

const ZOOM_STEP = 1.5;

interface PdfToolbarProps {
  position: PagePosition;
  onCommand: (command: ViewerCommand) => void;
}

export function PdfToolbar({ position: { pageNumber, pageCount }, onCommand }: PdfToolbarProps): ReactNode {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  const [isJumping, setIsJumping] = useState(false);

  function goToPage(targetPageNumber: number): void {
    onCommand({ type: 'goToPage', pageNumber: targetPageNumber });
    setIsJumping(false);
  }

  return (
    <View style={[styles.toolbar, { paddingBottom: useBottomInset() + spacing.sm }]}>
      <IconButton
        icon="remove"
        label={t('zoomOut')}
        onPress={() => onCommand({ type: 'zoom', factor: 1 / ZOOM_STEP })}
      />
      <Button
        variant="tinted"
        accent="legislation"
        label={t('position', { pageNumber, pageCount })}
        accessibilityHint={t('jump.title')}
        onPress={() => setIsJumping(true)}
        style={styles.position}
      />
      <IconButton icon="add" label={t('zoomIn')} onPress={() => onCommand({ type: 'zoom', factor: ZOOM_STEP })} />
      {isJumping && <PageJumpSheet pageCount={pageCount} onSubmit={goToPage} onClose={() => setIsJumping(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  position: { flex: 1, maxWidth: 320, minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: spacing.sm },
}));
