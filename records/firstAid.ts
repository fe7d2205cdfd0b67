export const EMERGENCIES = [
  "drowning",
  "entrapment",
  "electric",
  "swallowed",
  "eyes",
  "skin",
  "mixed",
  "inhaled",
  "overheated",
  "infection",
  "injury",
  "gas",
  "exposed",
] as const;
export type Emergency = (typeof EMERGENCIES)[number];

interface FirstAid {
  title: string;
  steps: string[];
}

const EMERGENCY_LINE = "911 or your local emergency number";
const POISON_LINE = "Poison Control (1-800-222-1222 in the US) or your local poison line";
const START_CPR = "Start CPR if they are unresponsive and not breathing normally.";
const CALL_VET = "For a pet, call your vet or an animal poison line (1-888-426-4435 in the US) now.";

/** The coach answers with these words, and the phone shows them with no connection. */
export const FIRST_AID: Record<Emergency, FirstAid> = {
  drowning: {
    title: "Drowning or not breathing",
    steps: [
      `Get them out of the water and call ${EMERGENCY_LINE} now, on speaker: they will guide you. Reach with a pole or throw a float if you can’t safely go in.`,
      "If they are unresponsive and not breathing, or only gasping, start CPR: tilt the head back, give 2 rescue breaths, then 30 hard, fast chest compressions, two a second. Repeat until help arrives.",
      "Push the center of the chest down 2 inches (5 cm), or 1½ inches (4 cm) with one hand for a baby. Send someone for an AED, and dry the chest to use it.",
      "Don’t try to press water out. If they are breathing, lay them on their side and keep them warm.",
      "Anyone who was rescued, or keeps coughing or is drowsy afterward, needs emergency care from a doctor, even if they seem fine. For a pet, call an emergency vet.",
    ],
  },
  entrapment: {
    title: "Trapped by a drain",
    steps: [
      "Turn the pump off now, at its switch or the breaker.",
      `Keep their head above water, and call ${EMERGENCY_LINE}.`,
      "Don’t pull straight up. Slide your fingers under them to break the seal and roll them off. Cut trapped hair.",
      "If an arm or leg is stuck and they can breathe, don’t force it. Hold them up until help arrives.",
      `${START_CPR} Get medical care even if they seem fine, and keep everyone out until the drain cover is fixed.`,
    ],
  },
  electric: {
    title: "Electric shock or tingling",
    steps: [
      "Turn the power off at the breaker now. Don’t go in or touch anyone until it is off.",
      "Everyone must get out of the water, away from the tingling, without touching metal ladders or rails.",
      `If anyone was shocked, call ${EMERGENCY_LINE}. They need medical care even if they seem fine.`,
      `${START_CPR} Use an AED if there is one.`,
      "Stay out until a licensed electrician has found and fixed the fault.",
    ],
  },
  swallowed: {
    title: "Swallowed a chemical",
    steps: [
      `Call ${POISON_LINE} now, even if they seem fine.`,
      `For trouble breathing or swallowing, a seizure or collapse, call ${EMERGENCY_LINE} first. ${START_CPR}`,
      "Do not induce vomiting. Don’t give charcoal or try to neutralize it.",
      "Rinse the mouth and give a few sips of water, only if they are awake and can swallow. Keep the container and its label at hand.",
      `${CALL_VET} Don’t give it peroxide.`,
    ],
  },
  eyes: {
    title: "Chemical in the eyes",
    steps: [
      "Rinse the eye now with clean running water, and keep flushing for at least 15 minutes with the lids held open.",
      "Take contact lenses out as you rinse. Don’t rub, use drops or try to neutralize it.",
      `For severe pain or any change in sight, call ${EMERGENCY_LINE}.`,
      `Otherwise call ${POISON_LINE} while you rinse, then get urgent medical care from a doctor.`,
      "For a pet, rinse the same way and call your vet.",
    ],
  },
  skin: {
    title: "Chemical on the skin",
    steps: [
      "Brush off any dry powder with a cloth, then rinse the skin now with plenty of running water. Keep flushing for at least 15 minutes, and longer if it still burns.",
      "Remove splashed clothing and jewelry as you rinse. Don’t try to neutralize it, and put no cream on it.",
      `For a large or deep burn, or one on the face, call ${EMERGENCY_LINE}.`,
      `For pain, redness or blisters, get medical care from a doctor, or call ${POISON_LINE}.`,
      "For a pet, rinse the same way, stop it licking and call your vet.",
    ],
  },
  mixed: {
    title: "Chemicals mixed or reacting",
    steps: [
      "Get everyone away and into fresh air now, upwind, even if nothing is happening yet. The gas is toxic, and the mix can catch fire or explode.",
      `From a safe distance, call ${EMERGENCY_LINE}.`,
      "Stay away, and don’t go back in. Don’t open, cover or move it, or use an extinguisher. Add nothing to it, not even water.",
      `Anyone coughing or short of breath needs emergency care. For other exposure, call ${POISON_LINE}.`,
    ],
  },
  inhaled: {
    title: "Breathed in fumes",
    steps: [
      "Get to fresh air now, sit upright and rest. Don’t go back in. Anyone with asthma should use their reliever inhaler.",
      `For trouble breathing, wheezing, a tight chest, a cough that won’t stop or collapse, call ${EMERGENCY_LINE}. ${START_CPR}`,
      `For anything milder, call ${POISON_LINE}. Rinse stinging eyes or skin with water for 15 minutes.`,
      "Symptoms can get worse hours later. Get medical care if they do.",
      CALL_VET,
    ],
  },
  overheated: {
    title: "Faint or overheated",
    steps: [
      "Get out of the water now, with help, and lie down somewhere cool. Don’t go back in or drink alcohol, which makes fainting likelier.",
      `For fainting, confusion, a seizure, chest pain or vomiting, call ${EMERGENCY_LINE}: it may be heatstroke or the heart. ${START_CPR}`,
      "Cool the skin fast with cold water or wet towels, and stay with them.",
      "Give sips of water only if they are fully awake and not confused.",
      "Get medical care if it hasn’t passed in 15 minutes, or at once for a baby or in pregnancy. For a pet, call an emergency vet.",
    ],
  },
  infection: {
    title: "Fever or cough days after a soak",
    steps: [
      `See a doctor today. For shortness of breath, chest pain, confusion, a stiff neck or a severe headache, call ${EMERGENCY_LINE}.`,
      "Tell them about the hot tub or pool. It could be Legionnaires’ disease, a pneumonia that starts 2–14 days later and needs antibiotics.",
      "Keep everyone out, with the jets off, until it has been cleaned and sanitized. Ask your health department before you drain a tub, as they may want a sample.",
    ],
  },
  injury: {
    title: "Badly hurt or suddenly ill",
    steps: [
      `Call ${EMERGENCY_LINE} now, and keep their face out of the water.`,
      `${START_CPR} Use an AED if there is one. After lightning, they are safe to touch; get everyone indoors.`,
      "Press firmly on any bleeding. For a severe allergic reaction, use their epinephrine pen (EpiPen) now. For asthma, use their inhaler.",
      "After a dive or a blow to the head, hold the head and neck still, and move them only if they are in danger. They need medical care even if they seem fine.",
      "In a seizure, don’t hold them down or put anything in their mouth. When it stops, get them out and onto their side.",
    ],
  },
  gas: {
    title: "Gas or exhaust from the heater",
    steps: [
      "Get everyone away and into fresh air now. Don’t light anything or touch any switch, and don’t go back in.",
      `For a gas smell, a fire, a collapse or a carbon monoxide alarm, call ${EMERGENCY_LINE} from a safe distance. Then call your gas company’s emergency line.`,
      `Headache, dizziness or nausea can be carbon monoxide, which has no smell: get them emergency care. ${START_CPR}`,
      "Shut off the gas supply only if its valve is outdoors, well clear of the smell and any fire.",
      "Leave the heater off until a licensed technician has checked it.",
    ],
  },
  exposed: {
    title: "Unwell after being near a chemical",
    steps: [
      "Get away from it and into fresh air.",
      `For trouble breathing, collapse or severe pain, call ${EMERGENCY_LINE}. ${START_CPR}`,
      "On skin or in the eyes: remove splashed clothing and dry powder, and rinse with running water for at least 15 minutes.",
      "If any may have been swallowed, rinse the mouth and do not induce vomiting.",
      `Call a doctor, ${POISON_LINE} now with the label at hand, even if they seem fine. For a pet, call your vet.`,
    ],
  },
};

export const firstAidText = (emergency: Emergency) => FIRST_AID[emergency].steps.join("\n");
