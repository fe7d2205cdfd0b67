/** The first full stop after about three lines of a phone, unless little is left. */
const LONG_ENOUGH = /(.{90,}?[^\d\s]\.) (?=[A-Z].{70})/g;

/** An answer's paragraphs, with the long ones broken between sentences. */
export const paragraphsOf = (text: string) => text.trim().replace(LONG_ENOUGH, "$1\n").split(/\n+/);
