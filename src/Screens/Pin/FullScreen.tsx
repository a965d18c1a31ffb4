import {NavigationContext} from '@react-navigation/native';
import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../Components';
import {Overlay} from '../../Components/overlay/Overlay';
import {useBackButton} from '../../hooks';

interface Props extends ComponentProps<typeof Screen> {
  title: string;
  /** `null` leaves no way back. */
  onBack: (() => void) | null;
}

/** A screen over everything, sheets included, that leaves what it covers as it was. */
export const FullScreen = (props: Props): ReactNode => {
  useBackButton(() => props.onBack?.());
  return (
    <Overlay>
      <NavigationContext value={undefined}>
        <View
          role="dialog"
          aria-modal
          aria-label={props.title}
          style={styles.fill}>
          <Screen {...props} />
        </View>
      </NavigationContext>
    </Overlay>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
