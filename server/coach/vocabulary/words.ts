/** Words that say nothing about a question's topic. */
export const FILLER = `a, about, actually, advice, afternoon, again, ago, all, almost, already, also, am, an, and,
  another, any, anybody, anymore, anyone, anything, anyway, apparently, appreciate, are, arent, around, as, ask, at,
  back, backyard, basically, be, because, been, being, bit, bob, both, bother, brother, bunch, but, by, came, can,
  cannot, cant, come, confused, could, couple, curious, deal, did, didnt, do, does, doesnt, doing, done, dont, dumb,
  each, either, else, even, ever, every, everyone, exactly, explain, few, find, fix, for, found, friend, from, get,
  getting, give, go, goes, going, gone, gonna, good, got, gotten, guess, guy, had, happen, has, have, havent, having,
  he, hear, heard, hello, help, her, here, hey, hi, him, his, hmm, honestly, how, hows, husband, i, id, idea, if, im,
  in, into, is, isnt, issue, it, its, ive, just, kind, kinda, know, lately, let, like, little, lol, look, lot, made,
  make, many, may, maybe, me, might, mine, more, most, much, must, my, myself, necessary, need, neighbor, no, not,
  notice, now, of, oh, ok, okay, on, one, only, onto, or, other, our, out, over, please, possible, pretty, probably,
  problem, put, question, quick, quite, really, recently, said, saw, say, see, seem, she, should, shouldnt, since, so,
  some, somebody, someone, something, sorry, sort, still, stuff, suddenly, super, suppose, sure, take, tell, than,
  thank, that, thats, the, their, them, then, there, theres, these, they, thing, think, this, those, though, thought,
  tip, to, today, told, too, totally, try, ugh, up, us, use, very, want, was, wasnt, way, we, weird, well, went, were,
  weve, what, whats, when, where, whether, which, while, who, whole, wife, will, with, wonder, wont, would, yeah, yes,
  yesterday, yet, you, your, two, three, four, five, six, ten, between, whos, least, anyways, wanna, gotta, dear,
  never, always, everything, everybody, nobody, right, until, once, clue, hate, love, theyre, youre, ill, itll, hasnt,
  wouldnt, couldnt, theyve, app`;

/** Filler too, which the English word list lacks. */
export const NAMES = `mon, tues, weds, thurs, fri, monday, tuesday, wednesday, thursday, friday, saturday, sunday,
  january, february, march, april, june, july, august, september, october, november, december, texas, arizona, florida,
  california, ohio, vegas, phoenix, canada, costco, walmart, amazon, lowes, depot, tbh, btw, idk, omg, fyi, asap`;

/** Shorthand and other spellings, with the words that the notes use. */
export const RESPELLINGS: Record<string, string> = {
  abt: "about",
  b4: "before",
  colour: "color",
  diarrhoea: "diarrhea",
  eli5: "explain",
  faeces: "feces",
  fibreglass: "fiberglass",
  grey: "gray",
  hr: "hour",
  hrs: "hours",
  hw: "how",
  litre: "liter",
  litres: "liters",
  loosing: "losing",
  mould: "mold",
  odour: "odor",
  pls: "please",
  plz: "please",
  r: "are",
  rn: "now",
  shud: "should",
  thx: "thanks",
  thru: "through",
  til: "until",
  till: "until",
  tho: "though",
  min: "minutes",
  mins: "minutes",
  secs: "seconds",
  shld: "should",
  tmrw: "tomorrow",
  u: "you",
  ur: "your",
  wat: "what",
  wats: "whats",
  wen: "when",
  wht: "what",
  wut: "what",
  y: "why",
};

export const SIGNS: Record<string, string> = {
  "°": "degrees",
  "->": "to",
  "→": "to",
  ">": "over",
  "+": "by",
  "per ppm": "by 1 ppm",
};

/** Words whose stems would collide with another word's: "chlorinator" is not "chlorine". */
export const UNSTEMMED = `chlorinator, generator, leaves, sparkling, stripped, alkaline, mining, acidic, acidity,
  hardness, evening, winterize, droppings, bumps, lightening, oxidizer, clouded, news, animal`;

/** Forms that the stemmer doesn't bring to their verb's stem. */
// prettier-ignore
export const ODD_STEMS: Record<string, string> = {
  added: "add", adding: "add", blew: "blow", blown: "blow", bought: "bui", kept: "keep", ran: "run", spilt: "spill",
  dusty: "dust", powdery: "powder", bubbly: "bubbl", wrinkly: "wrinkl",
};

/** Words that alone show that a question is about pool care, besides the names of readings and products. */
export const POOL_CARE = `acid, algae, algaecide, backwash, cartridge, chemical, clarifier, csi, de, feeder, filter,
  flocculant, heat pump, heater, impeller, liner, multiport, phosphate, plaster, pump, reagent, salt cell, saltwater,
  sanitizer, sequestrant, shock, skimmer, strip, tds, variable speed, waterline, fiberglass, gauge, gfci, slam, prime,
  legionella, strainer, weir, oclt, flo, baquacil, polaris, intex, bestway, hayward, pentair, jandy, raypak, chemistry,
  biofilm`;

/** Words that pool questions share with many others. */
export const NEAR_POOLS = `pool, deep end, hot tub, water, swim, soak, salt, temperature, calcium, tablet, test, robot,
  jet, return, valve, basket, motor, ladder, tile, green, cloudy, foam, lightning, storm, winterize, freeze, poop,
  diarrhea, diaper, drain cover`;

/** Other fields that share words with ours. A question that names one is declined. */
export const OTHER_FIELDS = `billiard, snooker, bank|trick shot, pool table, cue, ball pool, 8 ball, eight ball,
  9 ball, play pool, game of pool, shoot pool, carpool, car pool, gene pool, mining, bitcoin, stock market, invest,
  lottery, betting, office pool, liquidity, thread pool, connection pool, database, python, javascript, java, sql,
  instagram, spreadsheet, excel, laptop, ipad, aquarium, fish tank, goldfish, koi, reef, tomato, houseplant,
  hydroponic, soil ph, ph of soil, recipe, cook, cake, cookie, bread, pasta, steak, espresso, brew, boiling point,
  diet, calorie, burger, drink too much, sprinkler, spa day, supplement, reflux, heartburn, hyaluronic, folic,
  ibuprofen, aspirin, teeth, should i drink, sparkling water, bottled water, washing machine, refrigerator, fridge,
  furnace, air conditioner, kettle, mortgage, loan, tax, insurance, lawyer, movie, song, playlist, poem, haiku, joke,
  essay, homework, translate, president, election, capital, olympic, freestyle, learn to swim, lose weight,
  cost to build, cost to install, near me, periodic table, atomic, bleach my hair, dye my hair, fantasy football,
  tide pool`;

/** Things around the house and beyond. A question that names one is declined unless it also names a pool or tub. */
export const ELSEWHERE = `car, engine, tire, bike, battery, computer, phone, iphone, android, wifi, password, email,
  fish, soil, garden, plant, lawn, house, laundry, shirt, jeans, attic, ceiling, gutter, grill, juice, my oil,
  yard work, dishwasher, oven, toilet, shower, sink, bathroom, kitchen, faucet, carpet, basement, sump, water heater,
  drinking water, tap water, coffee, chicken, dinner, lunch, pizza, food, hotel, flight, restaurant, football, soccer,
  basketball, ocean, sea, lake, river, beach, blood pressure, woman, body, bad|good for you, stomach`;
