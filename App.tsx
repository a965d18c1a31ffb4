import type {ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {AboveKeyboard} from './src/Components/AboveKeyboard';
import {AlertHost} from './src/Components/overlay/AlertHost';
import {OverlayProvider} from './src/Components/overlay/Overlay';
import {ToastHost} from './src/Components/overlay/ToastHost';
import {FormatContext} from './src/context/FormatContext';
import {ServicesContext} from './src/context/ServicesContext';
import {ThemeProvider} from './src/context/ThemeContext';
import {useAppSelector} from './src/hooks';
import {AppNavigator} from './src/Navigations/AppNavigator';
import {CrashBoundary} from './src/Screens/Launch/CrashBoundary';
import {Launch} from './src/Screens/Launch/Launch';
import type {Ports} from './src/service/ports';
import {startServices} from './src/service/services';
import type {Services} from './src/service/services';

const running = new WeakMap<Ports, Promise<Services>>();

/**
 * Android can destroy the screens and mount them again in the same process. The
 * services outlive that: a trip goes on being tracked, and the ledger keeps one writer.
 */
const servicesOn = (ports: Ports): Promise<Services> => {
  const services = running.get(ports) ?? startServices(ports);
  running.set(ports, services);
  services.catch(() => running.delete(ports));
  return services;
};

interface Props {
  ports: Ports;
  onReady?(services: Services): void;
}

export const App = ({ports, onReady}: Props): ReactNode => {
  const start = async (): Promise<Services> => {
    const services = await servicesOn(ports);
    onReady?.(services);
    return services;
  };
  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Launch locale={ports.locale} start={start}>
          {services => (
            <ServicesContext value={services}>
              <Provider store={services.store}>
                <I18nextProvider i18n={services.localization.i18n}>
                  <FormatContext value={services.localization.format}>
                    <Shell />
                  </FormatContext>
                </I18nextProvider>
              </Provider>
            </ServicesContext>
          )}
        </Launch>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const Shell = (): ReactNode => (
  <ThemeProvider choice={useAppSelector(state => state.preferences.theme)}>
    <CrashBoundary>
      <AboveKeyboard>
        <ToastHost>
          <OverlayProvider>
            <AlertHost>
              <AppNavigator />
            </AlertHost>
          </OverlayProvider>
        </ToastHost>
      </AboveKeyboard>
    </CrashBoundary>
  </ThemeProvider>
);

const styles = StyleSheet.create({fill: {flex: 1}});
