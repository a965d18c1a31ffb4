import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

const SHIELD_MS = 300;

/** Takes the second half of a double tap that closed a cover, which would press what lay under it. */
export const TapShield = ({covered}: {covered: boolean}): ReactNode => {
  const [raised, setRaised] = useState(covered);
  useEffect(() => {
    if (covered) {
      setRaised(true);
      return undefined;
    }
    const timer = setTimeout(() => setRaised(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [covered]);
  return (
    raised && (
      <View aria-hidden collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
};
