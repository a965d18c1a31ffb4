import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../hooks/useTheme';

// The path of assets/mark.svg, which Metro can't import.
const MARK =
  'M7 9h21.5a3.5 3.5 0 0 0 7 0H41a5 5 0 0 1 5 5v20a5 5 0 0 1-5 5h-5.5a3.5 3.5 0 0 0-7 0H7a5 5 0 0 1-5-5V14a5 5 0 0 1 5-5zM11 16v16h4v-5.75h7v-3.5h-7V19.5h8.5V16zM31 15.5h2V19h-2zM31 22.25h2v3.5h-2zM31 29h2v3.5h-2z';

interface Props {
  size?: number;
  fill?: string;
}

export const BrandMark = ({size = 48, fill}: Props): ReactNode => {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path d={MARK} fill={fill ?? colors.primary} fillRule="evenodd" />
    </Svg>
  );
};
