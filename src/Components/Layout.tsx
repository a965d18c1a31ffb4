import {Children, Fragment, isValidElement} from 'react';
import type {Key, ReactNode} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {SPACE} from '../constant';
import {themedStyles} from '../hooks/useTheme';
import {Button} from './Button';
import type {Offer} from './Button';
import {Text} from './Text';

const keyOf = (child: ReactNode): Key | null =>
  isValidElement(child) ? child.key : null;

interface RowProps extends ViewProps {
  gap?: number;
  /** Gives each child the same width. */
  equal?: boolean;
}

export const Row = ({
  gap = SPACE.gap,
  equal,
  style,
  children,
  ...props
}: RowProps): ReactNode => {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.row, !equal && styles.centred, {gap}, style]}>
      {equal
        ? Children.toArray(children).map(child => (
            <View key={keyOf(child)} style={styles.fill}>
              {child}
            </View>
          ))
        : children}
    </View>
  );
};

export const Divider = (): ReactNode => <View style={useStyles().divider} />;

/** Its children, with a line between each two. */
export const Divided = ({children}: {children: ReactNode}): ReactNode =>
  Children.toArray(children).map((child, index) => (
    <Fragment key={keyOf(child)}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));

interface SectionProps {
  title: string;
  action?: Offer;
  children?: ReactNode;
}

export const Section = ({title, action, children}: SectionProps): ReactNode => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Row>
        <Text
          role="heading"
          aria-level={2}
          variant="subheading"
          style={styles.fill}>
          {title}
        </Text>
        {action && (
          <Button {...action} variant="ghost" compact style={styles.action} />
        )}
      </Row>
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row'},
  centred: {alignItems: 'center'},
  fill: {flex: 1},
  divider: {height: 1, backgroundColor: colors.border},
  section: {marginTop: SPACE.gap, gap: SPACE.gap},
  action: {margin: -SPACE.gap, marginLeft: 0},
}));
