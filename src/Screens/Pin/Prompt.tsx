import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconDisc, Text} from '../../Components';
import type {IconName} from '../../Components';
import {SPACE} from '../../constant';
import {useKeyboardShown} from '../../hooks/useKeyboardShown';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/**
 * The heading above a step's input. The icon is hidden while the keyboard is
 * shown, so that the input and its error fit on a 640 dp screen.
 */
export const Prompt = ({icon, title, message}: Props): ReactNode => {
  const isKeyboardShown = useKeyboardShown();
  return (
    <View style={styles.prompt}>
      {!isKeyboardShown && <IconDisc name={icon} size={56} />}
      <View aria-live="polite" style={styles.textContainer}>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: {alignItems: 'center', gap: SPACE.gap, paddingVertical: SPACE.small},
  textContainer: {alignSelf: 'stretch', gap: SPACE.tight},
});
