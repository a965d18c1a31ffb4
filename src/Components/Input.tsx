import {useState} from 'react';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import type {StyleProp, TextInputProps, ViewStyle} from 'react-native';
import {MAX_FONT_SCALE, SIZE, SPACE} from '../constant';
import {themedStyles, useTheme} from '../hooks/useTheme';
import {IconButton} from './Button';
import {Field, useFieldStyles} from './Field';
import type {FieldProps} from './Field';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Text} from './Text';

type NativeProps = TextInputProps & {ref?: Ref<TextInput>};

export interface InputProps extends FieldProps, NativeProps {
  icon?: IconName;
  /** A unit after the text: PHP, %, m. */
  suffix?: string;
  /** A button at the end of the box. */
  button?: {icon: IconName; label: string; onPress(): void};
  boxStyle?: StyleProp<ViewStyle>;
  /** Draws another kind of text input, such as a masked one, in the same box. */
  renderInput?(props: NativeProps): ReactNode;
}

export const Input = ({
  label,
  hideLabel,
  hint,
  error,
  icon,
  suffix,
  button,
  boxStyle,
  renderInput = native => <TextInput {...native} />,
  ...props
}: InputProps): ReactNode => {
  const field = useFieldStyles();
  const styles = useStyles();
  const theme = useTheme();
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const end: InputProps['button'] = props.secureTextEntry
    ? {
        icon: revealed ? 'eye-off-outline' : 'eye-outline',
        label: t(revealed ? 'common.hideSecret' : 'common.showSecret'),
        onPress: () => setRevealed(!revealed),
      }
    : button;
  const aria = {'aria-label': label, 'aria-invalid': Boolean(error)};

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View
        style={[
          field.box,
          boxStyle,
          props.editable === false && field.readOnly,
          focused && field.focused,
          Boolean(error) && field.invalid,
        ]}>
        {icon && <Icon name={icon} color="muted" />}
        {renderInput({
          ...aria,
          accessibilityHint: error ?? hint,
          autoCorrect: false,
          keyboardAppearance: theme.name,
          maxFontSizeMultiplier: MAX_FONT_SCALE,
          placeholderTextColor: theme.colors.muted,
          ...props,
          secureTextEntry: props.secureTextEntry && !revealed,
          style: [
            field.text,
            styles.input,
            props.multiline && styles.multiline,
            props.style,
          ],
          onFocus: event => {
            setFocused(true);
            props.onFocus?.(event);
          },
          onBlur: event => {
            setFocused(false);
            props.onBlur?.(event);
          },
        })}
        {suffix ? (
          <Text variant="label" color="muted">
            {suffix}
          </Text>
        ) : null}
        {end && <IconButton {...end} color="muted" style={field.endButton} />}
      </View>
    </Field>
  );
};

interface SearchFieldProps extends InputProps {
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = (props: SearchFieldProps): ReactNode => {
  const {t} = useTranslation();
  return (
    <Input
      hideLabel
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      autoCapitalize="none"
      enterKeyHint="search"
      boxStyle={useStyles().search}
      button={
        props.value
          ? {
              icon: 'close-circle',
              label: t('common.clearSearch'),
              onPress: () => props.onChangeText(''),
            }
          : undefined
      }
      {...props}
    />
  );
};

const useStyles = themedStyles(colors => ({
  input: {alignSelf: 'stretch'},
  multiline: {
    minHeight: 92,
    paddingVertical: SPACE.gap,
    textAlignVertical: 'top',
  },
  search: {
    minHeight: SIZE.target + 2,
    backgroundColor: colors.quiet,
    borderColor: colors.border,
  },
}));
