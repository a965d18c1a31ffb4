import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import type {Colors, Theme} from '../constant';
import {ThemeContext} from '../context/ThemeContext';

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for a style sheet, which is built once for each theme. */
export const themedStyles = <Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (
    colors: Colors,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): (() => Styles) => {
  const sheets: Partial<Record<Theme['name'], Styles>> = {};
  return function useStyles() {
    const {name, colors} = useTheme();
    return (sheets[name] ??= StyleSheet.create<Styles>(build(colors)));
  };
};
