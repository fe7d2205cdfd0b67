/** Words that alone show that a question is about pool care, besides the names of readings and products. */
export const POOL_CARE = `acid, algae, algaecide, backwash, cartridge, chemical, clarifier, csi, de, feeder, filter,
  flocculant, heat pump, heater, impeller, liner, multiport, phosphate, plaster, pump, reagent, salt cell, saltwater,
  sanitizer, sequestrant, shock, skimmer, strip, tds, variable speed, waterline, fiberglass, gauge, gfci, slam,
  legionella, strainer, weir, oclt, flo, baquacil, polaris, intex, bestway, hayward, pentair, jandy, raypak, chemistry,
  biofilm, gelcoat, kreepy, astral, dpd, oto, polyquat`;

/** Words that hardly any other field uses, unlike "pump", "pH" or "bleach". */
export const ONLY_POOLS =
  "pool, hot tub, chlorine, bromine, cya, alkalinity, skimmer, backwash, algae, algaecide, deep end";

/** Words that pool questions share with many others. */
export const NEAR_POOLS = `pool, deep end, hot tub, water, swim, soak, salt, temperature, calcium, tablet, test, robot,
  jet, return, valve, basket, motor, ladder, tile, green, cloudy, foam, lightning, storm, winterize, freeze, poop,
  diarrhea, diaper, drain cover, jug, granule, coping, suction, ppm, refill, prime`;

/** Other fields that share words with ours. A question that names one is declined. */
export const OTHER_FIELDS = `billiard, snooker, bank|trick shot, pool table, cue, ball pool, 8 ball, eight ball, 9 ball,
  play pool, game of pool, shoot pool, carpool, car pool, gene pool, mining, bitcoin, stock market, invest, lottery,
  betting, office pool, liquidity, thread pool, connection pool, database, python, javascript, java, sql, instagram,
  spreadsheet, excel, aquarium, fish tank, goldfish, koi, reef, tomato, houseplant, hydroponic, soil ph, ph of soil,
  recipe, cookie, bread, pasta, espresso, brew, boiling point, diet, calorie, drink too much, spa day, supplement,
  reflux, heartburn, hyaluronic, folic, ibuprofen, aspirin, teeth, should i drink, sparkling water, bottled water,
  refrigerator, furnace, air conditioner, mortgage, loan, tax, insurance, lawyer, song, playlist, poem, haiku, joke,
  essay, translate, president, election, capital, olympic, freestyle, learn to swim, lose weight, cost to build,
  cost to install, near me, periodic table, atomic, bleach my hair, dye my hair, fantasy football, tide pool, hvac,
  breast pump, fuel pump, oil filter, eyeliner, eye liner, cell phone, keurig, sourdough, muffin, tylenol, cholesterol,
  water polo, backstroke, breaststroke, butterfly stroke, passport, resume, cover letter, horoscope, limerick, salary,
  home value, resale, vote, betta, brita, xbox, playstation, pool stick, prime minister, netflix,
  should i walk|eat|sleep, selfie, deadpool, whirlpool fridge|washer|dryer, uric, amino, salicylic, glycolic, lactic,
  stomach acid, acid trip|house|rain, vinyl record, vinyl flooring, healthier, public pool .. open|close,
  shock my|a|the well, ph of coke|shampoo|blood|milk|lemon|urine|skin, # times #, drink more water,
  toxic|culture|septic shock, dark|talent|prize|dating pool, robot vacuum ... pet|carpet|hardwood, photoshop, snapchat,
  spam, gmail, stem|blood|fuel cell, to pool money, pool our|your money, dyson, roomba, f150, shock absorber,
  shocks and struts, replace .. shocks, bleach for|in .. laundry|wash|whites, which|what|best tablet .. buy,
  stock|stocks to|should`;

/** Things around the house and beyond. A question that names one must show that it is about a pool. */
export const ELSEWHERE = `car, engine, tire, bike, battery, computer, phone, iphone, android, wifi, password, email,
  fish, soil, garden, plant, lawn, house, laundry, shirt, jeans, attic, ceiling, gutter, grill, juice, my oil,
  yard work, dishwasher, oven, toilet, shower, sink, bathroom, kitchen, faucet, carpet, basement, sump, water heater,
  drinking water, tap water, coffee, chicken, dinner, lunch, pizza, food, hotel, flight, restaurant, football, soccer,
  basketball, ocean, sea, lake, river, beach, blood pressure, woman, body, bad|good for you, stomach, cook, cake,
  burger, movie, homework, fridge, washing machine, kettle, steak, laptop, ipad, sprinkler, truck, motorcycle, rv,
  boat, plane, radiator, transmission, router, printer, internet, tv, camera, roof, drywall, driveway, pantry, bedroom,
  couch, sofa, rug, mattress, bathtub, dryer, microwave, fireplace, chimney, pond, orchid, cactus, vegetable, compost,
  turkey, brine, egg, rice, sauce, tea, cheese, bake, margarita, knee, tooth, pill, medicine, workout, allergy, tattoo,
  makeup, guitar, golf, tennis, baseball, boss, exam, septic, college, hoodie, sweater, dress, shoe, ac, driving,
  breed, wedding`;
