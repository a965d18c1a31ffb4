import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RADIUS, SIZE, SPACE} from '../constant';
import {themedStyles} from '../hooks/useTheme';
import {Button, IconButton} from './Button';
import type {Offer} from './Button';
import {Text} from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A pushed screen goes back by itself. `null` hides the chevron. */
  onBack?: (() => void) | null;
  /** With an icon, only the icon shows. */
  action?: Offer;
}

interface Props extends Partial<HeaderProps> {
  /** Stays put above the content: a search field, tabs, or a header of the screen's own. */
  header?: ReactNode;
  /** Docked under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Off when the content brings its own list. */
  scroll?: boolean;
  /** Gutters around the content, and gaps between its children. */
  padded?: boolean;
  /** The grey page that settings groups sit on. */
  grouped?: boolean;
  children?: ReactNode;
}

export const Screen = ({
  title,
  subtitle,
  onBack,
  action,
  header,
  footer,
  scroll = true,
  padded = true,
  grouped,
  children,
}: Props): ReactNode => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const pushed = state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  const goBack = pushed ? () => navigation?.goBack() : null;
  // The tab bar already clears the home bar.
  const bottom = state?.type === 'tab' ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: footer ? 0 : bottom,
  };

  return (
    <View style={[styles.page, grouped && styles.grouped, safeArea]}>
      {title !== undefined && (
        <Header
          title={title}
          subtitle={subtitle}
          action={action}
          onBack={onBack === undefined ? goBack : onBack}
        />
      )}
      {header ? <View style={styles.pinned}>{header}</View> : null}
      {scroll ? (
        <ScrollView
          style={styles.fill}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolled, padded && styles.padded]}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, padded && styles.padded]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.footer, {paddingBottom: SPACE.gap + bottom}]}>
          {footer}
        </View>
      ) : null}
    </View>
  );
};

const Header = ({title, subtitle, onBack, action}: HeaderProps): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  // Yoga adds free space to `minWidth`, so unequal minimums would move the title off centre.
  const sideStyle = [styles.side, action && !action.icon && styles.wide];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        {onBack && (
          <IconButton
            icon="chevron-left"
            size={30}
            label={t('common.back')}
            onPress={onBack}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="heading"
          align="center"
          numberOfLines={subtitle ? 1 : 2}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="caption"
            color="muted"
            align="center"
            numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[sideStyle, styles.end]}>
        {action?.icon ? (
          <IconButton {...action} icon={action.icon} color="primary" />
        ) : (
          action && <Button {...action} variant="ghost" compact />
        )}
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page, overflow: 'hidden'},
  grouped: {backgroundColor: colors.groupedPage},
  fill: {flex: 1},
  header: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.tight,
  },
  side: {flexGrow: 1, flexBasis: 0, minWidth: SIZE.target},
  end: {alignItems: 'flex-end'},
  wide: {minWidth: 88},
  titles: {flexShrink: 1},
  pinned: {
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.small,
    gap: SPACE.small,
  },
  scrolled: {flexGrow: 1, paddingBottom: SPACE.section},
  padded: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.small,
    gap: SPACE.gap,
  },
  footer: {
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gutter,
    gap: SPACE.small,
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    // The sides' lines fall just off the screen, leaving the top and its corners.
    marginHorizontal: -1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
}));
