import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card, Row, Text} from '../../../Components';
import {SPACE} from '../../../constant';

interface Props {
  label: string;
  value: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** The one figure that a report is about. */
export const Hero = ({label, value, badge, children}: Props): ReactNode => (
  <Card>
    <View>
      <Row gap={SPACE.small} style={styles.top}>
        <Text aria-hidden variant="label" color="muted" style={styles.label}>
          {label}
        </Text>
        {badge}
      </Row>
      <View accessible role="group" aria-label={`${label}: ${value}`}>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </Text>
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  top: {justifyContent: 'space-between'},
  label: {flexShrink: 0, maxWidth: '60%'},
});
