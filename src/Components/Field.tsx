import type {ReactNode} from 'react';
import {View} from 'react-native';
import {FONTS, RADIUS, SIZE, SPACE} from '../constant';
import {themedStyles} from '../hooks/useTheme';
import {Text} from './Text';

export interface FieldProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, and its error or hint below. */
export const Field = ({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactNode => (
  <View style={useFieldStyles().field}>
    {!hideLabel && (
      <Text aria-hidden variant="label">
        {label}
      </Text>
    )}
    {children}
    {error ? (
      <Text role="alert" aria-live="polite" variant="caption" color="danger">
        {error}
      </Text>
    ) : null}
    {hint && !error ? (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    ) : null}
  </View>
);

export const useFieldStyles = themedStyles(colors => ({
  field: {gap: 6},
  box: {
    minHeight: SIZE.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: 14,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
  },
  invalid: {borderColor: colors.danger, outlineColor: colors.danger},
  readOnly: {backgroundColor: colors.quiet, borderColor: colors.border},
  text: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  /** Lets a 48 dp button sit against the box's edge. */
  endButton: {marginRight: -SPACE.gap},
}));
