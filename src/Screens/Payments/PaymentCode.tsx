import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View, useWindowDimensions} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {SCHEME_NAMES} from '@farestub/core/paymentQr';
import {Icon, Text} from '../../Components';
import type {IconName} from '../../Components';
import {FIXED, RADIUS, SIZE, SPACE, TONES} from '../../constant';
import type {Tone} from '../../constant';
import {themedStyles, useKeepScreenOn, useTheme} from '../../hooks';
import type {Progress, WaitingPayment} from '../../redux/walletSlice';
import {Countdown} from './Countdown';

type Waiting = Extract<Progress, {phase: 'waiting'}>;

const ANSWERS: Record<Waiting['lastAnswer'], [Tone, IconName]> = {
  pending: ['primary', 'timer-sand'],
  none: ['warning', 'wifi-off'],
  wrongAmount: ['danger', 'alert-circle-outline'],
};

/** The height of everything else on the screen. */
const SURROUNDINGS = 345;
const SMALLEST = 220;
const LARGEST = 380;
const QUIET_ZONE = 20;

interface Props {
  qr: WaitingPayment['qr'];
  progress: Progress;
}

/** The QR, black on white in both themes, or the space that it will take. */
export const PaymentCode = ({qr, progress}: Props): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useWindowDimensions();
  useKeepScreenOn();
  const side = Math.min(
    width - 2 * SPACE.gutter,
    Math.max(SMALLEST, height - SURROUNDINGS),
    LARGEST,
  );
  const square = [styles.square, {width: side, height: side}];

  if (!qr || progress.phase !== 'waiting') {
    return (
      <View role="status" style={[square, styles.blank]}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <Text color="muted">{t('wallet.preparing')}</Text>
      </View>
    );
  }

  const {name} = qr.merchant;
  const scheme = SCHEME_NAMES[qr.merchant.scheme];
  const [tone, icon] = ANSWERS[progress.lastAnswer];
  const {ink, tint} = TONES[tone];
  return (
    <>
      <View style={styles.code}>
        <View
          accessible
          role="img"
          aria-label={t('wallet.qrLabel')}
          style={square}>
          <QRCode
            value={qr.qrText}
            size={side - 2 * QUIET_ZONE}
            color={FIXED.black}
            backgroundColor={FIXED.white}
          />
        </View>
        <Text variant="small" color="muted" align="center" numberOfLines={1}>
          {name ? t('wallet.payee', {scheme, name}) : scheme}
        </Text>
      </View>
      <View style={[styles.status, {backgroundColor: colors[tint]}]}>
        <Icon name={icon} size={20} color={ink} />
        <Text
          aria-live="polite"
          variant="label"
          color={ink}
          style={styles.words}>
          {t(`wallet.answers.${progress.lastAnswer}`)}
        </Text>
        <Countdown deadlineMs={progress.deadlineMs} color={ink} />
      </View>
    </>
  );
};

const useStyles = themedStyles(colors => ({
  code: {gap: SPACE.small},
  square: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.gap,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: FIXED.white,
  },
  blank: {backgroundColor: colors.card},
  status: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
  words: {flex: 1},
}));
