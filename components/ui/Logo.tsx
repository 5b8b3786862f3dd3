import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

interface LogoProps {
  size?: number;
}

export function Logo({ size = 36 }: LogoProps) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path
        fill={colors.brand}
        d="M57 7C30 5 10 16 10 37c0 3.5.8 6.6 2.2 9.2L7 57l11.5-4.3C21 54.2 24 55 27.5 55 48 55 59 34 57 7Z"
      />
      <Path
        stroke={colors.onBrand}
        strokeWidth={4}
        strokeLinecap="round"
        d="M23 33v6M30.5 26v17M38 21v18M45.5 21v7"
      />
    </Svg>
  );
}
