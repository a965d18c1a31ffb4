import {useCallback, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SPACE, THEMES} from '../../constant';
import {ThemeContext} from '../../context/ThemeContext';
import {ToastContext} from '../../context/ToastContext';
import type {Toast, ToastKind} from '../../context/ToastContext';
import {themedStyles} from '../../hooks/useTheme';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Appear} from './Appear';

const ICONS = {
  success: {name: 'check-circle', color: 'success'},
  error: {name: 'alert-circle', color: 'danger'},
  info: {name: 'information', color: 'primary'},
} as const;

interface Shown {
  message: string;
  kind: ToastKind;
}

const readingTimeMs = ({message, kind}: Shown): number =>
  (kind === 'error' ? 4_000 : 2_000) + message.length * 50;

/** Shows the latest message of `useToast` above everything. Taps pass through it. */
export const ToastHost = ({children}: {children: ReactNode}): ReactNode => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const [shown, setShown] = useState<Shown | null>(null);
  const toast = useCallback<Toast>((message, kind = 'success') => {
    setShown({message, kind});
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!shown) {
      return undefined;
    }
    const timer = setTimeout(() => setShown(null), readingTimeMs(shown));
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <ToastContext value={toast}>
      {children}
      {shown && (
        <View style={[styles.lane, {top: top + SPACE.small}]}>
          <Appear
            key={shown.message}
            role={shown.kind === 'error' ? 'alert' : 'status'}
            fromY={-SPACE.gap}
            style={styles.pill}>
            <ThemeContext value={THEMES.dark}>
              <Icon {...ICONS[shown.kind]} size={20} />
              <Text variant="label" style={styles.message}>
                {shown.message}
              </Text>
            </ThemeContext>
          </Appear>
        </View>
      )}
    </ToastContext>
  );
};

const useStyles = themedStyles(colors => ({
  lane: {
    position: 'absolute',
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingVertical: 10,
    paddingLeft: SPACE.gap,
    paddingRight: SPACE.gutter,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.toast,
  },
  message: {flexShrink: 1},
}));
