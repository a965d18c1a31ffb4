import {useCallback, useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {EmptyState, IconButton, Text} from '../../Components';
import {FIXED, RADIUS, SPACE} from '../../constant';
import {
  themedStyles,
  useAction,
  useInView,
  useKeepScreenOn,
  useServices,
} from '../../hooks';
import type {Permission} from '../../service/ports';

const CORNERS =
  'M2 20V10a8 8 0 0 1 8-8h10M80 2h10a8 8 0 0 1 8 8v10M98 80v10a8 8 0 0 1-8 8H80M20 98H10a8 8 0 0 1-8-8V80';

/** Asks once, then looks again whenever the app returns, as it does from the settings. */
const useCameraPermission = (): Permission | null => {
  const {camera} = useServices().ports;
  const [permission, setPermission] = useState<Permission | null>(null);
  useEffect(() => {
    const learn = (answer: Promise<Permission>): void =>
      void answer.then(setPermission, () => setPermission('denied'));
    learn(camera.requestPermission());
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && learn(camera.permission()),
    );
    return () => subscription.remove();
  }, [camera]);
  return permission;
};

export const Viewfinder = ({
  onCode,
}: {
  onCode(text: string): void;
}): ReactNode => {
  const styles = useStyles();
  const {t} = useTranslation();
  const {camera, device} = useServices().ports;
  const inView = useInView();
  const permission = useCameraPermission();
  const [torch, setTorch] = useState(false);
  const [failed, setFailed] = useState(false);
  const onUnavailable = useCallback(() => setFailed(true), []);
  const openSettings = useAction(() => device.openSettings());
  useKeepScreenOn();

  if (permission === 'denied') {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('scan.denied')}
        message={t('scan.deniedAdvice')}
        action={{
          label: t('scan.openSettings'),
          icon: 'cog-outline',
          onPress: openSettings.run,
        }}
      />
    );
  }
  if (failed) {
    return (
      <EmptyState
        icon="camera-off-outline"
        title={t('scan.noCamera')}
        message={t('scan.noCameraAdvice')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => setFailed(false),
        }}
      />
    );
  }
  return (
    <View style={styles.finder}>
      {permission && (
        <camera.Scanner
          active={inView}
          torch={torch}
          onCode={onCode}
          onUnavailable={onUnavailable}
        />
      )}
      <View style={styles.frame}>
        <Svg aria-hidden width="100%" height="100%" viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={FIXED.white}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.bar}>
        <Text variant="label" style={styles.aim}>
          {t('scan.aim')}
        </Text>
        <IconButton
          icon={torch ? 'flashlight' : 'flashlight-off'}
          label={t(torch ? 'scan.torchOff' : 'scan.torchOn')}
          variant={torch ? 'primary' : 'outline'}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  finder: {
    flexGrow: 1,
    minHeight: 160,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.sheet,
    overflow: 'hidden',
    backgroundColor: FIXED.black,
  },
  frame: {
    position: 'absolute',
    top: '21%',
    bottom: '21%',
    left: '15%',
    right: '15%',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    padding: SPACE.small,
    paddingLeft: SPACE.gutter,
    backgroundColor: colors.scrim,
  },
  aim: {flex: 1, color: FIXED.white},
}));
