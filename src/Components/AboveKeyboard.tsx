import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {themedStyles} from '../hooks/useTheme';

/**
 * Wraps the whole app, so that screens, sheets and alerts all lay themselves out
 * above the keyboard. Edge to edge, Android no more resizes the window than iOS does.
 */
export const AboveKeyboard = ({children}: {children: ReactNode}): ReactNode => (
  <KeyboardAvoidingView behavior="padding" style={useStyles().page}>
    {/* Measures the insets again: above the keyboard, the bottom inset is 0. */}
    <SafeAreaProvider>{children}</SafeAreaProvider>
  </KeyboardAvoidingView>
);

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
}));
