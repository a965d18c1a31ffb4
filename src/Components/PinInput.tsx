import {useState} from 'react';
import type {ReactNode} from 'react';
import {Animated, StyleSheet, TextInput, View} from 'react-native';
import {toAsciiDigits} from '@farestub/core/text';
import {SPACE} from '../constant';
import {themedStyles, useTheme} from '../hooks/useTheme';
import {glide} from '../lib/motion';
import {useFieldStyles} from './Field';
import {Text} from './Text';

const SHAKE = [-10, 10, -7, 7, -3, 0];

interface Props {
  label: string;
  /** Called at the last digit. The boxes empty once it settles, and shake if it gives `false`. */
  onComplete(digits: string): Promise<boolean | void> | boolean | void;
  error?: string;
  length?: number;
  /** Shows the digits, for a code that was mailed. */
  revealed?: boolean;
  autoFocus?: boolean;
}

export const PinInput = ({
  label,
  onComplete,
  error,
  length = 6,
  revealed,
  autoFocus = true,
}: Props): ReactNode => {
  const field = useFieldStyles();
  const styles = useStyles();
  const theme = useTheme();
  const [digits, setDigits] = useState('');
  const [focused, setFocused] = useState(false);
  const [translateX] = useState(() => new Animated.Value(0));
  const checking = digits.length === length;

  const change = async (typed: string): Promise<void> => {
    if (checking) {
      return;
    }
    const nextDigits = toAsciiDigits(typed).replace(/\D/g, '').slice(0, length);
    setDigits(nextDigits);
    if (nextDigits.length < length) {
      return;
    }
    try {
      if ((await onComplete(nextDigits)) === false) {
        Animated.sequence(SHAKE.map(x => glide(translateX, x, 50))).start();
      }
    } finally {
      setDigits('');
    }
  };

  return (
    <View style={styles.pin}>
      <View>
        <Animated.View
          aria-hidden
          style={[
            styles.boxes,
            checking && styles.checking,
            {transform: [{translateX}]},
          ]}>
          {Array.from({length}, (_, index) => (
            <View
              key={index}
              style={[
                field.box,
                styles.box,
                focused && index === digits.length && field.focused,
                Boolean(error) && digits === '' && field.invalid,
              ]}>
              {index < digits.length &&
                (revealed ? (
                  <Text variant="title">{digits[index]}</Text>
                ) : (
                  <View style={styles.dot} />
                ))}
            </View>
          ))}
        </Animated.View>
        <TextInput
          aria-label={label}
          aria-busy={checking}
          value={digits}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus={autoFocus}
          autoComplete={revealed ? 'one-time-code' : 'off'}
          inputMode="numeric"
          keyboardAppearance={theme.name}
          secureTextEntry={!revealed}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="label"
          color="danger"
          align="center">
          {error}
        </Text>
      ) : null}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  pin: {gap: SPACE.gap, alignSelf: 'stretch'},
  boxes: {flexDirection: 'row', justifyContent: 'center', gap: SPACE.small},
  checking: {opacity: 0.5},
  box: {flex: 1, maxWidth: 52, paddingHorizontal: 0, justifyContent: 'center'},
  dot: {width: 12, height: 12, borderRadius: 6, backgroundColor: colors.text},
  // iOS sends no taps to a view that is fully transparent.
  input: {
    opacity: 0.02,
    color: 'transparent',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
