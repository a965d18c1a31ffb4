import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {BrandMark, ListRow, Row, Text} from '../../Components';
import {BRAND, RADIUS, SPACE} from '../../constant';
import {themedStyles} from '../../hooks';
import type {ChooserProps} from './ModeSetUp';
import {WelcomeArt} from './WelcomeArt';

export const Welcome = ({onChoose}: ChooserProps): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <ScrollView
      bounces={false}
      style={styles.page}
      contentContainerStyle={[styles.content, {paddingTop: top}]}>
      <StatusBar barStyle="light-content" />
      <Row gap={SPACE.small} style={styles.brand}>
        <BrandMark size={36} fill={BRAND.white} />
        <Text role="heading" variant="title" style={styles.onBrand}>
          {t('common.appName')}
        </Text>
      </Row>
      <View style={styles.art}>
        <View style={StyleSheet.absoluteFill}>
          <WelcomeArt />
        </View>
      </View>
      <View style={styles.words}>
        <Text variant="display" style={styles.onBrand}>
          {t('firstRun.headline')}
        </Text>
        <Text style={[styles.onBrand, styles.tagline]}>
          {t('firstRun.tagline')}
        </Text>
      </View>
      <View style={[styles.panel, {paddingBottom: SPACE.gutter + bottom}]}>
        <ListRow
          icon="cellphone"
          title={t('firstRun.standalone')}
          subtitle={t('firstRun.standaloneHint')}
          onPress={() => onChoose('standalone')}
          style={styles.choice}
        />
        <ListRow
          icon="domain"
          title={t('firstRun.linked')}
          subtitle={t('firstRun.linkedHint')}
          onPress={() => onChoose('linked')}
          style={styles.choice}
        />
      </View>
    </ScrollView>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: BRAND.navy},
  content: {flexGrow: 1},
  brand: {paddingHorizontal: SPACE.section, paddingVertical: SPACE.gutter},
  onBrand: {color: BRAND.white},
  tagline: {opacity: 0.8},
  art: {flexGrow: 1, minHeight: 110},
  words: {padding: SPACE.section, paddingTop: SPACE.gutter, gap: SPACE.small},
  panel: {
    padding: SPACE.gutter,
    gap: SPACE.gap,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.page,
  },
  choice: {
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
