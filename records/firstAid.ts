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
const POISON_LINE = "Poison Control (1-800-222-1222 in the US)";

/** The coach answers with these words, and the phone shows them with no connection. */
export const FIRST_AID: Record<Emergency, FirstAid> = {
  drowning: {
    title: "Drowning or not breathing",
    steps: [
      `Get them out of the water and call ${EMERGENCY_LINE} now. Reach with a pole or throw a float if you can't safely go in.`,
      "If they aren't breathing normally, start CPR: 2 rescue breaths, then 30 hard, fast chest compressions. Repeat until help arrives.",
      "If they are breathing, lay them on their side and keep them warm.",
      "Anyone who was rescued, or keeps coughing or is drowsy afterward, needs emergency care from a doctor, even if they seem fine. For a pet, call an emergency vet.",
    ],
  },
  entrapment: {
    title: "Trapped by a drain",
    steps: [
      "Turn the pump off now, at its switch or the breaker.",
      `Call ${EMERGENCY_LINE}, and keep their head above water.`,
      "Don't pull straight up. Slide your fingers under them to break the seal and roll them off. Cut trapped hair.",
      "Start CPR if they aren't breathing. Get medical care even if they seem fine, and keep everyone out until the drain cover is fixed.",
    ],
  },
  electric: {
    title: "Electric shock or tingling",
    steps: [
      "Turn the power off at the breaker now. Everyone must get out of the water, without touching metal ladders or rails.",
      "Don't go in to help anyone until the power is off.",
      `If anyone was shocked, call ${EMERGENCY_LINE}. Start CPR if they aren't breathing.`,
      "Stay out until a licensed electrician has found and fixed the fault.",
    ],
  },
  swallowed: {
    title: "Swallowed a chemical",
    steps: [
      `Call ${POISON_LINE} now, even if they seem fine. For trouble breathing or swallowing, or collapse, call ${EMERGENCY_LINE}.`,
      "Do not induce vomiting, and don't try to neutralize it.",
      "Rinse the mouth. Give a few sips of water only if they are awake and can swallow. Keep the container and its label at hand.",
      "For a pet, call your vet or an animal poison line (1-888-426-4435 in the US) now.",
    ],
  },
  eyes: {
    title: "Chemical in the eyes",
    steps: [
      "Rinse the eye now with clean running water, and keep flushing for at least 15 minutes with the lids held open.",
      "Take contact lenses out as you rinse. Don't rub, and use no drops.",
      `Call ${POISON_LINE} while you rinse, then get urgent medical care from a doctor.`,
      `For severe pain or any change in sight, call ${EMERGENCY_LINE}.`,
    ],
  },
  skin: {
    title: "Chemical on the skin",
    steps: [
      "Rinse the skin now with plenty of running water, and keep flushing for at least 15 minutes. Brush dry powder off first.",
      "Remove splashed clothing and jewelry as you rinse. Put no cream or other chemical on it.",
      `For pain, redness or blisters, call ${POISON_LINE} or get medical care from a doctor.`,
      `For a large or deep burn, or one on the face, call ${EMERGENCY_LINE}.`,
    ],
  },
  mixed: {
    title: "Chemicals mixed or reacting",
    steps: [
      "Get everyone away and into fresh air now, upwind. The gas is toxic, and the mix can catch fire or explode.",
      `From a safe distance, call ${EMERGENCY_LINE}.`,
      "Leave it where it is. Don't open, cover or move it, and don't add anything to it or use an extinguisher.",
      `Anyone coughing or short of breath needs emergency care. For other exposure, call ${POISON_LINE}.`,
    ],
  },
  inhaled: {
    title: "Breathed in fumes",
    steps: [
      "Get to fresh air now, sit upright and rest. Don't go back in.",
      `For trouble breathing, wheezing, a tight chest or a cough that won't stop, call ${EMERGENCY_LINE}.`,
      `Otherwise call ${POISON_LINE}. Rinse stinging eyes or skin with water for 15 minutes.`,
      "Symptoms can get worse hours later. Get medical care if they do.",
    ],
  },
  overheated: {
    title: "Faint or overheated",
    steps: [
      "Get out of the water now, with help, and lie down somewhere cool.",
      `For fainting, confusion, chest pain or vomiting, call ${EMERGENCY_LINE}. Start CPR if they aren't breathing.`,
      "Cool the skin with wet towels, and give sips of water only if they are fully awake.",
      "Get medical care if it hasn't passed in 15 minutes.",
    ],
  },
  infection: {
    title: "Fever or cough days after a soak",
    steps: [
      `See a doctor today. For shortness of breath, chest pain or confusion, call ${EMERGENCY_LINE}.`,
      "Tell them about the hot tub or pool. It could be Legionnaires' disease, a pneumonia that needs antibiotics.",
      "Keep everyone out, with the jets off, until it has been drained, cleaned and sanitized.",
    ],
  },
  injury: {
    title: "Badly hurt or suddenly ill",
    steps: [
      `Call ${EMERGENCY_LINE} now, and keep their face out of the water.`,
      "After a dive or a blow to the head, hold the head and neck still, and move them only if they are in danger.",
      "Press firmly on any bleeding. Start CPR if they aren't breathing normally.",
    ],
  },
  gas: {
    title: "Gas or exhaust from the heater",
    steps: [
      "Get everyone away and into fresh air now. Don't light anything or touch any switch. Shut off the gas supply only if its valve is well clear of the smell.",
      `From a safe distance, call your gas company's emergency line, or ${EMERGENCY_LINE}.`,
      "Headache, dizziness or nausea near a heater can be carbon monoxide, which has no smell. Get emergency care.",
      "Leave the heater off until a licensed technician has checked it.",
    ],
  },
  exposed: {
    title: "Unwell after being near a chemical",
    steps: [
      `Get away from it and into fresh air. For trouble breathing, collapse or severe pain, call ${EMERGENCY_LINE}.`,
      "On skin or in the eyes: remove splashed clothing, and rinse with running water for at least 15 minutes.",
      "If any may have been swallowed, rinse the mouth and do not induce vomiting.",
      `Call ${POISON_LINE} or a doctor now with the label at hand, even if they seem fine. For a pet, call your vet.`,
    ],
  },
};

export const firstAidText = (emergency: Emergency) => FIRST_AID[emergency].steps.join("\n");
