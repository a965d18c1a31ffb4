import {createContext} from 'react';
import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {THEMES} from '../constant';
import type {Theme} from '../constant';

export const ThemeContext = createContext<Theme>(THEMES.light);

interface Props {
  choice: Theme['name'] | 'system';
  children: ReactNode;
}

export const ThemeProvider = ({choice, children}: Props): ReactNode => {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = choice === 'system' ? system : choice;
  return (
    <ThemeContext value={THEMES[name]}>
      <StatusBar
        barStyle={name === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
};
