import { Platform, Text } from "react-native";
import { FRACTION_GAP } from "@/constants/typography";

const FRACTIONS = "¼½¾⅓⅔⅛⅜⅝⅞";
const DIGIT = `[\\d${FRACTIONS}]`;
const SYMBOLS = "AM|PM|ppm|mL|L|(?:US |UK )?gal|(?:fl )?oz|lb|kg|g|tsp|tbsp|ft|cm|mm|m|°C|°F|min|h";
const NOUNS = "jug|bag|cup|tablet|teaspoon|tablespoon|minute|hour|day|week";

/** What follows the first number in "2.65 L", "12:43 PM", "7.2–7.8", "1 of 3" or a phone number, and any "·". */
const FIGURE_TAIL = new RegExp(
  `(?<=${DIGIT})((?:(?:–|-|(?<=\\d) of )\\d[\\d.,]*| (?:${SYMBOLS}|(?:${NOUNS})s?)\\b| ·){1,3})`,
);
const DIGIT_BEFORE_FRACTION = new RegExp(`(\\d)(?=[${FRACTIONS}])`);

/** Spaces "2½" out without adding a character, so that it is still read and copied as one number. */
const withFractionGaps = (text: string, fontSize: number) =>
  text.split(DIGIT_BEFORE_FRACTION).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={{ letterSpacing: fontSize * FRACTION_GAP }}>
        {part}
      </Text>
    ),
  );

/** Keeps each figure on one line. A browser can be told to; a phone takes no-break characters. */
export const typeset = (text: string, fontSize: number) =>
  text.split(FIGURE_TAIL).map((part, index) => {
    if (index % 2 === 0) return withFractionGaps(part, fontSize);
    if (Platform.OS !== "web") return part.replaceAll(" ", "\u00a0").replace(/[–-]/g, "$&\u2060");
    return (
      <Text key={index} numberOfLines={1}>
        {part}
      </Text>
    );
  });
