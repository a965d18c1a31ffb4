import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../Components';
import type {IconName} from '../Components';
import {FONTS, RADIUS, SPACE} from '../constant';
import {themedStyles, useTheme} from '../hooks';
import {ExpensesTab} from '../Screens/Expenses/screens';
import {HomeTab} from '../Screens/Home/screens';
import {ReportsTab} from '../Screens/Reports/screens';
import {SettingsTab} from '../Screens/Settings/screens';
import {pausedOutOfView} from './pausedOutOfView';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const BAR_HEIGHT = 64;

const ICONS: Record<keyof TabParamList, [idle: IconName, active: IconName]> = {
  Home: ['home-variant-outline', 'home-variant'],
  Reports: ['chart-box-outline', 'chart-box'],
  Expenses: ['receipt-text-outline', 'receipt-text'],
  Settings: ['cog-outline', 'cog'],
};

export const Tabs = (): ReactNode => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={pausedOutOfView}
      screenOptions={({route: {name}}) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, {height: BAR_HEIGHT + bottom}],
        tabBarIcon: ({focused}) => (
          <View style={[styles.pill, focused && styles.active]}>
            <Icon
              name={ICONS[name][focused ? 1 : 0]}
              color={focused ? 'primary' : 'muted'}
            />
          </View>
        ),
      })}>
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Reports" component={ReportsTab} />
      <Tab.Screen name="Expenses" component={ExpensesTab} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {paddingTop: SPACE.tight, elevation: 0},
  label: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, marginTop: 3},
  pill: {
    width: 56,
    height: 30,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: {backgroundColor: colors.primaryTint},
}));
