import { type Href, Link, usePathname } from 'expo-router';
import { type ReactNode, useContext } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { ListPaneContext } from '@/hooks/useLayout';
import { isTabPath } from '@/lib/routes';
import { useTheme } from '@/lib/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING = { damping: 22, stiffness: 420, mass: 0.6 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'href' | 'title'> {
  /** Renders a link. `onPress` still runs, before the navigation. */
  href?: Href;
  /** `scale` for buttons and tiles, `highlight` for rows. */
  feedback?: 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

// `Link` overwrites its child's `style`, so the style travels as `baseStyle`.
type SurfaceProps = PressableProps & { baseStyle: StyleProp<ViewStyle> };

function ScaleSurface({ baseStyle, ...props }: SurfaceProps): ReactNode {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[baseStyle, scaleStyle]}
    />
  );
}

function HighlightSurface({ baseStyle, ...props }: SurfaceProps): ReactNode {
  const { colors } = useTheme();
  return <Pressable {...props} style={({ pressed }) => [baseStyle, pressed && { backgroundColor: colors.muted }]} />;
}

/** From a detail screen, a plain link to a tab would stack a second set of tabs above it. */
function TabLink({ href, children }: { href: Href; children: ReactNode }): ReactNode {
  return (
    <Link href={href} dismissTo={!isTabPath(usePathname())} asChild>
      {children}
    </Link>
  );
}

export function Touchable({ href, feedback = 'scale', style, ...props }: TouchableProps): ReactNode {
  const listPane = useContext(ListPaneContext);
  const Surface = feedback === 'scale' ? ScaleSurface : HighlightSurface;
  if (href === undefined) return <Surface role="button" baseStyle={style} {...props} />;

  const surface = <Surface baseStyle={style} {...props} />;
  if (typeof href === 'string' && isTabPath(href)) return <TabLink href={href}>{surface}</TabLink>;

  // In the list pane a link swaps the open detail, so that back does not replay every selection.
  return (
    <Link href={href} replace={Boolean(listPane?.detailPath)} asChild>
      {surface}
    </Link>
  );
}
