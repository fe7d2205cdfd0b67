import type { ComponentType } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import type { Status } from "@/engine";
import { PAINT } from "./paints";
import {
  Body,
  BothSides,
  ForeheadShine,
  Head,
  Mirrored,
  Pupils,
  RaisedWing,
  RestingWing,
  Stroke,
  UpperBill,
} from "./parts";

interface MoodProps {
  /** The color of the snores, the question mark and the alarm lines. */
  mark: string;
  sparkle: string;
}

const Dozing = ({ mark }: MoodProps) => (
  <>
    <Body chinShadow="M64 112C74 135 124 138 137 115Z" />
    <BothSides>
      <RestingWing />
    </BothSides>
    <Head
      tilt="translate(1 5) rotate(10 100 110)"
      tuft="M94 36C95 24 108 19 119 25C122 27 120 30 117 30C113 30 110 32 109 37Z"
    >
      <ForeheadShine />
      <Stroke d="M66 75Q74 83 82 75M118 75Q126 83 134 75" color={PAINT.dark} width={3.5} />
      <Ellipse cx={100} cy={97} rx={13} ry={7.5} fill={PAINT.billShade} />
      <Ellipse cx={100} cy={98.5} rx={4.5} ry={3.2} fill={PAINT.mouth} />
      <UpperBill />
    </Head>
    <Stroke d="M161 49h9l-9 11h9" color={mark} width={3} />
    <Stroke d="M173 20h14l-14 17h14" color={mark} width={3.6} />
  </>
);

const Content = ({ sparkle }: MoodProps) => (
  <>
    <Mirrored>
      <RaisedWing />
    </Mirrored>
    <Body />
    <RestingWing />
    <Head
      tilt="rotate(-5 100 110)"
      tuft="M91 37C84 33 81 27 83 24C85 21 91 24 95 29C93 20 96 12 101 12C106 12 106 21 104 29C108 23 115 20 117 23C120 27 114 34 108 37Z"
    >
      <ForeheadShine />
      <Pupils at={[75, 125]} y={73} radius={7} />
      <Stroke d="M68 58Q73 54 79 56M121 56Q127 54 132 58" color={PAINT.brow} width={2.6} />
      <Path d="M82 92C83 105 91 111 100 111C109 111 117 105 118 92Z" fill={PAINT.billShade} />
      <Path d="M87 93C88 102 93 107 100 107C107 107 112 102 113 93Z" fill={PAINT.mouth} />
      <Path d="M92.5 104.5C95 100 105 100 107.5 104.5C103 108 97 108 92.5 104.5Z" fill={PAINT.tongue} />
      <UpperBill d="M76 87C77 83 84 85 89 82C93 79 96 78 100 78C104 78 107 79 111 82C116 85 123 83 124 87C124 93 111 98 100 98C89 98 76 93 76 87Z" />
    </Head>
    <Path d="M30 42Q31 51 40 52Q31 53 30 62Q29 53 20 52Q29 51 30 42Z" fill={sparkle} />
    <Path d="M44 22.5Q45 27 49.5 28Q45 29 44 33.5Q43 29 38.5 28Q43 27 44 22.5Z" fill={sparkle} />
  </>
);

const WingToChin = () => (
  <>
    <Path
      d="M52 133C50 118 66 105 80 105C88 105 90 111 87 118C83 131 72 144 61 143C55 142 52 138 52 133Z"
      fill={PAINT.featherShade}
    />
    <Path
      d="M50 131C49 117 65 107 78 107C85 107 87 111 84 117C79 129 69 141 59 140C53 140 50 136 50 131Z"
      fill={PAINT.feather}
    />
    <Stroke d="M77 114Q73 116 70 120" color={PAINT.featherShade} width={2.4} />
  </>
);

const Unsure = ({ mark }: MoodProps) => (
  <>
    <Body />
    <Mirrored>
      <RestingWing />
    </Mirrored>
    <Head
      tilt="rotate(7 100 110)"
      tuft="M91 37C84 35 79 30 81 27C83 24 90 26 95 30C90 22 91 14 96 13C101 12 104 21 104 29C108 25 114 24 115 27C117 30 112 35 108 37Z"
    >
      <BothSides>
        <Ellipse cx={75} cy={73} rx={10} ry={11} fill={PAINT.white} />
      </BothSides>
      <Pupils at={[76.8, 126.8]} y={71.2} radius={7.3} />
      <Stroke d="M65 58Q74 58 82 54M117 51Q125 45 134 52" color={PAINT.dark} width={3.2} />
      <G transform="rotate(-7 100 92)">
        <Ellipse cx={101} cy={96} rx={16} ry={7.5} fill={PAINT.billShade} />
        <UpperBill />
        <Stroke d="M88 97Q94 93.5 100 96.5T112 95.5" color={PAINT.mouth} width={2.2} />
      </G>
    </Head>
    <WingToChin />
    <Stroke d="M166 31C167 19 185 20 184 32C183 40 174 39 174 48" color={mark} width={4.2} />
    <Circle cx={173.5} cy={57.5} r={2.7} fill={mark} />
  </>
);

const Alarmed = ({ mark }: MoodProps) => (
  <>
    <BothSides>
      <RaisedWing />
      <Stroke d="M44 37l-9-11M32 55l-13-5" color={mark} width={4} />
    </BothSides>
    <Body chinShadow="M68 108C78 127 122 127 132 108Z" />
    <Head
      tilt="translate(0 -3)"
      tuft="M90 37C84 30 80 20 83 18C86 16 92 22 95 29C94 19 96 8 100 8C104 8 106 19 105 29C108 22 114 16 117 18C120 20 116 30 110 37Z"
    >
      <BothSides>
        <Ellipse cx={75} cy={71} rx={11.5} ry={13} fill={PAINT.white} />
        <Stroke d="M66 53Q75 52 82 46" color={PAINT.dark} width={3.2} />
      </BothSides>
      <Pupils at={[76, 124]} y={71.5} radius={7.6} />
      <Ellipse cx={100} cy={99} rx={15.5} ry={14} fill={PAINT.billShade} />
      <Ellipse cx={100} cy={99} rx={10.5} ry={10} fill={PAINT.mouth} />
      <Ellipse cx={100} cy={105.4} rx={6} ry={3.4} fill={PAINT.tongue} />
      <UpperBill d="M78 92C77 86 84 85 89 81C93 78 96 77 100 77C104 77 107 78 111 81C116 85 123 86 122 92C121 98 111 94 100 94C89 94 79 98 78 92Z" />
    </Head>
  </>
);

export const MOODS: Record<Status, ComponentType<MoodProps>> = {
  no_test: Dozing,
  good: Content,
  attention: Unsure,
  act_now: Alarmed,
};
