import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconDisc, Text} from '../../Components';
import type {IconName} from '../../Components';
import {SPACE} from '../../constant';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** What a step asks for, above its control. */
export const Prompt = ({icon, title, message}: Props): ReactNode => (
  <View style={styles.prompt}>
    <IconDisc name={icon} size={56} />
    <View aria-live="polite" style={styles.words}>
      <Text role="heading" aria-level={2} variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  prompt: {alignItems: 'center', gap: SPACE.gap, paddingVertical: SPACE.small},
  words: {alignSelf: 'stretch', gap: SPACE.tight},
});
