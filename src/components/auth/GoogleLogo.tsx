import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

/** Clockwise from the crossbar, on a ring with radii 14.5 and 24. */
const SEGMENTS = [
  {
    fill: '#4285F4',
    d: 'M24 20h22.6c1.6 8.6-.9 16.8-6.8 22.2l-7.7-6a11.1 11.1 0 0 0 4.8-7.2H24z',
  },
  {
    fill: '#34A853',
    d: 'M39.9 42.2A24 24 0 0 1 2.6 34.8l7.9-6.2a14.3 14.3 0 0 0 21.7 7.6z',
  },
  { fill: '#FBBC05', d: 'M2.6 34.8a24 24 0 0 1 0-21.6l7.9 6.2a14.5 14.5 0 0 0 0 9.2z' },
  {
    fill: '#EA4335',
    d: 'M2.6 13.2a24 24 0 0 1 37.5-7l-6.9 6.9a14.1 14.1 0 0 0-22.7 6.3z',
  },
];

/** Google's guidelines require the "G" in its standard colours. */
export function GoogleLogo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {SEGMENTS.map((segment) => (
        <Path key={segment.fill} {...segment} />
      ))}
    </Svg>
  );
}
