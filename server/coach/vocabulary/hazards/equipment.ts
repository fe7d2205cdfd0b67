import type { Cue } from "../../language/patterns";

const DAMAGED = `{broken}, missing, loose, off, gone, snapped, brittle, wobbly, screw, screws, without, uncovered,
  no cover|lid|grate`;

export const EQUIPMENT_HAZARDS: Record<string, Cue[]> = {
  "How do I keep the pool electrically safe?": [
    {
      all: [
        `gfci, gfi, rcd, socket, plug ... adapter|outlet, wire .. loose|attached|connected|off,
        extension cord|lead|cable, power strip|board, cable|cord reel, multi plug|socket, bonding, bonded, frayed,
        safety switch, bare|exposed|chewed|copper .. wire|wires,
        trip|trips|tripping|popping|pops .. breaker|electrics|power, breaker .. trips|tripping|popping|pops,
        water .. inside|behind|in .. light|lens $|lens|fixture|is|but|can|and,
        light .. hanging|dangling|flickers|flickering|cracked, light ... full|inside .. water, string|fairy lights`,
        "{poolside}, pump, heater, light, motor, outdoor",
      ],
    },
    {
      all: [
        `spark, sparks, sparking, arcing, melted, scorched, charred, flooded,
  live wire`,
        `motor, pump, timer, plug,
  outlet, socket, wiring, junction, transformer, breaker`,
      ],
    },
    {
      all: [
        `power|overhead line|lines|cable|cables|wires, wire|rewire|wiring ... myself|diy, ground|earth prong|pin,
  tv|radio|charger|charging|lamp|laptop|fan|speaker ... edge|beside|next|near|in|by`,
        "{poolside}, pole, pump",
      ],
      unless: "{uv}, {heatpump}",
    },
    {
      all: [
        `cable|cord|lead|wire|wires|insulation .. nicked|cut|split|damaged|cracked|chewed|worn|showing,
        lamp|light .. crack|cracked|smashed|flooded, underwater lamp|light`,
        "{poolside}, pump, {robot}, underwater",
      ],
    },
  ],
  "How do I prevent drain entrapment?": [
    {
      all: [
        `drain|suction cover|covers|grate|cap|lid, grate, grille,
        drain|drains .. no|missing|lost|without .. cover|lid|cap,
        cover|cap|lid|thing on|over|for|at .. drain|bottom|hole`,
        DAMAGED,
      ],
      unless: "pump|filter .. drain cap, heater",
    },
    { all: ["{suction}", "{youngster}, long hair, bruise"], unless: "see .. drain, suction cleaner|side" },
    { all: ["long hair, hair ... under|underwater, ponytail", "{hottub}"] },
    {
      all: [
        `hole|holes|port|opening|thing ... sucks|sucking|{vacuum}|cleaner,
  {vacuum}|cleaner .. hole|port`,
        "{youngster}, dangerous, little .. {skin}",
      ],
    },
  ],
  "Can a pool wall or a deck give way?": [
    { all: ["deck|decking|balcony|porch|upstairs ... hold|support|take|strong|weight", "{hottub}, {kiddie}"] },
    {
      all: [
        `wall|walls|frame|upright|uprights|legs ... bulging|bulge|bowing|bowed|buckling|buckled|leaning|rusted,
  pool .. leaning|tilting|lopsided|unlevel`,
        "{poolside}, above ground, intex, {liner}",
      ],
    },
  ],
};
