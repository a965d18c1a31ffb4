import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Input} from '../../Components';
import type {IconName, InputProps} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant';

interface Props extends InputProps {
  submit: {label: string; icon: IconName; onPress(): void};
}

/** For entering one value after another: the keyboard stays up between them. */
export const EntryField = ({submit, ...props}: Props): ReactNode => (
  <View style={styles.row}>
    <View style={styles.field}>
      <Input
        hideLabel
        enterKeyHint="next"
        submitBehavior="submit"
        // The web knows only the older name for that behaviour.
        blurOnSubmit={false}
        onSubmitEditing={() => submit.onPress()}
        {...props}
      />
    </View>
    <IconButton {...submit} variant="secondary" style={styles.button} />
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACE.small},
  field: {flex: 1},
  button: {width: SIZE.button, height: SIZE.field, borderRadius: RADIUS.field},
});
