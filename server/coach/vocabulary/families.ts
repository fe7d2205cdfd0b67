const AROUND_POOLS = {
  stingingInsects: `bee wasp hornet yellowjacket honeybee bumblebee bumble dauber beehive beekeeper beekeeping apiary
    apiarist stinger swarm pollinator honeycomb`,
  waterBugs: `bug insect beetle backswimmer boatman boatmen strider skater waterbug springtail thrip gnat midge ant
    termite earwig roach cockroach spider centipede millipede moth mayfly dragonfly horsefly housefly lovebug ladybug
    ladybird junebug stinkbug pillbug woodlouse woodlice cicada grasshopper locust aphid caterpillar scorpion whirligig
    crawly earthworm weevil lanternfly`,
  mosquitoes: `mosquito mozzie mossie skeeter larva larvae pupa pupae wriggler wiggler larvicide bti methoprene zika
    dengue malaria nile chikungunya aedes culex bloodworm`,
  amphibians: `frog toad tadpole bullfrog treefrog froglet toadlet frogspawn spawn polliwog pollywog newt salamander
    amphibian croak ribbit peeper bufo froglog froggy`,
  smallWildAnimals: `mouse mice rat rodent squirrel chipmunk vole mole shrew gopher groundhog woodchuck rabbit bunny
    hare possum opossum raccoon racoon skunk armadillo hedgehog muskrat nutria weasel mink badger fox coyote deer fawn
    otter beaver bandicoot wallaby porcupine lizard gecko skink iguana snake varmint critter wildlife`,
  carcasses: `carcass carcase corpse carrion roadkill decompose decomposition putrefy maggot deceased perish cadaver
    skeleton rigor mortis`,
  birds: `bird duck duckling mallard goose geese gosling swan pigeon seagull gull crow raven grackle starling sparrow
    blackbird magpie heron egret ibis pelican cockatoo lorikeet peacock waterfowl fowl vulture buzzard finch robin guano
    roost feather`,
  faeces: `poop poo poopy feces faeces fecal faecal turd stool diarrhea diarrhoea diarrea excrement defecate bowel shart
    dookie doody caca scat dung`,
  diapers: `diaper nappy pampers huggies pullup swimmies potty incontinent incontinence untrained luvs iplay swimpants
    colostomy ostomy stoma`,
  urine: `pee wee urine urinate urination piss tinkle piddle widdle uric urea bladder peepee weewee whiz`,
  vomitAndBlood: `vomit puke barf upchuck chunder spew hurl regurgitate spitup bile retch blood bleed bled nosebleed
    menstrual menstruate`,
  pets: `dog puppy pup doggy doggo pooch mutt hound canine cat kitten kitty feline pet labrador retriever poodle doodle
    labradoodle goldendoodle cockapoo spaniel terrier beagle bulldog frenchie pug husky collie shepherd dachshund
    chihuahua corgi rottweiler doberman pitbull staffy schnauzer yorkie maltese mastiff greyhound whippet dalmatian
    kelpie heeler newfoundland paw vet veterinarian`,
  treeLitter: `leaf leaves twig acorn pinecone catkin seedpod frond petal blossom foliage samara gumnut conker husk
    berry mulberry mulch tannin oak maple pine birch sycamore willow elm poplar eucalyptus jacaranda magnolia myrtle
    mesquite walnut pecan hickory beech spruce fir sweetgum bougainvillea chestnut`,
  pollen: `pollen pollinate pollination ragweed catkin cottonwood wattle juniper cedar hayfever goldenrod rapeseed
    canola dandelion tassel allergen`,
  dust: `dust dusty haboob sandstorm duststorm saharan sahara calima silt sawdust topsoil windblown windborne demolition
    quarry excavation`,
  wildfire: `wildfire bushfire brushfire grassfire firestorm ash ashy ashfall soot sooty ember cinder smoky retardant
    fallout volcano volcanic aqi smog bonfire campfire`,
  greenShades: `green greenish greeny emerald jade olive chartreuse seafoam teal pea swamp swampy bog boggy shrek kermit
    hulk grinch verdant pistachio mossy marsh bayou`,
  yellowShades: `yellow yellowish yellowy mustard mustardy dijon ochre ocher khaki turmeric saffron canary buttery
    flaxen sallow`,
  brownAndRust: `brown brownish browny rust rusty orange orangey orangish amber reddish russet sepia bronze caramel
    auburn tawny terracotta mahogany umber iron ferrous ferric rebar`,
  darkSpots: `black blackish inky tar tarry charcoal ebony freckle speckle dot mottle peppercorn cyanobacteria pinhead
    sooty`,
  stains: `stain discolor discolour discoloration discolouration blotch splotch smudge streak blemish tarnish ascorbic
    oxalic citric stainfree`,
  slime: `slime slimy biofilm goo gooey goop goopy gloop gunk gunky gunge mucus snotty gelatinous stringy sludge mold
    mould moldy mouldy fungus pinkish serratia ahhsome`,
  murkyLook: `cloudy cloudiness murky murk murkiness hazy haze haziness milky milkiness foggy turbid turbidity opaque
    dull dingy misty soupy whitish grayish greyish lackluster lacklustre translucent dishwater`,
  foam: `foam foamy froth frothy suds sudsy lather soapy defoamer antifoam defoam surfactant meringue cappuccino spume`,
  oilyResidue: `oily grease greasy sheen slick scum scummy grime grimy iridescent filmy waxy sunscreen sunblock suncream
    suntan spf lotion tanner vaseline enzyme scumbag scumbug tideline`,
  bathProducts: `epsom aromatherapy lavender fragrance perfume radox lush bubblebath bathbomb bodywash shampoo soap
    peppermint chamomile jasmine sandalwood patchouli olbas vicks insparation spazazz fizzer`,
  scaleDeposits: `scale limescale scaly calcify calcification calcite crust crusty encrust nodule efflorescence
    stalactite barnacle descale descaler decalcify chalky pumice sandpaper sandpapery`,
  badSmells: `musty mildew mildewy dank earthy sulfur sulphur sulfide sulphide eggy rotten sewer fishy funky putrid
    rancid stale stench pong fetid manky skunky`,
  smellWords: `smell smelly odor odour stink stinky stank reek whiff pungent aroma stench bleachy waft overpowering`,
  noises: `noise noisy loud screech squeal squeak shriek whine grind rattle rumble growl groan hum buzz clunk clank
    clatter thump thud whir whirr howl roar chatter vibrate vibration racket din deafening decibel shudder judder`,
  skinBurns: `burn burnt blister scald sear singe caustic peel forearm wrist knuckle fingertip shin ankle barehanded
    blanch`,
  skinRashes: `rash itch itchy itchiness hives welt pimple pustule folliculitis dermatitis eczema psoriasis urticaria
    chafe chapped blotchy armpit torso groin hydrocortisone calamine antihistamine benadryl`,
  breathingSymptoms: `breathe breathless breathlessness wheeze wheezy cough gasp inhale inhalation lung lungful hoarse
    rasp raspy airway windpipe respiratory bronchial inhaler albuterol ventolin suffocate shortness tightness fume vapor
    vapour noseful`,
  sightSymptoms: `eye eyelid eyesight cornea corneal retina vision blurry blur bloodshot squint blind blindness eyewash
    eyedrop visine conjunctivitis pinkeye ocular optometrist ophthalmologist optician`,
  earSymptoms: `ear earache eardrum earplug earwax eardrop earlobe otitis externa tinnitus muffled audiologist ent deaf
    aural`,
  swallowing: `swallow ingest ingestion gulp sip swig chug guzzle slurp drank lick nibble chew gnaw munch mouthful ate
    eaten gobble devour ipecac`,
  germs: `germ bacteria bacterial virus viral pathogen parasite microbe cryptosporidium giardia norovirus rotavirus
    ecoli coli coliform shigella salmonella hepatitis gastro gastroenteritis dysentery cholera leptospirosis waterborne
    tummy`,
  contagiousAndWounds: `contagious infectious chickenpox measles mumps impetigo ringworm molluscum verruca wart scabies
    lice shingles herpes strep mrsa staph covid stitch suture incision wound scab tattoo piercing surgery biopsy ulcer
    bandage`,
  feverIllness: `legionella legionnaire legionellosis pontiac pneumonia fever feverish flu fluey influenza achy shivery
    rigors malaise bronchitis phlegm mycobacterium`,
  amoeba: `amoeba ameba amoebae amoebic amebic naegleria fowleri meningitis encephalitis meningoencephalitis
    acanthamoeba brain nasal nostril sinus`,
  chronicConditions: `heart cardiac angina afib arrhythmia pacemaker stent hypertension hypotension cardiologist
    cardiovascular diabetes diabetic epilepsy epileptic copd dialysis kidney neuropathy parkinson sclerosis lupus chemo
    chemotherapy immunocompromised varicose thrombosis aneurysm pregnant pregnancy trimester ivf postpartum fertility`,
  medicines: `medication medicine meds prescription warfarin coumadin eliquis xarelto anticoagulant insulin metformin
    metoprolol atenolol lisinopril losartan amlodipine statin diuretic nitroglycerin sedative tranquilizer
    antidepressant xanax valium ambien oxycodone opioid codeine tramadol gabapentin painkiller nyquil viagra`,
  alcohol: `alcohol booze beer wine champagne prosecco cocktail margarita vodka whisky whiskey bourbon gin rum tequila
    liquor lager cider tipsy drunk intoxicated hungover hangover cannabis marijuana edible nightcap`,
  faintness: `faint dizzy dizziness lightheaded woozy giddy groggy drowsy swoon keel clammy nauseous nausea queasy
    heatstroke sunstroke hyperthermia dehydrate dehydration exhaustion palpitation unsteady vertigo syncope
    disoriented`,
  drowning: `drown unconscious unresponsive lifeless motionless limp cpr resuscitate resuscitation revive compression
    defibrillator aed pulseless facedown rescue flail thrash`,
  injuries: `injure injury concussion fracture sprain dislocate gash laceration spinal spine skull paralyze paralyse
    paralysis seizure convulse convulsion anaphylaxis epipen impale bruise slur whiplash`,
  emergencyHelp: `ambulance paramedic emergency hospital ems emt medic triage doctor nurse pediatrician paediatrician
    clinic physician hotline antidote`,
  roughPlay: `horseplay roughhouse wrestle cannonball backflip somersault cartwheel bellyflop headfirst dive handstand
    piggyback hyperventilate freedive apnea breathhold marco mermaid trampoline dare`,
  smallChildren: `toddler child children kid kiddo tot preschooler kindergartner youngster grandchild grandchildren
    grandkid grandson granddaughter niece nephew tyke littlie bairn tween daughter son`,
  babies: `baby infant newborn bub bubba preemie neonate grandbaby infancy babe breastfed teething unvaccinated stroller
    pram`,
  elderly: `elderly elder senior grandma grandpa grandmother grandfather granny grandad granddad gran nan nana
    grandparent pensioner retiree geriatric frail dementia alzheimer octogenarian`,
  barriers: `fence gate latch barrier enclosure railing balustrade picket paling padlock deadbolt hinge alarm childproof
    babyproof unfenced climbable foothold chainlink magnalatch poolguard wrought slat unlatched`,
  entrapment: `entrapment entrap entangle entanglement tangle snag pinned ponytail braid pigtail drawstring vgb vgba
    svrs antivortex unblockable evisceration disembowel hickey graeme`,
  brokenGlass: `shard sliver shatter smash splinter fragment glassware wineglass tumbler goblet flute stemware pyrex
    crockery decanter carafe tempered smithereens`,
  chemicalReaction: `react reaction fizz sizzle hiss smolder smoulder crackle erupt explode explosion combust combustion
    fume billow plume exothermic detonate fireball spatter effervesce seethe`,
  protectiveGear: `glove goggle respirator mask apron ppe nitrile latex visor faceshield gauntlet coverall facepiece
    eyewear facemask`,
  foodContainers: `tupperware rubbermaid ziploc ziplock baggie jar mason thermos flask canteen lunchbox mug sippy
    pitcher gatorade powerade lemonade sprite fanta pepsi snapple koolaid decant unlabeled unlabelled unmarked relabel
    repackage`,
  fuelsAndFlammables: `gasoline petrol diesel kerosene paraffin fuel turpentine turps solvent acetone naphtha methylated
    meths butane flammable combustible briquette firelighter kindling firework varnish lacquer aerosol jerrycan
    fertilizer fertiliser pesticide`,
  householdCleaners: `ammonia windex lysol pinesol fabuloso dettol ajax comet cif clr viakal drano oxiclean tilex harpic
    domestos febreze detergent degreaser vinegar lye limeaway cillit zoflora`,
  storagePlaces: `storage shed garage basement cellar attic loft closet cupboard cabinet shelf shelves locker pantry
    crawlspace carport outbuilding workshop storeroom barn poolhouse deckbox keter suncast tote stow stash stockpile`,
  transporting: `transport trunk backseat footwell hatchback sedan suv minivan ute pickup tailgate cargo haul bungee
    errand passenger`,
  spills: `spill spilt spillage topple overturn upend rupture dustpan mop broom splatter absorbent vermiculite slop
    strewn`,
  disposal: `dispose disposal discard trash garbage rubbish dumpster landfill recycle hazmat hhw curbside kerbside
    unwanted leftover surplus wheelie`,
  expiry: `expire expiry expiration outdated potency potent degrade shelflife unopened freshness spoil deteriorate
    weaken stale viable`,
  electricalTrips: `breaker gfci gfi rcd rcbo elcb mcb afci fuse fusebox subpanel switchboard circuit amperage amp
    overload`,
  electricalParts: `wire wiring rewire cord cable conduit receptacle socket junction transformer volt voltage
    electrician electrical bonding splice fray bulb niche fixture flicker powerline`,
  electricShock: `tingle tingly zap jolt electrocute electrocution electrify prickle numb numbness zing energize
    energise twitch stray`,
  powerCuts: `outage blackout brownout powercut powerless loadshedding unpowered downed lineman linemen psps ercot
    substation genset powerline`,
  gasDanger: `propane lpg methane monoxide mercaptan flue exhaust chimney backdraft downdraft detector ventilation
    unvented gasline fitter`,
  gasHeaters: `burner igniter ignitor ignition ignite pilot relight thermocouple thermopile flame btu exchanger raypak
    mastertemp jxi lxi laars minimax rheem lochinvar rollout firebox`,
  heatPumps: `heatpump compressor evaporator condenser refrigerant freon defrost condensate condensation aquacal
    ultratemp heatpro madimack thermeau gulfstream fibropool evoheat`,
  pumpParts: `impeller impellor diffuser volute capacitor bearing shaft rotor stator armature motor strainer horsepower
    whisperflo superflo tristar maxflo dynamo flopro optiflo`,
  variableSpeed: `vsp vfd rpm intelliflo ecostar epump variable multispeed inverter watt wattage kwh kilowatt gpm gph
    turnover`,
  plumbing: `pipe pipework plumbing pvc union coupling elbow gasket oring flange bulkhead teflon plumber manifold nipple
    bushing`,
  leaks: `leak leaky leakage seep seepage drip dribble weep ooze trickle puddle soggy sodden pinhole hairline`,
  clogs: `clog unclog blockage unblock obstruct obstruction jam lodge wedge hairball wad matted lint restriction
    plunger`,
  filterMedia: `zeolite zeosand zeobrite silica lateral standpipe media afm vitroclean filterballs polysphere triton
    tagelus channeling mudball`,
  deFilters: `diatomaceous diatomite diatom perlite cellulose grid septum septa perflex fns precoat progrid kieselguhr
    celatom aquaperl`,
  cartridges: `cartridge pleat pleatco unicel filbur swimclear starclear reemay endcap polyester accordion concertina
    spunbond posiclear darlly cartrige`,
  cleanerBrands: `dolphin maytronics nautilus polaris kreepy krauly barracuda baracuda aiper beatbot wybot aquabot
    navigator tigershark aquanaut poolvergnuegen prowler poolvac seauto scuba robot robotic crawler sweeper`,
  saltCellBrands: `swg swcg intellichlor ichlor aquarite aquapure truclear turbocell tcell circupool autopilot aquatrol
    saltron chlormaker compupool solaxx watermaid saltmate chloromatic electrolysis electrode polarity`,
  saltKinds: `salt saltwater salinity saline salty brine nacl morton halite iodized iodised kosher himalayan prussiate
    seawater brackish`,
  inflatablePools: `intex bestway coleman funsicle polygroup easyset fastset flowclear krystal inflatable blowup kiddie
    kiddy paddling wading popup collapsible foldable deflate inflate`,
  hotTubBrands: `jacuzzi hottub spa whirlpool hotspring sundance caldera marquis softub saluspa layzspa lazyspa purespa
    mspa cleverspa beachcomber hydropool artesian thermospa calspa dreammaker nordic lifesmart aquarest balboa watkins
    swimspa`,
  errorCodes: `flo flc hfl ohh ohs sna snb err errorcode topside keypad thermistor sensor hilimit watchdog`,
  testKitBrands: `taylor lamotte colorq aquachek aquacheck palintest lovibond poollab waterguru iopool sutro ondilo phin
    hach hanna apera poolmaster tftestkits spintouch waterlink accublue photometer colorimeter`,
  testParts: `reagent titrant titrate titration dpd fas oto phenol comparator vial cuvette dropper pipette meniscus
    endpoint indicator speedstir dipstick litmus`,
  metals: `metal metallic copper iron manganese cobalt sequestrant sequester chelate chelator chelant hedp edta
    phosphonic culator metalfree borehole`,
  corrosion: `corrode corrosion corrosive galvanic anode sacrificial zinc stainless aluminum aluminium galvanized brass
    chrome handrail spall erode erosion`,
  hairColour: `blonde blond platinum highlights balayage hairdresser hairstylist stylist colorist salon tresses brunette
    towhead haired hair blondie`,
  plasterFinishes: `plaster replaster marcite gunite shotcrete pebbletec pebblesheen pebblecrete quartz quartzon
    aggregate resurface trowel etch pitted pockmark delaminate hydrazzo brite`,
  liners: `liner vinyl reline wrinkle crease pucker seam unibead overlap puncture rip torn brittle baggy ruck`,
  structure: `bulge buckle bow collapse sag tilt subside subsidence sinkhole heave structural upright buttress joist
    foundation balcony rooftop unlevel lopsided`,
  deckMaterials: `deck decking paver flagstone travertine limestone sandstone bluestone slate granite coping patio trex
    kooldeck masonry`,
  covers: `cover tarp tarpaulin blanket autocover looploc coverstar meyco reel grommet winch lifter uncover mesh
    katchakid covana`,
  bleachNames: `bleach clorox cloralen cloromax javex javel chlorox purex hasa splashless unscented germicidal carboy
    naocl chlorinol lavandina`,
  tabletFeeders: `puck tablet tab trichlor trichloro trichloroisocyanuric tcca floater feeder dispenser bobber inline
    brominator symclosene triclor trichlorinated`,
  acids: `acid muriatic muratic hydrochloric hcl bisulfate bisulphate sulfuric sulphuric sulfamic baume decreaser
    reducer lowerer acidify`,
  alkalisAndBorates: `bicarbonate bicarb carbonate nahco alkali buffer increaser borax borate boric boron tetraborate
    mule optimizer mannitol`,
  stabilizerNames: `stabilizer stabiliser stabalizer cya cyanuric isocyanuric cyanurate conditioner stabilize stabilise
    stabilization overstabilized overstabilised overstabilization sunshield`,
  clarifiers: `clarifier clarify floc flocculant flocculent flocculate flocculation coagulant coagulate alum chitosan
    polyacrylamide seaklear polysheen dropout`,
  algaecides: `algaecide algicide algecide algacide algaestat algistat polyquat quat ammonium benzalkonium adbac
    algimycin banish swimtrine poolrx`,
  otherSanitizers: `ozone ozonator ozonater ultraviolet uv uvc ionizer ioniser ionization floatron aop hydroxyl
    spectralight mineral silver magnapool`,
  biguanide: `baquacil baqua baquaspa biguanide phmb softswim revacil polyhexanide polyhexamethylene peroxide cdx
    aquasilk polyaminopropyl polyclear softsoak`,
  tripsAway: `vacation vacay holiday getaway honeymoon babymoon cruise abroad overseas travel roadtrip sabbatical
    deployment deploy absence absent unattended vacant unoccupied housesitter housesit snowbird backpacking safari`,
  gatherings: `party gathering barbecue barbeque bbq cookout potluck reunion birthday graduation wedding bachelorette
    sleepover playdate celebration celebrate bash shindig fiesta luau housewarming picnic guest visitor crowd host`,
  wetWeather: `rain rainy rainfall rainwater rainstorm downpour deluge drizzle cloudburst monsoon torrential drench
    squall raindrop soaker`,
  bigStorms: `hurricane cyclone typhoon tornado twister gale windstorm derecho noreaster microburst hail hailstorm
    superstorm tempest landfall batten gust`,
  lightning: `lightning thunder thunderstorm thunderbolt thunderclap thunderhead thundercloud thundery thundershower
    thundersnow tstorm cumulonimbus supercell lightningbolt thunderous`,
  floods: `flood floodwater mud muddy mudslide landslide runoff stormwater sewage septic inundate washout silt creek
    levee culvert`,
  coldWeather: `freeze froze frozen frost frosty ice icy icicle snow snowy snowfall snowstorm blizzard sleet slush
    subzero subfreezing arctic polar frigid thaw windchill coldsnap`,
  hotWeather: `heatwave scorcher scorching sweltering blazing muggy humid sultry torrid searing midsummer stifling
    heatdome bathwater tepid lukewarm chiller`,
  forecasts: `weather forecast outlook meteorologist weatherman radar overcast sunny sunshine breezy windy humidity
    barometric dewpoint noaa accuweather`,
  winterClosing: `winterize winterise winterization winterisation overwinter hibernate hibernation mothball shutdown
    closedown decommission antifreeze glycol propylene gizzmo offseason dormant`,
  springOpening: `reopen dewinterize dewinterise unwinterize summerize summerise recommission springtime preseason
    easter memorial april march reactivate reawaken`,
  beginners: `beginner newbie noob newb novice rookie amateur newcomer clueless overwhelmed inexperienced inherit basics
    fundamentals primer dummies layman`,
  records: `history log logbook record diary journal entry trend chart graph timeline recap stats statistics average
    tally cumulative previous`,
  measures: `teaspoon tablespoon tsp tbsp ounce oz gram kilogram milliliter millilitre cupful capful spoonful scoop pint
    quart weigh premeasure`,
  poolShapes: `rectangle rectangular oval circular freeform kidney octagon octagonal oblong grecian lagoon diameter
    radius circumference dimension cubic gallonage capacity width`,
};

const OTHER_FIELDS = {
  dishes: `recipe pizza pasta spaghetti lasagna risotto burger taco burrito sandwich salad curry stew casserole omelette
    omelet pancake waffle muffin cookie brownie cupcake cheesecake pie pastry scone sourdough bread bagel sushi ramen
    dumpling steak brisket meatball meatloaf bacon sausage pork beef lamb tofu guacamole hummus dessert pudding fudge
    pretzel`,
  cooking: `cook cookbook chef cuisine roast fry saute simmer braise poach marinate marinade knead dough batter flour
    yeast butter cheese garlic onion potato rice quinoa lentil chickpea broccoli sauce gravy cinnamon oregano skillet
    wok saucepan crockpot ferment kombucha sauerkraut kimchi espresso latte smoothie restaurant takeout`,
  vehicles: `car motorcycle motorbike moped scooter bicycle tire tyre brake clutch transmission gearbox alternator
    radiator carburetor muffler windshield windscreen wiper headlight bumper dashboard odometer mileage coolant
    sparkplug airbag dealership dmv toyota honda ford chevy chevrolet nissan subaru mazda hyundai kia bmw audi mercedes
    volkswagen tesla jeep corolla camry civic prius`,
  devices: `computer laptop macbook chromebook desktop iphone ipad android airpods headphone earbud printer keyboard
    router modem wifi ethernet vpn browser gmail email password antivirus malware usb hdmi ssd cpu gpu microsoft linux
    ubuntu alexa siri kindle facebook instagram tiktok snapchat twitter whatsapp youtube`,
  programming: `python javascript typescript java kotlin golang php html css sql postgres mysql regex json api github
    git docker kubernetes compiler debug algorithm recursion array database spreadsheet excel powerpoint photoshop
    wordpress website software programmer chatgpt`,
  money: `mortgage refinance loan debt credit tax irs invest investment investor dividend portfolio etf nasdaq bitcoin
    ethereum cryptocurrency blockchain nft forex pension annuity ira roth superannuation retirement inflation recession
    salary paycheck payroll accountant bankruptcy overdraft venmo paypal currency lottery tariff`,
  sport: `football soccer basketball baseball softball hockey tennis golf rugby badminton pickleball lacrosse ufc nba
    nfl mlb nhl fifa afl nascar superbowl wimbledon playoff championship tournament league quarterback touchdown
    goalkeeper offside referee lakers yankees celtics arsenal liverpool messi ronaldo lebron olympics`,
  cueGames: `billiard snooker cue cueball eightball nineball miscue baize refelt carom backspin poker blackjack roulette
    casino sweepstake wager bingo darts`,
  fitness: `workout gym cardio treadmill dumbbell barbell kettlebell deadlift squat pushup situp yoga pilates crossfit
    zumba marathon triathlon jog sprint bicep abs peloton freestyle backstroke breaststroke kickboard phelps ledecky`,
  school: `homework essay thesis dissertation exam quiz algebra geometry calculus trigonometry theorem pythagorean
    quadratic derivative integral physics biology photosynthesis mitosis meiosis geography grammar synonym adjective
    verb shakespeare literature university college scholarship tuition semester syllabus professor gpa translate spanish
    french german japanese`,
  trivia: `planet galaxy mars jupiter saturn asteroid astronaut nasa telescope eclipse dinosaur fossil pyramid pharaoh
    napoleon caesar einstein lincoln medieval renaissance empire continent population everest titanic philosophy
    religion bible mythology horoscope astrology tarot`,
  appliances: `dishwasher fridge refrigerator oven stove cooktop microwave toaster blender kettle keurig nespresso
    airfryer fryer dryer furnace boiler hvac aircon dehumidifier humidifier roomba dyson television tv doorbell
    sodastream brita maytag kenmore frigidaire kitchenaid`,
  homeDiy: `kitchen bathroom bedroom hallway staircase ceiling drywall sheetrock wallpaper baseboard carpet rug hardwood
    laminate countertop backsplash toilet showerhead sofa couch mattress duvet curtain wardrobe bookshelf ikea plywood
    carpentry woodworking spackle remodel decorate`,
  gardening: `horticulture tomato cucumber zucchini lettuce carrot basil herb tulip daffodil orchid hydrangea azalea
    peony dahlia hosta succulent cactus houseplant monstera bonsai seedling germinate prune repot compost perennial
    crabgrass reseed dethatch lawnmower hydroponic greenhouse trellis allotment`,
  fishkeeping: `aquarium fishtank fishbowl fishkeeping goldfish betta guppy tetra cichlid koi pleco discus angelfish
    clownfish gourami danio corydoras axolotl coral reef anemone aquascape aquaponics fluval seachem nitrite shrimp`,
  beauty: `makeup mascara eyeliner eyeshadow lipstick concealer manicure pedicure skincare retinol hyaluronic salicylic
    glycolic azelaic mandelic niacinamide serum botox exfoliate haircut hairstyle perm beard eyebrow cologne sephora
    fashion outfit jeans sneaker handbag`,
  diet: `diet dieting keto paleo vegan vegetarian calorie carb carbohydrate protein gluten lactose cholesterol nutrition
    nutritionist dietitian multivitamin probiotic creatine collagen omega folic metabolism bmi ozempic wegovy detox
    reflux heartburn antacid melatonin`,
  entertainment: `movie cinema netflix hulu hbo disney marvel pixar anime sitcom episode actor actress celebrity oscar
    grammy song lyric album playlist spotify singer rapper concert guitar piano ukulele chord karaoke beatles beyonce
    podcast novel author potter xbox playstation nintendo minecraft fortnite roblox pokemon zelda sims chess wordle
    sudoku crossword`,
  writing: `poem poetry haiku limerick sonnet rhyme joke riddle pun slogan caption screenplay fanfic fairytale eulogy
    proofread paraphrase paragraph blog tweet`,
  politics: `politics political politician president election electoral vote voter ballot senate senator congress
    parliament minister governor mayor democrat republican liberal tory trump biden obama putin ukraine russia israel
    gaza nato immigration abortion impeach referendum constitution socialism capitalism`,
  workAndLaw: `resume cv interview career promotion coworker colleague employer recruiter linkedin resign layoff
    freelance llc lawyer attorney lawsuit divorce custody alimony probate jury trademark copyright citizenship tinder`,
  tourism: `airline airfare airport passport visa itinerary layover luggage suitcase hostel sightseeing tourist museum
    souvenir expedia uber lyft amtrak paris tokyo rome london barcelona bali cancun dubai iceland italy japan portugal
    thailand disneyland`,
  crafts: `knit crochet sew embroidery quilt yarn origami pottery watercolor calligraphy scrapbook macrame cricut lego
    photography sketch etsy`,
};

/** Words that point the same way. What is learned of one carries over to the others, even if no example has them. */
export const WORD_FAMILIES: Record<string, string> = { ...AROUND_POOLS, ...OTHER_FIELDS };
