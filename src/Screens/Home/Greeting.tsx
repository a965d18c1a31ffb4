import {memo, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant';
import {themedStyles, useAppSelector} from '../../hooks';
import {selectStaff} from '../../redux/ledgerSlice';
import {AccountSheet} from './AccountSheet';

const partOfDay = (hour: number): 'morning' | 'afternoon' | 'evening' => {
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
};

const initialsOf = (name: string): string => {
  const [first, ...rest] = name.split(/\s+/).map(word => [...word][0]);
  return [first, rest.at(-1)].join('').toUpperCase();
};

/** Who is signed in. It opens their account. */
export const Greeting = memo(({hour}: {hour: number}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const staff = useAppSelector(selectStaff);
  const [open, setOpen] = useState(false);
  if (!staff) {
    return null;
  }
  return (
    <>
      <Touchable
        aria-label={`${t('account.title')}: ${staff.name}`}
        onPress={() => setOpen(true)}
        style={styles.row}>
        <View style={styles.avatar}>
          <Text
            variant="subheading"
            weight="extraBold"
            color="primary"
            allowFontScaling={false}>
            {initialsOf(staff.name)}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="caption" color="muted">
            {t(`home.greeting.${partOfDay(hour)}`)}
          </Text>
          <Text variant="heading" weight="extraBold" numberOfLines={1}>
            {staff.name}
          </Text>
        </View>
        <Icon name="chevron-down" size={24} color="muted" />
      </Touchable>
      <AccountSheet
        staff={staff}
        visible={open}
        onClose={() => setOpen(false)}
      />
    </>
  );
});

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.gap,
    marginTop: SPACE.gap,
  },
  avatar: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryTint,
  },
  words: {flex: 1},
}));
