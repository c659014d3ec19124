import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ScrollContent } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { createThemedStyles, fonts, radii, spacing, useTheme } from '@/lib/theme';

interface PageJumpSheetProps {
  pageCount: number;
  onSubmit: (pageNumber: number) => void;
  onClose: () => void;
}

export function PageJumpSheet({ pageCount, onSubmit, onClose }: PageJumpSheetProps): ReactNode {
  const { t } = useTranslation('pdf');
  const styles = useStyles();
  const { accents, isDark } = useTheme();
  const [text, setText] = useState('');
  const [hasError, setHasError] = useState(false);
  const label = t('jump.label', { pageCount });

  function changeText(value: string): void {
    setText(value);
    setHasError(false);
  }

  function submitText(): void {
    const pageNumber = Number(text);
    if (Number.isInteger(pageNumber) && pageNumber >= 1 && pageNumber <= pageCount) onSubmit(pageNumber);
    else setHasError(true);
  }

  return (
    <Sheet title={t('jump.title')} onClose={onClose}>
      {/* The sheet already avoids the keyboard. */}
      <ScrollContent
        automaticallyAdjustKeyboardInsets={false}
        keyboardDismissMode="none"
        contentContainerStyle={styles.content}
      >
        <Text variant="caption">{label}</Text>
        <View style={styles.row}>
          <TextInput
            aria-label={label}
            autoFocus
            inputMode="numeric"
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={1.6}
            submitBehavior="submit"
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitText}
            style={[styles.input, hasError && { borderColor: accents.danger.color }]}
          />
          <Button label={t('jump.submit')} accent="legislation" onPress={submitText} style={styles.submit} />
        </View>
        {hasError && (
          <Text variant="caption" role="alert" color={accents.danger.text}>
            {t('jump.error', { pageCount })}
          </Text>
        )}
        <View style={[styles.row, styles.shortcuts]}>
          <Chip label={t('jump.first')} onPress={() => onSubmit(1)} />
          <Chip label={t('jump.last')} onPress={() => onSubmit(pageCount)} />
        </View>
      </ScrollContent>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ accents, colors }) => ({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  row: { flexDirection: 'row', columnGap: spacing.sm },
  shortcuts: { flexWrap: 'wrap' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: accents.legislation.color,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.bold,
    fontSize: 17,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  submit: { minWidth: 88 },
}));
