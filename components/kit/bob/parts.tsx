import type { PropsWithChildren } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { PAINT } from "./paints";

// The parts that Bob's moods share, in a 200 x 200 box. Paired parts are drawn on the left and mirrored.

export const Stroke = ({ d, color, width }: { d: string; color: string; width: number }) => (
  <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />
);

export const Mirrored = ({ children }: PropsWithChildren) => <G transform="matrix(-1 0 0 1 200 0)">{children}</G>;

export const BothSides = ({ children }: PropsWithChildren) => (
  <>
    {children}
    <Mirrored>{children}</Mirrored>
  </>
);

export const SwimRing = ({ outside, inside }: { outside: string; inside: string }) => (
  <>
    <Ellipse cx={100} cy={146} rx={82} ry={37} fill={outside} />
    <BothSides>
      <Path
        d="M86.2 146.3C77.2 154 72.7 169 74.7 181.2A82 37 0 0 1 47.3 174.3C45 162 54 147 67.9 143A50 17 0 0 0 86.2 146.3Z"
        fill={PAINT.stripe}
      />
    </BothSides>
    <Path
      d="M18 146A82 37 0 0 0 182 146C172 163 140 172 100 172C60 172 28 163 18 146Z"
      fill={PAINT.dark}
      opacity={0.14}
    />
    <G opacity={0.55}>
      <Stroke d="M90 155Q100 156.5 110 155" color={PAINT.white} width={3.5} />
    </G>
    <Ellipse cx={100} cy={130} rx={50} ry={17} fill={inside} />
  </>
);

export const Body = ({ chinShadow = "M66 110C76 130 124 130 134 110Z" }: { chinShadow?: string }) => (
  <>
    <Path
      d="M54 133C52 112 72 98 100 98C128 98 148 112 146 133C140 142 122 146 100 146C78 146 60 142 54 133Z"
      fill={PAINT.feather}
    />
    <Path d={chinShadow} fill={PAINT.featherShade} />
  </>
);

export const RestingWing = () => (
  <>
    <Path d="M40 147C42 157 53 156 60 151C68 146 73 138 73 130Z" fill={PAINT.featherShade} />
    <Path
      d="M66 116C51 116 37 127 33 139C32 144 36 146 40 144C39 151 47 153 55 149C69 143 78 126 66 116Z"
      fill={PAINT.feather}
    />
    <Stroke d="M41 143L48 136" color={PAINT.featherShade} width={2.2} />
  </>
);

export const RaisedWing = () => (
  <>
    <Path
      d="M62 138C50 139 39 134 34 127C32 123 34 120 38 120C31 118 26 113 26 109C26 105 30 104 34 106C29 101 28 94 31 92C35 89 42 96 49 103C55 109 61 112 70 113Z"
      fill={PAINT.feather}
    />
    <Stroke d="M35 106.5L44 113M39 120.5L47 123" color={PAINT.featherShade} width={2.2} />
  </>
);

export const Head = ({ tilt, tuft, children }: PropsWithChildren<{ tilt: string; tuft: string }>) => (
  <G transform={tilt}>
    <Path d={tuft} fill={PAINT.feather} />
    <Path
      d="M100 31C131 31 150 54 152 81C154 107 131 120 100 120C69 120 46 107 48 81C50 54 69 31 100 31Z"
      fill={PAINT.feather}
    />
    <BothSides>
      <Ellipse cx={63} cy={91} rx={8.5} ry={6} fill={PAINT.cheek} opacity={0.75} />
    </BothSides>
    {children}
  </G>
);

export const ForeheadShine = () => <Stroke d="M71 46Q77 40 85 38" color={PAINT.featherShine} width={4} />;

/** Both pupils catch the light on the same side, so they are placed, not mirrored. */
export const Pupils = ({ at, y, radius }: { at: [number, number]; y: number; radius: number }) =>
  at.map((x) => (
    <G key={x}>
      <Ellipse cx={x} cy={y} rx={radius} ry={radius + 1.2} fill={PAINT.dark} />
      <Circle cx={x + 2.2} cy={y - 3.2} r={2.8} fill={PAINT.white} />
      <Circle cx={x - 2.5} cy={y + 3.4} r={1.3} fill={PAINT.white} />
    </G>
  ));

const CLOSED_BILL =
  "M77 89C77 84 84 85 89 82C93 79 96 78 100 78C104 78 107 79 111 82C116 85 123 84 123 89C123 95 111 98 100 98C89 98 77 95 77 89Z";

export const UpperBill = ({ d = CLOSED_BILL }: { d?: string }) => (
  <>
    <Path d={d} fill={PAINT.bill} />
    <Stroke d="M94 84Q99 81.5 104 83" color={PAINT.billShine} width={2.4} />
  </>
);
