import {useState} from 'react';
import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {ThemeProvider} from '../../context/ThemeContext';
import {useLoader} from '../../hooks';
import {createI18n} from '../../i18n/i18n';
import {bestLanguage} from '../../i18n/languages';
import type {LocalePort} from '../../service/ports';
import type {Services} from '../../service/services';
import {Splash} from './Splash';
import {Trouble} from './Trouble';

interface Props {
  locale: LocalePort;
  start(): Promise<Services>;
  children(services: Services): ReactNode;
}

/** Until the preferences are read, it follows the phone's own language and theme. */
export const Launch = ({locale, start, children}: Props): ReactNode => {
  const [i18n] = useState(() => createI18n(bestLanguage(locale.tags())));
  const launch = useLoader(start, []);

  return launch.status === 'ready' ? (
    children(launch.data)
  ) : (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider choice="system">
        {launch.status === 'failed' ? (
          <Trouble kind="failed" error={launch.error} onRetry={launch.reload} />
        ) : (
          <Splash />
        )}
      </ThemeProvider>
    </I18nextProvider>
  );
};
