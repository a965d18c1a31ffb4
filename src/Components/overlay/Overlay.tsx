import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import type {Dispatch, ReactNode, SetStateAction} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useProvided} from '../../hooks/useProvided';
import {TapShield} from './TapShield';

type Layers = ReadonlyMap<string, ReactNode>;

interface Props {
  children: ReactNode;
}

const LayersContext = createContext<Layers | null>(null);
const SetLayersContext = createContext<Dispatch<SetStateAction<Layers>> | null>(
  null,
);

export const OverlayProvider = ({children}: Props): ReactNode => {
  const [layers, setLayers] = useState<Layers>(new Map());
  return (
    <SetLayersContext value={setLayers}>
      <LayersContext value={layers}>{children}</LayersContext>
    </SetLayersContext>
  );
};

/** Draws the overlays over its children, newest on top. Screen readers get only the top one. */
export const OverlayHost = ({children}: Props): ReactNode => {
  const layers = [...useProvided(LayersContext)];
  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        aria-hidden={layers.length > 0}
        style={styles.fill}>
        {children}
      </View>
      <TapShield covered={layers.length > 0} />
      {layers.map(([id, layer], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < layers.length - 1}
          style={StyleSheet.absoluteFill}>
          {layer}
        </View>
      ))}
    </View>
  );
};

/**
 * Shows its children in the host. A native modal would cover the toasts, and a
 * portal that updates after paint makes a controlled input's caret jump.
 */
export const Overlay = ({children}: Props): ReactNode => {
  const id = useId();
  const setLayers = useProvided(SetLayersContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () =>
      setLayers(layers => new Map([...layers].filter(([key]) => key !== id)));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    const layer = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {children}
        </NavigationRouteContext>
      </NavigationContext>
    );
    setLayers(layers => new Map(layers).set(id, layer));
  }, [children, id, navigation, route, setLayers]);

  return null;
};

const styles = StyleSheet.create({fill: {flex: 1, overflow: 'hidden'}});
