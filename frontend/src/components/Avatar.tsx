import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '@/lib/theme';

import { CoverImage } from './CoverImage';
import { Text } from './Text';

interface AvatarProps {
  fullName: string;
  photoUrl?: string | null;
  size?: number;
  /** Grey, for a former holder. */
  isMuted?: boolean;
}

function getInitials(fullName: string): string {
  const initials = fullName.split(' ').map((word) => word[0]);
  return initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('');
}

export function Avatar({ fullName, photoUrl = null, size = 42, isMuted = false }: AvatarProps): ReactNode {
  const { accents, colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: isMuted ? colors.muted : accents.people.tint },
      ]}
    >
      <Text
        variant={size > 48 ? 'heading' : 'row'}
        color={isMuted ? colors.secondaryText : accents.people.text}
        maxFontSizeMultiplier={1}
      >
        {getInitials(fullName)}
      </Text>
      <CoverImage url={photoUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, overflow: 'hidden' },
});
