import {QRCodeSVG} from 'qrcode.react';
import type {ReactNode} from 'react';

interface Props {
  text: string;
  label: string;
  size: number;
}

/** Black on white with its quiet zone in either theme, as scanners need. */
export const QrCode = ({text, label, size}: Props): ReactNode => (
  <QRCodeSVG
    value={text}
    title={label}
    size={size}
    level="M"
    marginSize={4}
    style={{flex: 'none', maxWidth: '100%', borderRadius: 12}}
  />
);
