import type { Cue } from "../../language/patterns";
import { FROM_SWIMMING, NOT_A_BODY, PREVENTING } from "../chemicalEmergencies";

/** Too loose to stand for an emergency, so these notes begin with "if". */
export const MISHAP_CUES: Record<string, Cue[]> = {
  "What do I do after any accident with a chemical?": [
    {
      all: ["my|his|her|their|{another} .. {skin}|{eye}|nose|fur|ear", "{chemical}, jug"],
      unless: `${FROM_SWIMMING}, ${PREVENTING}, ${NOT_A_BODY}, {supposing}, {bathe}, too much chlorine, dries,
        {smell} of|like|strong`,
    },
    {
      all: [
        `{dependent} ... {undiluted}|shock|chlorine|{strip}, {undiluted}|shock ... {dependent},
        {chemical} ... {another} .. had|got|took|tried|found|opened`,
      ],
      unless: `${FROM_SWIMMING}, {bathe}, in|into .. {water}, ${PREVENTING}, {supposing}, {howmuch}, {shop},
        {dependent} .. were|was|been in, ph|{ta} ... {moved}, splash, hair, is|are|its .. # years|months old,
        still .. good|work|usable, old {chemical}, buy`,
    },
    {
      all: [
        `{dependent} .. got|been|was in|into .. shed|{container},
        {another} .. had|took|tried some|one .. of ... {chemical}`,
      ],
    },
  ],
  "When does a swimmer need medical help?": [
    {
      all: [
        "{someone} ... {unwell}|hurt|injured|pale|shaking|bleeding|struggling, {another} .. slipped|fell|tripped",
        "{poolside}, deck, ladder, slide, diving",
      ],
      unless: `{supposing}, struggling to|with, it|that|this hurt, hurt the|my|our|anything, sick of, hair, {eye},
        {throwingUp}|sick .. in|into`,
    },
    {
      all: [
        `my|his|her|their|{another} .. {skin}|head|ear|ears|back ... pain|painful|hurts|sore|aches|aching|bruise|bruised|lump`,
        "after|since|from .. {poolside}",
      ],
    },
  ],
};
