import {useEffect, useEffectEvent, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, {Rect} from 'react-native-svg';
import type {CameraPort, ScannerProps} from '../../src/service/ports';

export type CameraMode = 'on' | 'denied' | 'none';

export interface CameraStandIn {
  port: CameraPort;
  mode(): CameraMode;
  setMode(mode: CameraMode): void;
  /** Holds a QR code up to the lens for the next ten frames that the camera takes. */
  showCode(text: string): void;
}

const FRAME_MS = 80;
const FRAMES_PER_CODE = 10;

export const createCameraStandIn = (): CameraStandIn => {
  let mode: CameraMode = 'on';
  let frames: string[] = [];
  const permission: CameraPort['permission'] = async () =>
    mode === 'denied' ? 'denied' : 'granted';

  const Scanner = ({
    active,
    torch,
    onCode,
    onUnavailable,
  }: ScannerProps): ReactNode => {
    const [seen, setSeen] = useState<string>();
    const takeFrame = useEffectEvent(() => {
      if (mode !== 'on') {
        return onUnavailable();
      }
      const text = frames.pop();
      setSeen(text);
      if (text) {
        onCode(text);
      }
    });

    useEffect(() => {
      if (!active) {
        return undefined;
      }
      const timer = setInterval(() => takeFrame(), FRAME_MS);
      return () => {
        clearInterval(timer);
        // The passenger puts a code away once it has been read.
        if (frames.length < FRAMES_PER_CODE) {
          frames = [];
        }
      };
    }, [active]);

    return (
      <View style={[styles.view, torch && styles.lit]}>
        <BusInterior />
        {seen ? (
          <QRCode value={seen} size={150} quietZone={12} ecl="L" />
        ) : null}
      </View>
    );
  };

  return {
    port: {permission, requestPermission: permission, Scanner},
    mode: () => mode,
    setMode: next => (mode = next),
    showCode: text => (frames = Array<string>(FRAMES_PER_CODE).fill(text)),
  };
};

const BusInterior = (): ReactNode => (
  <View style={[StyleSheet.absoluteFill, styles.behind]}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice">
      {[-2, 35, 72].map(x => (
        <Rect
          key={x}
          x={x}
          y={10}
          width={30}
          height={30}
          rx={4}
          fill="#fff"
          opacity={0.09}
        />
      ))}
      {[2, 60].map(x => (
        <Rect
          key={x}
          x={x}
          y={54}
          width={38}
          height={60}
          rx={9}
          fill="#000"
          opacity={0.3}
        />
      ))}
    </Svg>
  </View>
);

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#232a36',
  },
  lit: {backgroundColor: '#56607a'},
  behind: {zIndex: -1},
});
