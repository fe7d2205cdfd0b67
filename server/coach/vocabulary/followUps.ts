export const UNIT_NAMES = "ounces|oz|cups|ml|liters|gallons|quarts|grams|pounds|lbs|kg|metric";

/** Asks for the reason or the working behind the last answer. */
export const WHY_SO = `^|but|ok|okay why|explain $, ^ how come|so $, ^ .. why not|though|so|that $,
  ^ .. why is|do that $, why that|so|this much|many|amount|little $, why .. jug|jugs|cups $, ^ are you sure $,
  ^ .. how did|do you get|know|calculate|work|figure|come .. that|this .. $, explain that|this $, explain|show .. math|calculation|formula|working $`;

export const HOW_MUCH_THEN = "{howmuch}, amount";

export const NOT_THIS_WATER = `if, say, suppose, pretend, were, would, {hottub}, his, her, hers, their, theirs,
  neighbors|friends|moms|mums|dads|parents|sisters|brothers`;

/** "Same but with 6%" asks the last question again, with one figure changed. */
export const AMENDED = `same, instead, redo, ^ .. what|how about, ^ .. if its|i|it, ^ .. make it|that, ^ .. meant,
  ^ and|but|now|ok|actually|sorry|no|with|using|for|in|to, ^ .. that in|with|for`;

/** All the topics, besides chemicals and units, that an amendment may hold. With any other it is a new question. */
export const AMENDING = `same, instead, redo, meant, ppm, point, level, reading, test, pool, water, target, goal, reach,
  hit, add, raise, lower, drop, bring, down, half, quarter, percent, strength, metric, fl, store, sell, buy, new, shock`;

/** "And pH?" asks the last question again, of something else. */
export const SAME_AGAIN = "^ and {dosed} $, ^ and the|my {dosed} $, ^ .. what|how about .. {dosed} $|instead";

export const ABOUT_THE_SAME = `^ how|what|can|should .. {lower}|{raise}|fix|add|test|prevent|stop|clean|kill|bring|get|of|causes {pronoun} $|up|down,
  ^ is {pronoun} .. bad|normal|high|low|problem $`;
