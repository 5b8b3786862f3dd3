# Each key is a concept and lists the phrases that express it, in normalised words. The phrase
# syntax is described in phrases.py. A phrase inside a longer listed phrase does not count.

# Nappies and toileting
nappy: >
  nappy, nappies, wet/dry/soiled/dirty/his/her pull up/ups, pullup, pullups, pampers,
  bum/bottom/bums/butt change/changed/changes, change table/mat, fresh/clean bum/bottom, bums,
  poonami, blowout, blow out, poosplosion, pooplosion, poocano, 's pull up/ups,
  nappy round/run/rounds, all nappies, ('s/his/her) bum/bottom/butt/tush/bot, all the nappies,
  pull up/ups (changed/was/is/wet/dry/soiled/dirty/change), pull ups,
  ($comma) all/both nappies ($punctuation)
change: change, changed, changing, changes, freshened * up, cleaned * up
wet: >
  wet, wee, weed, weeing, peed, peeing, urine, urinated, urinate, soaked, soaking, sopping, soggy,
  damp, drenched, saturated, sodden, tinkle, tinkled, piddle, widdle, wees, number 1, number ones,
  wet pull up/ups, wettie, pissed, piss, leaked, wizz, whizz, pipi, wets,
  $wet_word and/$slash/plus a? $soiled_word, $soiled_word and/$slash/plus a? $wet_word, waterlogged,
  squishy, heavy, dripping, wringing, a leak, a slash, sprinkle, piddled, pissy, wetty, flooded,
  moist, spent/spend a penny, wet/soaked/leaked all? through? his/her/their/the $clothes,
  wet $clothes,
  $clothes $be? all? wet/soaked, do/did/make/made a? small 1/job, full of? water, shee shee, xixi,
  drizzle, dribble, trickle, splash, tiddle, passed/pass water, urination, wetness, soppy, squelchy,
  wetter, wettest, wet through, whizzed, wizzed, piddly, voided (in/on/urine), sloshing, wazz,
  swimming pool, a lake, drained the lizard/main
soiled: >
  soiled, dirty, poo, pooed, pooped, pooey, poopy, pooy, pooing, pooping, poohey, pooie, bm, bowel,
  bowels, bowel movement/motion, stool, stools, faeces, feces, number 2/3, number twos/threes,
  poonami, blowout, blow out, poosplosion, pooplosion, poocano, stinky, stinker, smelly, code brown,
  crap, crapped, shit, dump, motion, messy, explosion, soiled/dirty pull up/ups, kaka, caca, nugget,
  nuggets, pongy, whiffy, filled $own, turd, explosive, $wet_word and/$slash/plus a? $soiled_word,
  $soiled_word and/$slash/plus a? $wet_word, dropped a bomb/load/deuce/log, reeks, reeked, stinks,
  stank, ripe, chocolate, brown, poopie, poo poo, sharted, diarrhoea, runny, a present, pebbles,
  skid, skidmark, humdinger, filthy, mucky, poopsplosion, shitty, crime scene, biohazard, mudslide,
  bomb, doozy, shocker, a load, a dump, parcel, nuclear, toxic, poo bomb, poopocalypse, apoocalypse,
  poomageddon, shart, grogan, pong, funky, stinkbomb, loaded, solid 1, done/did a big 1,
  his/her business, done/did/do/made/make potty, do/did/make/made a? big 1/job,
  destroyed/wrecked/blew/blown/exploded out? (a/his/her/the) (nappy), bowel action, pooed up,
  poo explosion, poonado, poocalypse, nappy bomb, doodoo, doo doo, dookie, poopoo, cack, cacked,
  plop, plops, pellets, skiddy, mustard, stinkiest, smelliest, pongs, ponged, stunk, stench, rank,
  dirtied, messed (his/her), minging, jobby, backed/snapped/punched 1 out/off,
  laid/laying a/an? absolute? log/brick/cable, defecated, defecation, faecal, code 2
dry: >
  dry, drier, dry pull up/ups, was/is/still clean, clean and dry, unsoiled, was/is not wet,
  no wet/wee/urine $comma/and/or? no poo/dirty/stool/soiled, not wet or/not dirty/soiled,
  neither wet nor dirty/soiled
wet_and_soiled: >
  the works, double whammy, the double, combo, mixed, a bit of both, 1 and 2, the full monty,
  full double, ones and twos, 1 s and 2 s, both barrels/kinds/sorts/types,
  double header/trouble/up/act, 2 for 1,
  twofer, the full set/works/catastrophe/house, number 1 and number? 2, (was) the lot,
  surf and turf, 1 of each, bit of everything, (nappy) (had/was/with) the lot
both: both, those/these 2, the pair
nothing: >
  nothing, nil, nada, zilch, no luck/result/results/success/joy/go/action/output/dice,
  did/could not do anything, not a drop/thing/sausage, unsuccessful, false alarm, empty,
  without success/luck/result, did not produce, only/just sat, no anything,
  did/could not go ($punctuation/though/this/at/but/and/{time}),
  (but) (he/she?) could/did not ($punctuation), could not manage,
  can/could/did/does not do/make anything/any, no do anything/nothing,
  can/could not wee/poo/go ($punctuation), nothing come/came out?, not successful,
  did not need to go?, did not want to go, nothing in it/there, no wee or poo, no poo or wee,
  had no luck, to no avail, stage fright, came up empty, no show (on/in), no deposit,
  all for nothing, fruitless, unsuccessfully, in vain, with no result/success/luck, no outcome,
  nil output/result, nothing passed/produced, without going/result, did not pass/void,
  not pass/do/make anything, try only, but no ($punctuation), nobody produced/did/managed anything,
  none/neither of them did/produced anything, none came, produced nothing,
  without any result/success/luck, not 1/a result, diddly squat
toilet: >
  toilet, toilets, toileting, toileted, potty, loo, dunny, bathroom, lavatory, pottie, wc, throne,
  potties, washroom, toilet round/run, bog, lav, toot, crapper, thunderbox, little boys/girls room,
  pot
accident: accident, accidents
toilet_accident: >
  wet/weed/peed/soiled/pooed/pooped/wee/poo/soaked/dirtied/messed in/through? his/her/their/the $clothes,
  wet/weed/peed/soiled/pooed/pooped/wee/poo himself/herself/themselves, wet/soiled/dirty $clothes,
  wee/poo/weed/peed/pooed in $clothes, $clothes $be? all? wet/soaked/soiled, did not quite? make it,
  not make it, did not get there in time, too late to/for the toilet/loo/potty,
  toilet/toileting/wee/poo/wet/potty/wetting accident/accidents, puddle, wet $own bed,
  missed the toilet/potty/loo, wee/weed/peed/pooed on/over the floor/carpet/mat,
  wee/weed/peed/pooed all? on/over/in the floor/carpet/mat/couch/chair/sandpit/bed/rug,
  not quite? get/make it? to the toilet/potty/loo/bathroom/dunny in time,
  not quite? make it to the toilet/potty/loo/bathroom/dunny, wet through his/her $clothes,
  not hold it/on, weed/peed/pooed all over, wee/poo down his/her leg/legs, sprung a leak,
  $clothes and socks/shoes/$clothes $be? all? wet/soaked, an oops, whoopsie,
  new/spare/fresh undies/knickers, ({child}/he/she) $have? leaked (on/in), caught short,
  $wet_verb all? in/through/down/on? his/her/their/the $clothes,
  $wet_verb/wetting himself/herself/themselves, (wee/poo/2/1/it) in his/her/their $clothes,
  can/could not hold, $wet_verb on floor/carpet/mat/bed,
  (urine/stool/motion) in his/her/the? $clothes, not making it,
  not get to the toilet/potty/loo/bathroom/dunny, not reach the? toilet/potty/loo/bathroom,
  toilet/toileting/potty mishap/miss/whoops/slip, nearly/almost made it,
  did not get to the toilet/loo/potty, left it too late, could not hold on/it,
  needed new/clean/dry/fresh $clothes, not quite? make/reach the? (toilet/potty/loo/bathroom/dunny)

# Sleep and rest
sleep_start: >
  asleep, sleeping, napping, snoozing, dozing, snoring, fell/fallen/fall/falls asleep/sleep,
  $go off/back/down? to/for a/his/her? sleep/bed/nap/sleeps/snooze/kip,
  $put/got/rocked/patted/settled * off? to sleep/bed,
  conked/conk/zonked/flaked/crashed/sparked/konked/knocked/tuckered out, conked, zonked, crashed,
  flaked, sparko, nodded/dozed/drifted/nod/doze/drift/nodding/drifting off,
  dropped/drifted/nodded off to sleep, out like a light/busted/log/lamp, out cold,
  out for the count, land of nod,
  dreamland, sleepy land, dead to the world, catching some? zs/zzz/z, out to it,
  dropped off in/on $own cot/bed/mat/pram/arms, off to sleep/bed, sleepy byes, beddy byes, ni nighs,
  nigh nighs, night night, $go sleep, passed out in/on $own cot/bed/mat/pram, off with the fairies,
  sleeps, lights out, passed out, zeds,
  gone/went/dropped off (in/on) ($own) (pram/cot/bed/mat/arms/shoulder/lap/bouncer/swing/rocker/sling),
  kipping, sound off, comatose, in a coma, food coma, sawing logs, off to dreamland/lala,
  la la land, snoozeville, fast off, out of it, lights are out, hit the hay/sack, dropped like a,
  sacked out, conking/crashing out, drifted, nodded, gone to the land,
  finally dropped/gone/went off, gave in to sleep, off like a light, snoozefest, slumber,
  slumbering, having a/his/her little/big/morning/afternoon? sleep/nap/snooze/kip,
  eyes $be? shut/closed, closed/shut his/her eyes, catching flies, bye byes, ko, koed, knocked out,
  zonko, gonski, gone to sleepyland, sleepyland, snooze town/land/mode, noddy land, in noddyland,
  cactus in, dead asleep, dozed, sleepy time/town, counting sheep, down for the count, drifted away,
  dreaming, slumberland, powered down/off, shut down, switched off, flat out asleep, out flat,
  succumbed, gone under, carked it (in/on), wiped out (in/on) ($own) (cot/bed/mat), flaked it,
  crashed and burned, off in/to noddy/sleepy/lala/dream, having/getting/catching some shut/shuteye,
  {number} winks, nanna/nana/power nap, hit the pillow, sound as a pound, $go bye byes,
  dropped off (at) (last),
  dropped off (finally/eventually/straight/easily/quickly/after/while/during),
  (finally/eventually) dropped off, get/getting/got * off? to sleep, a moe, off with the pixies,
  lost the battle/fight with/against? sleep?, surrendered to sleep,
  $put/got/rocked/patted/settled/sent/lulled/sang/sung/cuddled/shushed/soothed/fed/nursed/cried/walked * off? to sleep,
  patted/rocked/shushed/lulled * off, land of dreams/sleep/zeds,
  ({child}/he/she) ($have?) given/gave in ($punctuation), self settled, falling asleep,
  self soothed, drifted/dropped/slipped into a? deep? sleep, lost the fight/battle,
  eyes have closed/shut, fast a sleep, resettled, re settled, gone off at last, off in the land,
  in the arms of morpheus, sleep onset, asleep again, snoozed off, slept off,
  dropped off (to) (the/a/music/white), blissed out, zoned off, pegged out, keeled over (asleep),
  tapped out (in/on), clocked out (in/on), checked out (in/on) (his/her), gone sleepy, sleepies,
  away with the fairies/pixies, dead to it, spark out, sparked, stacking/pushing/cutting zs/zeds,
  getting some zs/zeds, having a moi, nunus, sleepybyes, snuggled down, passed clean out, soundo,
  (has/have) dropped off ($punctuation/too/now/as/in/on), with the sandman,
  pushing out some z/zs/zeds, went under, fell/fallen/fall/falls off/back? to/into/in sleep,
  hit the wall
down: >
  down, $go down, $put/laid/settled/got * down, settled, tucked * in,
  down for $own? nap/sleep/snooze/kip,
  $put * down for $own? (morning/afternoon?) nap/sleep/snooze/kip
sleep: >
  sleep, nap, naps, snooze, kip, zzz, zz, zzzz, siesta, catnap, shut eye, shuteye, sleeps, a wink
slept: slept, napped, snoozed, kipped, dozed, sleeped, catnapped, powernapped, slumbered
wake: >
  awake, woke, woken, wake, wakes, waking, waked, awoke, awoken, awakened, wakeup, wakey,
  woke/woken/wake/wakes/waking/waked * up, up from/after $own? sleep/nap/kip/snooze/naps/sleeps,
  out of/from $own? cot/bed/cots, surfaced, resurfaced, eyes open, opened $own eyes,
  land of the living, up and about/running, up and at them, bright eyed, rise and shine, risen,
  eyes $be? just? popped/wide? open, stirred, no longer asleep/sleeping,
  not asleep/sleeping anymore, done sleeping/napping, came to life, back from dreamland, emerged,
  up and playing/happy/smiling, $finish $own? sleeping/napping, up from $own? rest/quiet time?,
  $get up from $own? rest time?, awake/woke up? from/after $own? rest time?, rejoined us,
  back online, rebooted, come/came to ($punctuation), roused, arose, arisen, re surfaced, popped up,
  alive,
  up and kicking/going/chatting/crying/yelling/screaming, sitting/standing up in $own cot/bed,
  chatting/babbling/singing away? in $own cot, peepers, nap $be? over/done/finished, bushy tailed,
  back from the dead/land, open/opened the/his/her eyes/eye, no more sleeping/sleep,
  back on deck (after) (his/her) (snooze/nap/sleep/kip), wake ups, wakeups,
  $come/got/is/hopped/'s off his/her bed/mat,
  stand/stood/sit/sat/$get up from $own? bed/cot/mat/sleep,
  lifted/taken/got/took * from/out of? $own cot/bed, back with us after/from $own? sleep/nap/snooze,
  slept enough, $finish $own (morning/afternoon?) sleep/nap/snooze/kip,
  sleep/snooze/kip $be over/done/finished, got/get out of bed, up and out of $own? cot/bed,
  not asleep/sleeping any more/longer, no longer napping/snoozing, standing/sitting up? in the cot,
  rise/rose/risen from, up and raring, up for the afternoon/day, back among/amongst the living,
  back with the living, back in action, back to life, woke back up, sleep ended,
  come/came round ($punctuation), sprung up, bounced up, pinged/popped open, emerged from,
  done with his/her nap/sleep/snooze, come/came to/round (after/from),
  ceased/stopped/quit sleeping/napping, slept himself/herself out, slept (until) ({time})
up: up, $get * up
lasted: lasted/went (until)
rest: >
  rest, rested, resting, rests, quiet time, lie/lay/laid/lying/lied/laying down, liedown, laydown,
  down time, downtime, relaxed, relaxing, relaxation, chilled, chill, chilling,
  quiet activities/activity/play, lay/lying/laid/lie/laying on $own mat/bed/stretcher/cushions,
  books/book/puzzles/read/reading on his/her mat/bed, quiet on his/her mat/bed,
  quietly on his/her mat/bed, awake on his/her mat/bed,
  lay/lying/laid/lie/laying quietly/awake/still, vegged, veged, vegging, chillax, chillaxed,
  chillaxing, lounged, lounging, lazed, zoned out, mellowed, recharged, feet up, horizontal,
  quiet spell/lie/lay/moment, chill/calm time, bludge, lay/laid/lying there (with/quietly/awake),
  meditation, rested his/her eyes/body, wind down, wound down, ({child}) (had/took) (a) breather,
  relax, lie/lying/lay on mat/bed, stayed/stay/lay/sat on his/her mat/bed/stretcher,
  audiobook/music/story/stories on his/her mat/bed, quiet reading/books/corner,
  yoga/mindfulness time, veg, a laze, a lounge, a spell (on), a lie (on/in), a stretch out,
  stretched out, put his/her feet up, flopped on, lay about, rest period, daydreamed,
  stared at the ceiling, restful, lay/laid/lying there, lying/lay/laid around, non sleeper, rester,
  resters, breather on, quiet period, resting time, loafed, loafing, lolled, lolling, reclined,
  unwound, took it easy, had a quiet 1, mat time only, participated/joined in rest/quiet time,
  a little? flop, awake the whole time, on the cushions/beanbag ($punctuation)
quiet: quiet, quietly, calm, calmly, peacefully
sleep_check: >
  sleep/sleeping/cot/cots/sids/breathing/bed/sleeper/sleepers/nap/safety/rest room? check/checks/checked/checking/obs/round,
  safe sleep, {duration} check/checks,
  check/checked/checking on? all? the/my/our? sleepers/cots/sleeping/sleep,
  check/checked the cot/sleep room,
  lap/sweep/round/rounds/walk/tour of/through/around the cot/cots/sleep/sleepers,
  eyes on the sleepers/cots, cot/sleep patrol/sweep/watch, red nose check,
  sleep/cot (room?) observation/observations,
  been/went/walked/gone round/around/through the cots/beds/sleepers,
  walked/did/done the cot/sleep room, cot/cots/sleep walk/rounds/scan,
  sleep/cot/sleeping monitoring/supervision/inspection/control, sleeping safely
check: >
  check, checks, checked, checking, looked/look in? on/at, peeked, peek, squiz, sighted, observed,
  stuck/popped/poked my head, eyeballed, did the rounds, gander, stickybeak, sticky beak, sticky,
  look in, had a look, glance, glanced, peep, peeped, sussed, poked my nose, been in to? see/check,
  look see, optic, check/checked/checking * in (his/her/the/their/bed/on),
  popped/looked/went/been/called in on, (i) look/see/watch/saw (the/{child}/all),
  check/checked/checking * in (cot/sleep), controlled, monitored, inspected, verified, supervised
breathing: >
  breathing, breathe, breathes, on his/her/their back/backs/side/tummy, chest rising,
  colour $be? good, good colour, chest rise/rises/moving, breaths, airway, face uncovered/clear
cot: cot, cots, bed, beds, mat, mats, stretcher, cot/sleep room, sleepers, crib, bassinet
ongoing: been, ({duration}) already, for the last/past, since ({duration})
unchanged: >
  still wide? awake/up/here/playing/eating/going/outside/there,
  stayed/stay/stays/staying/remained awake/up/down/asleep, fighting sleep/it,
  fighting $own sleep/nap,
  refused/refusing/refuses/resisting to? $own? sleep/nap/settle/rest/sunscreen,
  trying to sleep/settle, still fast/sound? (asleep/sleeping/down/napping/snoozing/out)

# Meals and bottles
eat: >
  $eat, fed, feed, munched, nibbled, scoffed, gobbled, devoured, demolished, inhaled, wolfed,
  hoovered, smashed, polished * off, picked at, tucked into, did/would/does/do/will not eat/touch,
  no/not eat, barely/hardly ate/touched, did not eat/have much/all, not eat much/all, only picked,
  0/nothing eaten, never ate, could/can not get * to eat, consumed, got through,
  nobody in/from? the/my? {room}/room/here? ate/touched/wanted, nobody would eat/touch,
  left no/none/0, too tired/excited/busy/upset/sleepy/full/sick/distracted/unwell/cranky/sad to eat
meal: >
  portion, meal, meals, food, plate, bowl, solids, dinner, snack, tea, lunchbox, serve, serves, serving,
  servings, helping, helpings, cleaned/cleared/licked/emptied/scraped $own plate/bowl/plates/bowls,
  clean/empty plate/bowl/plates/bowls, plate/bowl $be? clean/empty
bites: bites, spoonfuls, mouthfuls, a few/couple of? bites/mouthfuls/spoonfuls, few/couple of? bites
food: >
  pasta, rice, sandwich, sandwiches, sanga, sangas, fruit, toast, cereal, porridge, weetbix,
  yoghurt, yogurt, puree, veggies, vegies, vegetables, banana, apple, crackers, cheese, spag bol,
  spaghetti, curry, soup, chicken, noodles, muffin, mash, pikelets, lasagne, watermelon, bolognese,
  risotto, sausages, pizza, wrap, oats, biscuit, bikkies, sushi
breakfast: breakfast, breakfasts
morning_tea: >
  morning tea/teas/snack/fruit, fruit time/break, recess, (at/for/his/her/their) little lunch
lunch: lunch, lunches, lunchtime, lunch time
afternoon_tea: afternoon tea/teas/snack, after school snack
late_snack: late snack/snacks, late afternoon snack/tea, evening/last snack, late tea, supper
portion_all: >
  all, everything, the lot, the whole thing/lot, nothing was/is left,
  every last/single? bite/bit/crumb/mouthful/scrap/drop/spoonful/morsel, seconds, thirds,
  second/2/3 serve/serves/helping/helpings/serving/servings/bowl/bowls,
  cleaned/cleared/licked/emptied/scraped $own plate/bowl/plates/bowls,
  clean/empty plate/bowl/plates/bowls, plate/bowl $be? clean/empty, nothing left, left nothing,
  not a crumb/scrap left, did not leave a/any/anything, completely, fully,
  whole/entire/full ($meal_noun/serve/serving/morning/afternoon/late/bottle),
  every last/single? bit of, licked the/his/her plate/bowl clean,
  not a crumb/scrap/skerrick/speck left, down to the last, clean sweep, whole shebang/kit,
  the entire thing/lot, all gone, went back for more, asked for more, full serve/portion/amount,
  2/3 lots/plates/rounds, double helping/helpings/serve, plate spotless, did not leave,
  ($eat/it/had/them) all,
  the whole/entirety of (his/her/their/it/lunch/breakfast/morning/afternoon),
  in full, in its entirety, entirely, every last/single? piece/grain/thing,
  came back empty/clean/spotless, spotless, 0/no crumbs/leftovers, all of his/her/their/it,
  (close) (to) all, every bit of, 2/3 plates/platefuls, cleaned up (at),
  not a scrap/crumb/skerrick/morsel of, plate/bowl $be? licked/scraped/wiped clean, empty lunchbox,
  a second/third round/plate/lot, an extra serve/helping/bowl, the full lot/thing,
  the works (at/for), 10 out of 10, to the last crumb/bite/drop/spoonful,
  wiped/mopped $own plate/bowl, complete/total ($meal_noun/morning/afternoon/late),
  ($eat) full/complete/whole, left no/none/0, no leftovers, nothing remained/remaining,
  no food left, every last/single pea/noodle/skerrick/speck/lick,
  (lunch/tea/breakfast/snack) full/complete ($punctuation), did not touch the sides, and then some,
  none left, there $be none left, the totality, no waste, left a/an clean/empty plate/bowl
implied_all: >
  finished, finish, finishes, smashed, demolished, devoured, polished * off, inhaled, wolfed,
  scoffed, gobbled, hoovered, annihilated, destroyed, ate * up, knocked off (his/her),
  cleaned up (his/her), made short work, put away (his/her), murdered, obliterated, vacuumed,
  mowed through, ploughed through, scarfed, woofed, chowed down, nailed (his/her),
  completed (his/her/their), cleared (his/her/their), disappeared (in), gone in seconds,
  did justice, saw off, scoffed/wolfed/gobbled * down/up, disappear, vanished,
  knocked over/back (his/her) (whole/entire), slayed, crushed (his/her), punished,
  slammed (his/her), decimated, gutsed, snaffled, downed (his/her), scarfed * down, powered through,
  tore through, ripped through, flew through, smoked (his/her), belted down, cleaned out, dispatched
portion_most: >
  most, mostly, majority, nearly/almost/practically/basically all/everything/finished/finish,
  nearly/almost the whole/lot, nearly/almost the whole thing/lot,
  nearly/almost ate/eat it? all/everything, pretty much all/everything, just about all/everything,
  3 quarters, 2 thirds, a good amount/bit/chunk/portion, a fair bit/amount/chunk,
  all but/except a/the/1/2, not quite all,
  left only/just? a little/tiny? bit/little/few/couple/mouthful/spoonful/bite,
  left only/just? a few/couple of? bites/mouthfuls/spoonfuls, left the crusts,
  a little? bit/little left, a lot, the bulk, ate well, heaps,
  left just/only? the crusts/crust/peas/veggies/skin, most of, 3 $slash 4, pretty much ate/finished,
  just about finished, good go, all bar a/the, nearly cleared/cleaned, almost cleared/cleaned,
  more than half, a decent amount, bulk of, only left, best part of, better part of, lion 's share,
  good part of,
  everything/all on? his/her? plate? except/but/bar/apart/besides for/from? (the/his/her/a),
  did not quite finish, all but finished, not quite finished/everything, 4 fifths, over half,
  bar a few/couple, a good deal, plenty, nearly/almost there, ate very? good, good appetite,
  left just/only? a/1/2 crust/pea/peas/piece/scrap/crumb/smidge/tad/corner,
  nearly/almost a/an clean/empty plate/bowl, ate the rest,
  greater/larger/large/major/big part/portion/share/amount, a fair/good/decent whack/dent/crack/lot,
  maximum, little left, just/only the crusts/crust/peas/carrots/veggies/skin/sauce/salad left
portion_some: >
  half, a little/tiny/small? bit, little/tiny/small bit/amount/portion, a little, bit of, a few,
  few, a couple, couple, nibbled, nibble, nibbles, picked at, only picked, pecked,
  1/2/3/4/5 or? 2/3/4? bite/bites/spoon/spoons/spoonful/spoonfuls/mouthful/mouthfuls/pieces,
  a bite/mouthful/spoonful/taste/quarter/third, barely/hardly ate/touched/any/anything, not much,
  did not eat/have much, not eat much, part of, partial, partly, only little, small small,
  little little, tasted, ate/eat little, very little, a smidge, not a lot,
  a few/couple of? bites/mouthfuls/spoonfuls, few/couple of? bites, bugger all, next to nothing,
  1 $slash 2/4/3, less than half, had a go at, a bite/spoonful/mouthful or 2, grazed on,
  played with, pushed * around, only ate/had the, just ate the, a tad, couple of spoons, hardly,
  barely, halfway, half way, a nibble, a lick, sparrow, like a bird, a fraction, bits and pieces,
  barely a, hardly a, a handful, a few pieces, left most, left nearly/almost all/everything,
  left the majority, left most of, a little (lunch/breakfast/morning/afternoon), under half,
  a small serve/serving, a tiny taste, a morsel, not very? much, not a great deal, a token, minimal,
  poked at, toyed with, a few licks, partially, (ate/eat/eats) less,
  a corner of, bit of a peck/pick/nibble/go/taste/try/graze, a pick, next to none, 1 piece/slice,
  a piece/slice/corner/bit or 2, a smidgen, a skerrick, a sliver, a crumb ($punctuation), a quarter,
  a touch (of), a portion of, not heaps, sparingly, poorly (at), ate poorly/badly/lightly, so so,
  1 or 2 (bites/spoons/spoonfuls/mouthfuls), a taste or 2, sampled, few few, bit only, bits,
  scarcely, tiny/small/little serve/serving/quantity/helping, ($eat) only the,
  did not eat/have a lot, stuff/sod all, (got/made/only) halfway through,
  small/tiny/little piece/slice/bite/part
implied_some: >
  some, did not eat/have all, not eat all,
  did not finish (his/her/their/it/lunch/breakfast/morning/afternoon/$punctuation)
portion_none: >
  none, nothing, nil, refused, refuse, refuses, refusing, refusal, rejected, declined,
  did/would/does/do/will not even? eat/touch/drink/take/want/try, no/not eat/drink/want/touch,
  did/would not have any/anything/it, not a/1 single? bite/drop/thing/mouthful/crumb/sip/spoonful,
  not even a/1 bite/drop/mouthful/sip/spoon/taste, turned $own nose up, turned up $own nose,
  not have/having a bar, not having it/any, not interested, no interest, untouched, pushed * away,
  spat * out, said no, never touched, hunger strike, wanted nothing, 0 bites, ate 0, zilch, nada,
  knocked * back $own? (lunch/breakfast/morning/afternoon),
  pushed $own (morning/afternoon?) ($meal_noun/bottle) away, did/would/will not even? look at,
  not open his/her mouth, not go near, not keen, was not hungry, not hungry, not a skerrick,
  no thanks to, boycotted, snubbed, shunned, nothing to do with,
  did/would not have a bite/drop/sip/bar/thing, clamped, flat out refused, ate no,
  had no (lunch/breakfast/morning/afternoon), sweet fa, none eaten, not eaten any/anything,
  threw it all on, a no go?, a hard/big/flat no/pass, no go, no dice/deal, hard pass,
  went in the bin, straight in the bin, on the floor instead, not a bar, turned * down, passed on,
  gave * a miss, gave $own? (morning/afternoon?) ($meal_noun/bottle) a miss, would not have it,
  not have a bar of, squat, diddly, zip, spat the dummy, on strike, would not latch,
  did/would not have 1, not 1 bit, rejecting, wants nothing,
  skipped (lunch/breakfast/morning/afternoon/his/her), neither, reject, decline, deny, denied,
  left (his/her) (lunch/breakfast/morning/afternoon/meal/food), 0 eaten/bites/taken/drunk/intake,
  nothing eaten, did/would/does/do/will not accept/swallow/consume/taste,
  would/will not have (his/her/a/the/lunch), never ate/drank/took,
  could/can not get * to eat/drink/take/have/touch/try,
  did/would not have a/1 single? bite/mouthful/drop/sip/spoonful, turned his/her head/face away?,
  would not go near, not eat/drink/touch a bite/thing/bit/drop, a no from, shook his/her head,
  spurned, would have none, not fussed on, 0 ($meal_noun/morning/afternoon), nowt, gave/sent it back,
  nobody in/from? the/my? {room}/room/here? ate/touched/wanted, nobody would eat/touch,
  not 1/a single? $child_noun (ate/touched), not 1 of them (ate/touched),
  not 1 of the/my ({room}/$children_noun),
  too tired/excited/busy/upset/sleepy/full/sick/distracted/unwell/cranky/sad to eat/drink,
  went without, uneaten, ignored (his/her), wanted no/none, not willing to eat/drink,
  has not touched, no luck with ({child}) ('s) (bottle/lunch),
  left the/his/her whole/entire/full (bottle), noped out, abstained, wide berth,
  ($comma/and/but) no (lunch/breakfast/morning/afternoon/late), ghosted (his/her),
  ($eat) 0, would not have (morning/afternoon/breakfast/late), not wanted anything/any
bottle: >
  bottle, bottles, formula, ebm, milk, breastmilk, expressed, feed, feeds, bot, boba, (a) top up,
  top up (of/bottle/feed), ({amount}) top up, karicare, aptamil, novalac, bellamys, neocate,
  ({amount}) (of) (his/her/the) usual, alfare, elecare, alula, oli6, lactogen, similac, enfamil
drink: >
  $drink, sculled, skulled, guzzled, downed, chugged, necked, drained, sipped, gulped, knocked back,
  sucked * down, slurped, did/would/does/do/will not even? drink, no/not drink,
  put away (a/his/her/{number}/{amount}), sank, sunk, slammed, skolled, sucked back, threw back,
  never drank, could/can not get * to drink, put away ({number}/{amount}), guzzle, swigged,
  sucked down, demolished ({number}/{amount}), glugged, gulped * down, swilled, quaffed,
  inhaled ({number}/{amount})
offer: offered, offer, made, made up, prepared, warmed up?, heated up?, held, out of
leftover: >
  left, left over, leftover, remaining are/is?, discarded, wasted, leaving, remained, tipped out,
  short of,
  left (about/around/only/just?) ({number}/{amount}), all but ({number}/{amount}),
  left out of ({number}/{amount})

sunscreen: >
  sunscreen, sunscreened, sunscreening, suncreamed, spf, spf {number}, zinc, zinced,
  slip slop slap/slapped, slip slop, slopped, sun protection/safe, creamed * up, screened * up,
  sun screened/creamed, sunnies cream, lathered * up, uv cream, sunscreened * up, slip slopped,
  slopped * up, sunscreen up, sunsmart, sun smart, sun safe, suncreen, sun goo/goop, zinced * up,
  blockout, (some) block out, blocked * up, sunblocked, banana boat, cancer council, lotioned,
  creamed (up), spfed,
  greased * up, sunscreens, {number} and/plus (on/for/applied/$punctuation), factor {number},
  sun stuff/spray/milk/stick, roll on (for/on), slathered * up, all lathered, sun ready

# Attendance
sign_in: >
  $sign/check/checked/checking/tick/ticked/tap/tapped/book/mark/marked/log/logged/scan * in/into,
  $sign * on, checkin,
  mark/marked/put/tick/log/record * down/off? as? here/present/arrived/attending, on the roll,
  put * in at/from, mark/put * down? as in, $put/mark * down? as in/here/present/arrived/arriving,
  $put * in (at/from/for), $put * on the list/books/sheet,
  add/put/enter/pop * to/on/in the/{date}? 's? attendance/roll/register,
  mark/take/record the? attendance of/for, mark/take/record {child} 's attendance,
  make/put/do/log/give the? attendance/entry/arrival of/for, tick * off (the) (roll/list/bus),
  tick * on, register ({child}/him/her), enter ({child}) (as) (arrived/present/here), make sign in,
  put/make/mark/take his/her/their attendance
sign_out: >
  $sign/check/checked/checking/tick/ticked/tap/tapped/mark/marked/log/logged/scan * out,
  $sign/log/logging * off, checkout,
  mark/marked/put/log/record * down/off? as? gone/left/collected/departed, off the roll,
  put * out at, mark/put * down? as out, $put/mark * down? as out/gone/left/leaving/collected/home,
  sign outs
arrive: >
  arrived, arrive, arrives, arrival, arrivals, arriving,
  rocked/turned/showed/shown/rolled/fronted/rock up,
  rocked/rolled/walked/strolled/wandered/toddled/waltzed/bounced/walk in, $come/got/get in/here,
  dropped/drop/drops/dropping * off/in, dropoff, was/got/been dropped,
  brought/bring/brings/bought * in, in/through the door/gate, off the school? bus, made it in,
  and $own? $relative $have? just? arrived/came, and $own? $relative are here,
  in the building/house, is with us, joined us, $come to the? centre/school/daycare,
  $come over/across/in? from school/kindy, $come in/by on? the? bus, coming just? now, turn/show up,
  delivered, made an appearance/entrance, graced us, in da house,
  blew/blown/breezed/barrelled/bowled/swanned/bounded/burst/marched/ran/skipped/trotted/sauntered/cruised/wheeled/carried/snuck/lobbed/popped/stomped/zoomed in,
  lobbed, lobbed up, touched down, fronted, pulled up/in, rocking/turning/walking up/in, clocked on,
  drop and run/go, handed * over to me/us, on the premises, checked in, reported for duty,
  entered the building/chat, offloaded, dropoffs, drop offs, sign ins,
  came/come/landed/reached (at/with/around/about/late/early/{time}/already/just/now),
  reached the? centre,
  collected/picked/got/fetched/walked * up? from the? school/class/classroom/bus/kindy,
  off the school run/pickup, came/come through,
  leave/left (him/her/{child}) (with/here/at) (us/me/the/{time}/at),
  ({child}/he/she/now/just/already/is) reach (with/at/here/centre/the/already/now/$punctuation),
  entered/enter/presented (at/the/with), $come inside (at/with),
  brought/bring ({child}/him/her) (at/just/this/now/today/{time}/{date}/$punctuation/with/around/about/already/here),
  handed * over/in by (his/her?) ($relative), received from/by, in our care, into our care,
  registered, welcomed, made his/her/their grand/big? entrance/appearance,
  's with us (for/{date}/now/this/$punctuation), here for the day, has joined the party/fun,
  made it to daycare/care/kindy/school, walked/came/ran through the door/gate,
  stepped/wobbled/crawled/raced/rushed/shuffled/strutted/wafted/charged/tumbled/sailed/flew/scooted/dawdled in (with/at/$punctuation/just/about/around/like),
  reported to/at the? centre/room/service, shown/showed his/her face,
  walked over/across/up/down from school/class, commenced/started/begun/began his/her day,
  taken/took/got/received * from $own? $relative (at) (the) (door/gate), first 1? in,
  walked/wandered/rolled/strolled/waltzed/bounced/burst/marched through the door/gate,
  walks/rolls/rocks/comes/turns in/up, made his/her way in, dropped to us, arrive/arrived in,
  pitched up, rucked up, fetched up, surfaced at the door, $be amongst/among us, left with us/me,
  deposited, bussed in, ferried in, is among, blown through the door, come/came to us,
  in attendance, got/gotten here, now present, is/'s on site, $relative $have? handed * over/in,
  dropped {child}/him/her/them, ($relative) drop {child}/him/her/them,
  got/get/gets/made it? to the? centre/service/daycare/care/us/kindy,
  $come over/across/in/up/down? from class/classroom/prep/choir/training/band/sport
came: came, come, brought/bring, landed, reached, made it, appeared, dumped, on board
here: here, present, on site, onsite, attending, attended
in: in
out: out
depart: >
  departed, departure, depart, $go/$head/off back? home, $take/sent/bring * home, hometime,
  $go/done/off/out/left for the/today? day/{date}, shot through, out the door, out of here, bailed,
  left the building, said bye/goodbye, $be going now, $be off now, on his/her way home,
  on his/her way out, headed out, taken by, gone with, clocked off, toddled home, done and dusted,
  $go/sent/$take * home sick/unwell/early/ill, waved/saw/seen/handed/hand * off/goodbye,
  handed * over/back to $own? $relative, (he/she/they/{child}) went (at/about/around/{time}),
  hit the road/frog, done a runner, scarpered, skedaddled, choofed, vamoosed,
  nicked/racked/pissed/scooted/trotted/wandered/zoomed/headed/cleared/pushed/set/took/ridden off,
  flown the coop, is history, knocked off, called it a day, early mark, gone gone, out the gate,
  off the premises, homeward, made tracks, peaced out, jetted, legged it, off home,
  off with (his/her/$relative), offsite, off site, exited, on the way home, waved * goodbye,
  gone for good, bolted, $go to $own? swimming/dentist/doctor/doctors/appointment/speech/hospital,
  left/leaving (at/with/early/for/around/about/{time}/{date}), away home, released to,
  took/taken/shot/choofed/nicked/buggered/toddled/head/heads/heading/headed off,
  walked/walking/rode/riding home, finished for the day, close/closed off {child} 's attendance,
  $go back (already/$punctuation), $go/return/returned/back home, exit, dispersed, dismissed,
  $go out (already/with), $go away with, (is) leave (already/with/at/now), checkout,
  no longer in our care, left our care, out of our care,
  had to leave/go ($punctuation/early/at/home), $take * to the/his/her/their house,
  $go to the/his/her/their? house, no longer here,
  handed/gave/given/passed/returned * over/back? to $own? $relative,
  off to swimming/ballet/soccer/footy/speech/therapy, $have left us, out to the car,
  all done for the/today? day/{date}, gone/left for the afternoon/weekend/night,
  said his/her goodbyes, went home sick, out of the building,
  ({child}/he/she) ($be) on his/her way (with), left the service/centre/premises/site/care,
  $go back to? the? house, last 1? out, $go/$head off with, $head out, flew/flown the nest/coop,
  made his/her exit/escape,
  shuffled/skipped/marched/waddled/raced/ran/sped/sailed/drove/driven/rolled off (with/home),
  taken his/her leave, on the bus/train home, caught the bus/train home, homebound, home bound,
  gone off home/with, farewelled, said/saying farewell/hooroo/cheerio, off for the weekend/holidays,
  discharged, out of the door, not here any more, not here anymore, gone from the centre,
  went out the door, gapped it, cleared out, shoved off, split (with/for/at)
gone: >
  left, leave, leaves, leaving, gone, home, bounced, dipped, went with,
  ({child}) went ($punctuation)
collect: >
  picked/pick/picks/picking * up, pickup, collected, collect, collects, collection, collecting,
  fetched, fetch, $come and/to got/get/grabbed/grab/took/take/collected/collect/fetched/picked/pick,
  $come for {child}/him/her/them, $relative $have? just? took/taken/take/got/grabbed/nabbed/scooped,
  scooped * up, whisked, $relative $be here for/to, $relative $have? come/came for,
  $relative $have got {child}/him/her/them,
  nabbed/grabbed/snatched/scooped/took/got (him/her/them) ($punctuation/at/just/about/around/early/home/for/{time}),
  swung/stopped/popped/dropped/came by/past/in and nabbed/grabbed/took/got/picked/collected,
  pick (him/her/them/{child}), $relative $be here to get/grab/take/collect/pick, sprung, claimed,
  rescued, retrieved, kidnapped, carted * off/home/away, whisked * off/away/home,
  been got/grabbed/nabbed/taken, done/did the? pick up, been and got/gone,
  (mum/dad) $have {child}/him/her ($punctuation/now),
  $relative $have? just? grabbed/nabbed (him/her/them/{child}),
  scooped/grabbed/nabbed/taken/snatched by (his/her?) ($relative), pickups, pick ups, departures,
  $relative $have? just? come/came back? and taken/took/got/collected/picked,
  $relative $be? just? taking/grabbing/getting/collecting (him/her/them/{child}),
  $relative pick/fetch/collect, swooped (in), been and taken/collected/picked/grabbed,
  's lift/ride $be/$have? here/came/come/arrived,
  $relative $have? come/came early/late/back/in/by for,
  $relative $have? swung/popped/dropped/called by/in/past for, $relative $be here for, uplifted,
  picking * up now, $relative $have? carried/drove/driven/walked/wheeled/bundled * home/off/out,
  spirited * away, gone to $own? $relative 's, (was/been/got/is/already) picked, ($relative) picked
relative_arrives: >
  $relative $be/$have? just/already? here/arrived/came/come/rang/called/phoned/said/says,
  $relative $be at the door/gate, $relative $have? just? rocked/turned/showed up,
  $relative $have? just? came/walked/popped in,
  $relative $be/$have? just? come/came/coming/got back, $relative $be back,
  $relative $be on the phone/line, $relative $be asking/wondering/waiting/wanting,
  $relative wants/wanted/asked
move: >
  move, moved, moving, moves, transfer, transferred, transferring, transition, transitioned,
  transitioning, shifted, shifting, shift {child}/me/him/her, swap, swapped, swapping, relocate,
  relocated,
  $go/$head/$come/$put/sent/send/$take/brought/walked/jumped/jumping/wandered/hopped * over/across/into/to,
  $go/$head/$come/sent/send * up/down/back to/into, visiting, visit, shunted, reassign, reassigned,
  over/across/back in/to/into/with, joined, joining, join, hanging out? in/with, playing in/with,
  spending, floating, helping out? in, bumped * up/to, change/update my room, jumping/jumped in,
  sent, pulled * into, now in/with,
  roped/dragged/thrown/chucked/stuck/plonked/drafted/called/booted/kicked/pinched/borrowed/posted/banished/loaned/shipped/shuffled/bounced/flicked/punted * in/into/to/over/off/across,
  graduated, migrated, defected, gatecrashing, next door, camped, parked, hanging with/in,
  having a play/visit/go in/with, gone up/down to, stationed, based in,
  yoinked/yanked/nabbed/poached/stolen/nicked/hauled/lured/summoned/shoved/yeeted/swept/rostered * in/into/to/over,
  bring/bringing * back? into/to/over/across, update/change (his/her/their/{child}) ('s?) room,
  brought/took/taking/bringing * along
absent: >
  absent, absence, absences, not coming in?, will not be in/here/coming/attending,
  not in/attending/here {date}, off/home sick, sick {date}, no show,
  staying/stayed/kept/keeping * at? home, on holiday/holidays, not attending, not come {date},
  at home {date}, called in sick, day off, away ({date})
away: away
return: >
  returned, return, returns, $be/$come/got back, $sign * back in, back from, brought/dropped * back,
  back again, re sign, back on site
headcount: >
  headcount, count/counted/counting the/some? heads/noses, roll call, rollcall,
  count/counted/counting all? the/my/our? $children_noun/room/everyone/them/{room},
  a/quick/do count, call/mark/take/do the roll, face to name, name to face, heads counted,
  accounted for, counted, count, head check, recount, counting, muster, nose/kid/body/child count,
  tally, tally * up, count * up/off, count the/my/our? munchkins/troops/mob/flock/sheep/little/lot,
  number/numbers/roll check, check the roll, count off

# Changing records
undo: >
  undo, delete, remove, void, erase, scrap, scrub, reverse, revert, get rid of, take * back,
  roll * back, rollback, ditch, unlog, retract, nuke, trash, take that/it off/out, take {child} 's,
  cross * out/off, deleted, removed, removing, deleting, undone, unsave, chuck that/it,
  bin (that/it/the/this/my/{child}/his/her), wipe (that/it/the/this/my/{child}),
  clear (that/it/the/this/my/{child}), take off (the/that), strike (that/it/the), nix,
  ctrl/control z, axe, kill (that/it/the), zap, yeet, backspace, rewind, back that out, pull that,
  drop (that/it/the) (last/entry/record), cancel/scratch (the/my/that) (last/previous), unsign,
  un sign/log, lose (that/the), take * off the record, take (the/that/my) (last/previous),
  take off {child} 's, discard (the/my) (last/previous), get that off, toss (that/it/the), turf,
  was/is a mistake/error ($punctuation), never happened, should not be there, withdraw, rescind,
  revoke, invalidate, nullify, should not have logged/saved/recorded/entered, on do (that/it/the),
  take it off ($punctuation),
  strike/scratch/rub/cancel/knock/wipe/pull/rip/cut out/off (the/that/my/{child}) (last/previous/entry/record/'s),
  expunge, purge, rub * out, annul, negate, backtrack, unrecord, walk that back, scrub out,
  can that ($punctuation/last/entry/1)
cancel: >
  cancel, never mind, nevermind, nvm, forget it/that, forget about it/that, scratch that/it,
  discard, dismiss, abort, disregard, ignore that/it/this, do not worry/bother,
  do not save/send/log/record it/that/this, leave it
retraction: just kidding, only joking, never mind, nevermind, nvm
mistake: >
  mistake, mistakenly, wrong, wrongly, by accident, accidentally, error, in error, twice, duplicate,
  double/doubled up, stuffed/messed/mucked/buggered * up, incorrect, did not mean,
  should not have/be, double (logged/entered/recorded),
  not meant/supposed to (be) (saved/logged/recorded/there)
entry: >
  record, records, entry, entries, log, logs, logged, saved, recorded, entered,
  last/previous 1/thing/action, card, what i just, i just? put in, i just? added/did/made
edit: >
  update, edit, amend, correct, adjust, fix, alter, modify, should $have? be/been/say/read,
  change the time/amount/portion, change that/it to, make that/it, update ({child}/the/all/his/her),
  bump/knock/put/bring/drop that/it up/down to, change the name/child
log: >
  log, record, note, enter, add, put/mark/jot/write/note * down as/for,
  put/jot/write/note down a/that, mark, tick, tick * off,
  down (for/against/under) ({child}/everyone/{room}/him/them), down as,
  $put * down for (a/an/some/most/all/half/sunscreen/lunch/breakfast/morning/afternoon/{amount}/{number}/wet/none)

# Staff
clock_in: >
  $clock/punching * in/on/into, $start my/the? shift/work/day/working, shift $have? $start,
  reporting for duty, on deck, on the clock, here for my/the shift/work,
  arrived/come/came/got/am at/to/for work, i $have/am? just? $start, log/logging/tap me? on,
  i am on duty/shift, kicking off, i worked (from/{time}), bundying on/in, on for the day,
  in for the day, start my day, starting my day, start/starting (my?) duty,
  i am on (now/from/$punctuation), i have rocked up, on the tools, starting (now/at/{time}),
  ready to start/roll/work, time in ($punctuation/for/please/now/at),
  fronting/fronted/turning/rocking/showing up for work/duty,
  start/beginning/commencement of my/the? shift/work/day, shift start, my start time, my arrival,
  (me) as on duty/shift, (me) on duty, reporting to/for work, my start, start/begin my day,
  on board for, here for the early/late/open/day, (me) down? as started/starting,
  come/came/here/in/arrived/reached for/on duty, on shift (now/in/from), joined/joining duty,
  begin/beginning/commencing work/duty, reached work, i have landed/arrived/reached,
  made it to work, at work now, bundy me? on/in, swipe/scan/badge me in/on, swiping/badging in/on,
  (i) got/came/went on shift/duty, $start my hours/timesheet/time
clock_out: >
  $clock * out/off, knock/knocked/knocking * off, $finish my/the? shift/work/working,
  shift/work $have? $finish, end of my? shift, calling it a day/night, off the clock,
  that is me done/out, finishing up, home time, i am out of here, wrapping up,
  i am out/off/done/finished ($punctuation/now/for/see/bye/home/at/early/so/and/guys/thanks/clock/sign),
  i $have? finished/finish ($punctuation/at/now/for/early/about/around/and/{time}/{date}/already),
  a wrap (for/$punctuation), that is a wrap, tools down, down tools, pulling the pin, over and out,
  i am gone/gonski/history, hanging up my, punching/bundying out/off, bundy me off, time to go home,
  done and dusted for, my day $be done/over/finished, duty/work $be? over/finished/finish/done,
  logging off, signing off, off duty/shift, tap me off/out, time out (for) (me),
  pulling/pull up stumps, stumps, end/finish of my/the? shift/work, shift end/finish,
  my finish time, my departure, (me) as off duty/shift, tapping/tagging out,
  end/finish/close my day, that is it from/for me, time for me to head/go off/home,
  i am heading/going off ($punctuation), my finish, done for {date},
  done/finished/finishing/off/out/leaving/it for the/today? day/{date}/night,
  (is/was) me for the/today? day/{date}/night, locking up (and/now), that will do me,
  calling it ($punctuation), call it quits, calling it quits, (i) (am) finishing early/now/up,
  swipe/scan/badge me out/off, swiping/badging out/off, heading off for the day/night,
  packing it in, (i) (am) done here, off i go, i am away home, shutting up shop, my day is done,
  hanging up the, knock off time, home time for me, i am off home, $finish my hours/timesheet
break: >
  $break_noun, lunch/tea/meal/coffee/rest/toilet/loo/bathroom break,
  my lunch/tea/10/{number}/{duration}, my morning/afternoon tea, $go/off/$head/out on/to/for lunch,
  on/at lunch now, am/is/'s on/at lunch, a coffee, my lunch time,
  grab/grabbing some/a? lunch/bite/feed, taking 10/5, ({staff}/me) on/at lunch,
  off/out/going/go for a/my/some feed/bite/breather/sanga/coffee/tea/lunch/food/vape, taking 5,
  my half ($punctuation/hour), lunch run, tea time for me, going to eat,
  (i) (am?) $go for eat/eating/rest, rest pause,
  start/starting my? lunch (now/break/$punctuation/at), lunch time? (for) (me),
  (i) (am/have) (done/finished) with? my? lunch, (off/out) for 10/5, (i) have/take/eat lunch,
  (i) (am?) $go to/for? eat/have/take my? lunch,
  (back/returned) (in?) (the?) (saddle/room?) after lunch, pause my shift/work,
  during my break/lunch, going to grab some/a? lunch/bite/feed/coffee,
  staff/tea/lunch room for my/a? lunch/break/tea/cuppa, was/been on/at lunch, $take 10/5,
  taking lunch/tea, (i/will/to/{staff}) $take lunch/tea, off the floor for my? lunch/break/tea,
  my fifteen/twenty/thirty, my tea break, crib, crib break, sit down and a cuppa,
  meal period/time (for) (me), comfort break, bickie break, morning tea break, afternoon tea break,
  (i/to) go for tea/coffee, from lunch, (back/am/me/now/come/coming) off lunch
back: >
  back, returned, returning, return, resume, resumed, resuming, back on the? floor/deck/duty,
  back to/at work/it, back from, $be/$come/got back, back in/with, off (my/the?) (break/lunch),
  $sign/$clock (me/us/myself) back in/on, i am off (my/the?) (break/lunch),
  back in the saddle/trenches/game/fray, back to the grind/grindstone/chaos,
  tapping/tagging back in, no longer (on) (my?) (break/lunch), had (my) (break/lunch/10) ($comma),
  resumed/resuming/rejoined/rejoining duty/work, back on board/the job, refuelled,
  back from/after my? (break/lunch), back after, $sign/$clock back in/on (from/after),
  (break/lunch) ($comma?) end/finish/stop it
start: $start
finish: $finish, close, wrap * up
cover: cover, covering, covered, coverage, relieve, relieving, relief, filling/fill/stepping in
non_contact: >
  non contact, noncontact, programming, planning, office, off the? floor, admin, paperwork, kitchen,
  meeting, documentation, prep time, study time,
  going to do my? programming/planning/admin/paperwork
responsible_person: >
  rp, responsible person/persons/educator/officer, person responsible, responsible, in charge,
  nominated/certified supervisor, supervisor, running the show/place/joint/centre, the boss,
  holding the fort, at the helm, calling the shots, 2 ic, incharge, take/taking/took charge,
  responsibility, the reins, acting director, big cheese, head honcho, top dog, boss lady/man,
  captain, in command, the keys, steering the ship, head chook, big boss, pic, person in charge,
  day to day charge, rps, manning the fort, wearing the badge/hat, chief, boss, manager on duty,
  duty manager, running things/today,
  supervising/managing/leading/minding the centre/service/shop/place, most senior,
  (i/we) report/answer to, in the big chair, in the hot seat, has/have charge, in control of,
  senior person, person in day to day charge, approved provider, go to person, numero uno,
  head of the centre, commander, skipper, wearing the crown/lanyard, the buck
take_over: $take * over, takeover, handed/handing/hand * over, handover, stepping up
step_away: >
  step/pop/duck/nip/nick/slip/sneak/head/run/dash out/off/away,
  leave/left/leaving the/my/this? floor/room, off the floor, without me, spare/lose me,
  if i go/leave/left/went/take/step/pop/duck, me to go/leave,
  right/okay/good/clear/free/safe to go/leave, duck/pop/nip/run to,
  i go/leave (on/for/now/$punctuation), leave {staff},
  (i) disappear/vanish/escape/bail/scarper/scoot/slip/bolt/split/dip,
  (i) popped/stepped/ducked/nipped/nicked/slipped/snuck/headed/ran/dashed/went out/off/away,
  be spared, get away, shoot through/off/out (for), cope/manage/survive/hold without me,
  let me have/take/go, (i) grab/get a/some coffee/lunch/bite/cuppa, am i needed, take off for,
  do without me, sneak a, if i shoot/nick/nip/head/run/disappear/sneak,
  (me) nipping/popping/ducking/stepping/slipping/nicking/sneaking out/off/away, be released/excused,
  (i) be off the floor, leave {staff}/her/him/them alone, on her/his own (if),
  (i) nick/nip/duck/pop (to/out/off), miss me, my absence, me leaving/going, my going/leaving

# Drafts
message: >
  message, messages, text, email, e mail, write/draft/compose to, a/quick note, note to/for/home,
  reminder, notice, announcement, notification, heads up, drop * a line, a line, dm, ping,
  send/write/draft an? update, broadcast, letter, memo, send to ({child}/the/all/$relative),
  send this/something to, drop/dropped * $relative a line/note,
  drop (the?) ({room}) $relative a line/note, sign out to ({child}/the),
  ($relative) needs/need/should to? know,
  ($relative) (of/in) (the?) ({room}) need/needs/should to? know
tell: >
  tell, let * know, know, notify, inform, remind, advise, ask, send, write, flick, shoot,
  alert {child}/the/all, warn, thank {child}, say to, pass on,
  let (the/all/his/her/their/my/our/{child}/{room}/$relative/them/everyone), reassure, assure,
  congratulate, invite, apologise/apologize to, mention to, explain to,
  request ({child}/the/that/$relative), suggest to, nudge, chase up? ({child}/the), prompt,
  fill * $relative in, keep * $relative posted/updated, check with, confirm with, reply/respond to,
  get back to, follow up with, touch base with, report to ({child}), share with, relay, convey,
  brief ({child}), clue * $relative in, loop in, holler at, hit up, message back,
  update ({child}/the/all/his/her) ('s/the/{room}?) ($relative), notified, informed, reminded,
  advised, be told, contact/ring/call ({child}) ('s) ($relative) (and/to) (say), blast, intimate,
  enlighten, circulate, announce, put out (a/the) (word/note/message/notice), put the word out,
  reach out to, tip off, write/draft something for/to, word up, give * a shout out, pass along,
  send word, get word to, wish ({child}), alert, caution, wish (all/the/{room}/our/my)
all_families: >
  families, parents, mums and dads, all/every/each the/our/my? families/parents/family/parent
append: >
  add that/in, also say/mention, and say/mention, mention, put in that, include that,
  add to it/that, add we/she/he/i
incident: >
  incident, incidents,
  incident/accident/injury/illness/trauma/bite/biting report/form/record/draft/log, write * up,
  ouch report, injury, report an? accident/injury,
  start/do/write/fill/draft in/out/up? a/the report/form
injury: >
  fell, fallen, fell/fall/fallen down/over/off/out/backwards, tripped, slipped, stumbled, tumbled,
  tumble, toppled, stacked, faceplanted, face planted, came a cropper, came off the/a/his/her,
  bumped, banged, bonked, smacked, grazed, graze, grazes, scraped, scrape, skinned, scratched,
  scratch, scratches, gash, bruise, bruised, bruising, swollen, swelling, lump, egg on, bleeding,
  drew blood,
  bled, blood, bleed, nosebleed, bloody nose/lip, bitten, bite mark/marks, teeth marks, red mark,
  left a mark, stung, burnt, burned, scalded, caught/shut/trapped/squashed/slammed his/her,
  splinter, sprained, rolled his/her, hurt, hurts, injured, injure, collided, ran into,
  crashed into, clashed, choked, choking, choke, fracture, fractured, dislocated,
  broke/broken his/her, concussion, sand in his/her, up his/her nose, sunburnt, sunburn, blister,
  limping, fat lip, black eye, went flying, took a spill/dive, was/got pushed/kicked/punched,
  went missing, locked in, donked, clonked, a bite on, got a bite, sconed, welt, shiner,
  to the (head/forehead/face/eye/nose/mouth/lip/chin), rolled off, ({child}) is missing, stacked it,
  ate dirt/bark/gravel, arse over, head over heels, came off second, took a header, came a gutser,
  gutser, donged, conked (his/her), clocked (his/her), cracked (his/her),
  smashed (his/her) (head/face/chin/lip/knee/nose), bashed, clonk, boo boo, booboo, ouchie, owie,
  goose egg, blood nose, lost some skin, bark off, pranged, prang,
  crashed (the/his/her) (bike/trike/scooter), bingle, decked it, sconned, grazing, stubbed, winded,
  burns, bruises, scrapes, falling off, tipped over/backwards, overbalanced,
  lost his/her balance/footing, walked into, wasp, bull ant, tick bite, gagged, gagging,
  in/up his/her ear/nostril, ate (a/some) (bead/berry/sand/mushroom/rock/battery/coin/snail),
  done/did his/her (ankle/knee/wrist/shoulder), wore a (cricket?) (ball/block/bat/swing),
  have/has blood, jarred, got pinched/caught/stuck/squashed/jammed, head/face first,
  over the handlebars,
  got/was/been clipped/hit/struck/whacked/kicked/pushed/bowled/knocked/bitten/scratched,
  sick all down/over, bit ({child}/him/her/his/another/a/by/on/through/himself/herself/me),
  tripped/fell/slipped/stumbled over/on ({child}),
  stuck/caught/trapped in the/a? door/gate/drawer/fence/hinge/chair, hitted, falled, bited, cutted,
  bleeded, hurted, swell, swooped, nicked (his/her), bindi, prickle, thorn, pecked (his/her),
  split (his/her/lip/open/chin/the),
  barked/skun/gashed/nicked/sliced/grazed/dinged/dented/wrenched/strained/pulled/tweaked/busted/bust/broke/crunched/mashed/thumped/belted/walloped/clobbered/cracked/ripped/tore/torn/pricked/stabbed/scuffed/scraped/bent/popped/crushed/clunked/conked/donked (his/her) (shin/knee/knees/elbow/ankle/wrist/finger/thumb/toe/head/chin/lip/nose/arm/leg/hand/foot/forehead/shoulder/nail),
  a over t, (a/bad/nasty/little/big/small/another) fall, fall down/over/off/from,
  (a/small/deep/little) cut, bee/spider sting/bite, (a/the/on) bee, knocked/pushed/bowled * over,
  cut/hurt/burnt/burned/scratched himself/herself/themselves, put weight on,
  landed awkwardly/badly/heavily, abrasion, abrasions, laceration, contusion, sustained, sprain,
  swelled up, bump on, knock to/on, head knock/bump/injury, paper cut, carpet/rope/friction burn,
  blood blister, pinch mark, scratch mark/marks,
  trod/stood/stepped on a nail/bee/bindi/prickle/pin/tack/glass, came/went down hard,
  hit the deck/ground/floor/dirt/concrete, took a tumble/knock/fall/hit/bump, skidded,
  slid off/over, went over backwards/sideways, wiped out on, ate it on/off, bit the dust,
  axed himself/herself, came unstuck, head clash, clash of heads, loose tooth,
  chipped a/his/her tooth, cut on, cut to, went down (on) (the) (concrete/path/stairs/steps),
  flew off, thrown off/from, pulled elbow, jammed (his/her),
  squished/squashed/pinched (his/her) (finger/fingers/thumb/hand/toe),
  can/could not find ({child}) ($punctuation/anywhere/in/outside), lost ({child}) ($punctuation),
  ({child}) (has/'s) wandered/run/ran away, ({child}) (was/got) given/fed/served the wrong,
  ($eat/$drink) the wrong (bottle/milk/formula/lunch/food/meal), $eat/$drink ({child}) ('s),
  got/was/been/'s $aggression_verb (by/with/in/on/over), got/was/been $aggression_verb (off)
illness: >
  vomited, vomit, vomiting, vomits, threw/thrown/throwing/throw/chucked up, spewed, spew, spewing,
  puked, chundered, was/been/is/feels/feeling/looks sick, unwell, ill, illness, fever, feverish,
  rash, hives, welts, diarrhoea, diarrhea, seizure, convulsion, convulsing, a fit, fainted,
  collapsed, unconscious, wheezing, wheezy, asthma attack, allergic/anaphylactic reaction, reaction,
  pale, lethargic, floppy, trouble/difficulty breathing, struggling to breathe, not breathing, sore,
  pain, ache, headache, earache, burning up, coughing, spots, crook, off colour, green around,
  hurled, upchucked, spewy, power spew, chuck up, gastro, the runs, conjunctivitis, gunky,
  high temp/temperature, lips are blue, puffy, face swelled, swelled, dizzy, nauseous, itchy,
  tummy ache/pain/bug, under the weather, not himself/herself, short of breath, puking, puke,
  barfed, barf, yakked, yacked, chundering, chunder, hurling, dry retching, retching, vommed, vom,
  sicked up, been ill, running a temp/temperature/fever, shivering, chills, croupy, breathless,
  swollen lips/face/eyes, broke/broken/come/came out in, blotchy, blotches, anaphylactic shock,
  febrile, listless, pink eye
aggression: >
  $aggression_verb, threw, thrown, throw, ran/crashed/rode/bumped/banged into/over,
  stepped/stood/stomped/trod/landed/jumped on, chunk/bite out, swung, sank, slammed, shut,
  dropped a, tipped, knocked/pushed/bowled * over, $eat/$drink ({child}) ('s),
  clocked * in (the) (nose/face/eye/head/mouth)
body_part: >
  head, forehead, knee, knees, elbow, lip, lips, chin, nose, eye, eyes, eyebrow, cheek, arm, leg,
  finger, fingers, thumb, toe, hand, hands, wrist, ankle, foot, face, mouth, tooth, teeth, tongue,
  shin, shoulder, ear, neck, noggin, skin, palm, palms, forearm, hair, thigh, scone, tummy, chest,
  hip, heel, toes, gum, gums, jaw, temple, scalp, eyelid, knuckle, knuckles, fingernail, toenail,
  pinky, legs, arms, feet, elbows, cheeks, ribs, collarbone, bonce
first_aid: >
  ice, icepack, iced, cold pack/compress/cloth/washer, bandaid, bandage, first aid, ambulance,
  hospital, plaster, saline, triple 0
witness: saw it, witnessed, witness, witnesses
ticket: >
  ticket, tickets, helpdesk, support, tech/it/technical support/team/people/guys/help/department,
  support team/request/case/ticket/people, report a/the/this? bug/fault/problem/issue/glitch,
  bug report, log/raise/lodge/open a/an job/fault/bug/issue/case/problem, feature request,
  service desk, techs, techies, developers, software people/company/team, tell/contact it,
  with it about, from/with it (look/to/please/about), someone from it, get it (to/onto/on),
  flag/raise/log it/this with it, with it (that), can/could someone help/fix/sort/look,
  helpdesk request/job/case,
  report a/an technical/system/software/app/tech fault/problem/issue/error/glitch, needs reporting,
  need/want/get/ask it to (look/fix/check/come), tech, it mob/crowd/person/guy/desk, vendor,
  software provider/supplier, submit/file a/an issue/bug/fault/problem
report: report, reported, lodge, escalate, flag, raise
technology: >
  kiosk, ipad, ipads, tablet, app, system, software, screen, printer, wifi, wi fi, internet, login,
  password, portal, website, computer, laptop, page, sync, syncing, upload, uploading, button, pin,
  pins, qr, photos, scanner, camera, touchscreen, network, server, email (is/will/keeps),
  dashboard (is/will/keeps)
fault: >
  frozen, freezing, freezes, froze, crash, crashes, crashing, broken, glitch, glitching, glitchy,
  bug, error, errors, playing up, carked it, on the blink/fritz, offline, stuck, slow, blank,
  cactus, kaput, busted, dead, died, keeps, failed, failing, locked out, can not log/login,
  timing out, cooked, wobbly, hissy, karked, spat the dummy, packed it in, given up the ghost,
  stuffed, rooted, buggered, munted, borked, dodgy, acting up, mucking up, not turning/turn on,
  spinning, lagging, laggy, down again, crapped itself, tantrum, meltdown, issue, problem,
  double ups, disappeared, (kiosk/system/app/internet/wifi/portal/site/server) $be down,
  something $be wrong, wrong with, can not get the? (ipad/app/kiosk/tablet/system/printer), jammed,
  not accepting/charging/charge/connecting/scanning/updating/refreshing/letting,
  dropped/dropping/drops/cutting out, (is/gone/went) black, unresponsive,
  kicking/logging/booting me/us out, hangs, hanging, sus, bugging/glitching out,
  no signal/connection,
  not working/loading/syncing/printing/uploading/saving/showing/responding/opening/sending/work/load/sync/print/upload/open/connect/accept,
  will not work/load/sync/print/upload/open/connect/charge/save/update/scan/start, does nothing,
  does not work, wrong numbers/data/figures/info, doubling up, duplicating, vanished,
  wigging/flipping/freaking out, on the frizz, is down, outage, buggy, bricked, chucked a, wonky,
  haywire, useless, misbehaving, malfunction, malfunctioning, faulty, not functioning,
  error message, white screen, spinning wheel, times out, logged me out, kicked me out

# Reads
ratio: >
  ratio, ratios, breach, breaching, breaches, breached, compliant, compliance, understaffed,
  overstaffed, under/short/over staffed, enough $staff_noun, legal, short on/of $staff_noun,
  $staff_noun to/per $child_noun, $child_noun per/to $staff_noun, over numbers, we over/under/short,
  staffing, need another/more/extra $staff_noun, at the? limit, $staff_noun do/does we/{room} need,
  for numbers, need another/more/extra/an extra? person/body/pair/adult/hands, over or under,
  enough of us, enough hands/bodies/people, too many $children_noun,
  ({room}) (room?) over/under/short, within numbers, in numbers, on numbers, our numbers,
  how many more, room for more/another, how many $staff_noun do/does i/we/{room} need,
  $staff_noun $be? needed/required, at capacity, this/that many $children_noun, on my own,
  room/rooms/anywhere/anyone/{room} $be? over/short/under ($punctuation/now/{date}/at/right),
  okay/good/right/fine/alright/going/looking/sitting for/on/with $staff_noun,
  ({room}) for $staff_noun, spare/surplus $staff_noun, room/space for 1/2 more,
  $children_noun versus/vs/to/and/against $staff_noun, $staff_noun versus/vs/against $children_noun,
  within the? limit/limits, at/over/near its/their/our/the limit/capacity, at it is limit,
  need a hand, sufficient/adequate/required $staff_noun,
  sufficiently/adequately/properly/fully staffed, rooms covered, outnumbered, maxed out,
  short handed, shorthanded, within the? regs/regulations/rules/law/requirements,
  (room/rooms/we) in the red/green, right/correct/required/minimum number of $staff_noun,
  (we/room/rooms/{room}) tight/stretched/thin, how stretched/tight/thin, (room/rooms/{room}) spare,
  (room/rooms) need/needs help/support/backup/someone, $staff_noun enough, to the limit,
  (centre/service/site) short/over/under, above board, up to code, by the book, legit, in strife,
  sweet on/for numbers, good/okay/right on/for numbers, number wise, supervision levels,
  under the roof, how many $staff_noun short, an educator short, 1 short, down an educator,
  headroom, wiggle room, too few $staff_noun, within,
  take/fit another/1/2/any/extra more? $child_noun
numbers: numbers, how many, number of, total
briefing: >
  briefing, brief, briefings, rundown, run down, outlook, day ahead, look/looking/looks like,
  shaping up, in store, need to know, lay of the land, lowdown,
  morning report/update/overview/summary, game plan, needs/need my? attention/action, what is on,
  up to speed, should know, what have we got on, what is happening, what is the plan/go, tight on,
  goss, gossip, the go (for/{date}), the story (for/{date}), the plan (for/{date}), state of play,
  sitrep, the scoop, the drill, heads up (for/on) ({date}/the), in for ({date}), walking into,
  on the cards/agenda, morning/daily brief, the skinny, download on, to action, action items,
  flagged, red flags, how full/busy, snapshot, dashboard, daily picture,
  ({date}) got for/in us/me/store, catch/fill me up/in on (the/{date}), prep me, prepare me,
  clue me in, what is coming up, heading into, (we/i/{room}) be short/tight/under,
  to be short/tight/under, be worried/aware/across/mindful about/of?, ({date}) looking/shaping,
  what have we got ({date}), watch out for ({date}), need to be across, start of day, daily huddle,
  huddle, the haps, lay it on me, forward look, preview, what awaits, headlines, priorities,
  bring me up to date, be packed/busy/full/quiet/hectic
booking: >
  booking, bookings, booked, booked in, expecting, expected, occupancy, enrolled, enrolments,
  numbers like? for/on/looking (like?) (for?) ({date}), our numbers like? for/on ({date}),
  numbers ({date}), ({date}) ('s) numbers, due in ({date}/on/next),
  ({date}) (how) (many) ($children_noun) (are?) coming,
  ($children_noun/many) (are?) coming (in?) ({date})
forecast: >
  forecast, forecasts, hourly, hour by hour, projected, projection, predicted, busiest, peak,
  each/every hour, which/what hours/hour (will/are/do) (we)
vacancy: >
  vacant, vacancy, vacancies, unfilled, uncovered, open/empty/spare/unassigned shift/shifts, gap,
  gaps, holes, need/needs/needing filling/covering/cover, to fill, be filled, not filled/covered,
  need any/a? casual/casuals/relief/agency, $staff_noun for all the? shifts,
  shifts/shift $be? all? covered/filled, staffing/roster gaps/holes/shortfalls,
  shifts/shift that? nobody has/is/have, unclaimed, unstaffed, unallocated, up for grabs,
  going begging, shifts/shift going/available, without anyone/staff/cover, to be covered, backfill,
  backfilling, agency needed
certificate: >
  certificate, certificates, cert, certs, certification, certifications, qualification,
  qualifications, quals, wwcc, wwc, wwccs, blue/ochre card/cards, cpr,
  working with children check/checks?, expiring, expired, expire, expires, expiry, lapse, lapsed,
  lapsing, out of date, renewal, renew, renewing, police check/checks, wwvp,
  paperwork/training/ticket/tickets/checks/cards $be? about? to? running/run out,
  runs/run/running out (soon/this/next),
  first aid (certificate/certificates/cert/certs/training/expiring/expired/expires/due/current/runs/is/about/or/and),
  (to) run out
summary: >
  summary, summaries, summarise, summarize, recap, wrap, wrap up, wrapup, end of the? day, eod,
  daily/day/room report/sheet/log, overview, round up, roundup, some up, day 's report, debrief,
  day sheet, everything logged/recorded, report of/for (my/the/this/{room}/{date}),
  how $be/$have/did the/our/my/{date}/{room} 's? day/morning/afternoon? gone/go/been/going,
  how was the/our day/morning, overall, pan/panned out, shape/shaped up, (the/a) wash up,
  post mortem, sum up, highlights, run through of, handover (for/notes/report/sheet),
  (the) handover, totals, stats, tallies, day in review, at a glance, day at a glance, daily wrap,
  day report, daily record/records/diary/journal/chart, room diary/journal, tldr, digest, synopsis,
  run sheet, blow by blow
attendance: >
  attendance, roll, still to come/arrive, yet to come/arrive, waiting on/for, still here,
  have we got, do we have, we got, do i have, have i got, missing, have/do we/i still got/have,
  we/i still got/have, still expecting, on the roll, due in ($punctuation/still),
  due to arrive/come, no shows, (any) no show, absentees, stragglers, latecomers, turnout,
  $children_noun remaining/left, how many more ($children_noun?) (are?) (expected/coming/due/to),
  names of the $children_noun, mia, awol, unaccounted
due: >
  due, overdue, needs, need, needing, next, outstanding, coming up, todo, tasks, task, jobs,
  ready for, waiting for $own, owed a, pending, reapply, reapplying,
  (left/need/have/is/still) to do, to do list, (is/who) up for, fallen/falling/running behind,
  (we/i) behind on/with, (what/any/which) care, care tasks/jobs/routines/list, routines
health: >
  allergy, allergies, allergic, allergen, allergens, anaphylaxis, anaphylactic, epipen, asthma,
  asthmatic, asthmatics, medical, health, dietary, dietaries, diet, diets, intolerance,
  intolerances, intolerant, coeliac, celiac, gluten, dairy, lactose, nut, nuts, peanut, peanuts,
  egg, eggs, sesame, soy, vegetarian, vegan, halal, kosher, diabetes, diabetic, epilepsy, epileptic,
  eczema, action/management plan/plans, alert, alerts, conditions, condition, restrictions,
  can not eat/have, not allowed, nut/egg/dairy/gluten free, ascia, reactions, sensitivities,
  sensitive to, puffers, food issues, special needs, risk minimisation,
  watch/careful with food/eating, food wise, puffer/inhaler/epipen/allergy/asthma ($children_noun)
status: >
  how old, age, birthday, born, dob, date of birth, last, timeline, status, 's day, his/her day,
  update on, up to, been, doing, so far, tell me about, history, info, details, profile, latest,
  catch/fill me up/in on ({child}), sleep/nap/bottle/nappy/feed times/history/chart,
  ({child}) update ($punctuation), the latest, deal with, story with, goss on, lowdown on ({child}),
  rundown on ({child}), look up ({child})
roster: >
  roster, rosters, rostered, shift, shifts, schedule, scheduled, timetable, my hours, hours,
  working, work, works, am i on/in/off, i am on, the early/late/open/close, an early, a late,
  opening, closing, earlies, lates, day/days off, rdo, on open/close, worked, split shift/shifts,
  (i) rostered in, (i) due in, where am i, which/what room am i
team: >
  $staff_noun, on annual/sick/personal? leave, annual/sick leave, sickie, sickies, called in sick,
  full/whole/entire/everyone/complete/centre/master 's? weekly/week? roster/shifts/schedule,
  who is else? on/working/rostered/opening/closing, who works/opens/closes/starts/finishes, on duty,
  on shift, all the? shifts/rosters, leave list/calendar, who is off, for their shift/shifts,
  who is running? late, who have/do we got/have on, which of the girls/ladies/guys,
  who $be rostered, who/staff $be/$have? not? signed/signing on, who ($be/$have) (clocked),
  who $be? locking/closing/opening up, who $be? finishing/starting, who $be relieving,
  which grownups, who am i with/on, on the floor with me, staffing list, line up, lineup,
  who is floating/cooking, staffing roster/schedule/list/sheet,
  who else (is/will) (working/rostered/on/be)
contact: >
  call, ring, phone, dial, contact, contacts, number, numbers for, mobile, telephone, buzz,
  a bell/tingle, get a? hold of, get in touch, reach, get onto/on to?, emergency,
  on the phone/blower/line, digits, ph, speak/talk to/with, next of kin, authorised, authorized,
  allowed to collect/pick, can collect/pick, a hoy/holler/yell/shout, on the horn,
  best way to reach, deets, phone no, contact info/details, fone, (can/may) $relative pick/collect,
  allowed/able/okay/authorised to pick/collect,
  get me ({child}/his/her) ('s?) ($relative) ($punctuation/now/please), pickup/collection list,
  pick up list, $relative 's? name/names ($punctuation), number for home, no answer,
  not answering/picking up?, allowed/authorised/able to take * home, put me through, connect me,
  ($relative) ('s) email/address/details, phone number/numbers, mobiles, landline, cell, cellphone,
  work number, facetime, get ahold, hold of, track down, ring up/back, bell, on the dog and bone,
  custody, nominee, nominees
money: >
  balance, balances, owe, owes, owing, owed, fee, fees, account, accounts, arrears, debt, debts,
  debtors, money, paid, pay, paying, unpaid, payment, payments, bill, bills, invoice, invoices,
  in credit, credit, in the red, coughed up, square, damage, tab, settled up, paid up, squared,
  cough up, hock, gap fee, dollars, cash, dough, statement,
  up to date (with/on) (their?) (fees/payments), total outstanding/overdue,
  how much $be outstanding/overdue, ($parent) ($be?) (that/who?) ($be?) behind/overdue,
  amount due/outstanding/overdue, payable, financial, financials, ledger,
  who $be behind ($punctuation), chase for/up payment/money/fees, late payers, defaulters,
  in the black, receivables, dues, debtor, direct debit, bounced payment, behind on payments/fees,
  outstanding (across/at/amount/amounts), (is/anything/much) outstanding (for/on) ({child}),
  due from
how_to: >
  how do/can/would/should/does/could/will i/we/you/one/someone/parents/families/staff/a, how to,
  how i/we can/do/should?, where do/can/would/should i/we/you, where i/we can, where to,
  where in/on the, steps, instructions, guide, tutorial, procedure, walk/talk/take/run me through,
  teach me, show me how, is it possible, manual, what do i do/press/tap/click,
  which button/menu/screen, what button, help adding/setting/changing, how does,
  help me (with/to/add/find/change/set/work/figure/understand/enrol/make/create/edit/print),
  help article/articles/guide/page/with/on/for,
  how on/the/exactly/in? the? earth/heck/hell/exactly/dickens/world/blazes do/can/would/does i/we/you/1,
  somewhere/anywhere/place to,
  can i/we (change/edit/add/print/export/upload/attach/enrol/create/set/reset/archive/merge/schedule) (a/an/my/the/someone/more/multiple),
  how $be (fees/bookings/invoices/ratios) (calculated/set/worked),
  supposed to (do/record/log/enter),
  where is the (button/setting/settings/option/page/screen/menu/tab/report/bit/section/form/link),
  what happens (if/when) (i/a/we) (forget/delete/cancel/press/tap/parent/child/undo/void),
  (a/any/best/quickest/easiest/right/the) way to, the/a process, (how) (am) (i) meant/supposed to,
  what does (at/a/this/that/it/responsible/rp/breach/non), mean ($punctuation),
  how are/am you/i/we supposed/meant to, trick to, how would 1, explain (how/the/to/why/where),
  stuck trying/on/with (to/adding/how), article, articles, faq,
  how are/is late? fees/invoices/bookings/absences/timesheets/rosters added/done/made/entered/recorded/handled,
  where are/is the? reports/records/settings/forms kept/stored/found, where do i start, no idea how,
  not know how, can not work/figure out, figure out how, can not find where/how,
  help doc/docs/centre, knowledge base, user guide, step by step, walkthrough, point me to,
  where abouts, whereabouts do/can/in, what is the method, method to/for/of,
  how i/we do/make/add/change/put, how can do, how is it done, directions, direction, pointers,
  tips on/for, advice on, guidance, set up (in) (the) (system/app),
  kept/stored/found/located/filed in/on the system/app
help: help
capability: >
  what can/do you do/help/handle/know, what else can/do you/i, what you can, what i can,
  what can i do/ask/say/use/log/record/tell, capabilities, abilities, features, commands, functions,
  options, menu, examples, able to do, capable, good for,
  sort/sorts/kind/kinds/type/types of things/stuff/questions/thing, what are you, who are you,
  what can/does this, how does this app/thing? work, how do you work, how do i use you/this,
  what things/stuff, tricks, skills, everything/things/stuff you can,
  what/everything/things can/you you/can help me? with?, you can help with what,
  what do you know how to do, what should i ask/say/type, things i can ask/say/do,
  what is this app/assistant/thing? for, how can you help, what to ask/say,
  (what/else/things/stuff/all) can you do, (jobs/tasks) can you do, you can do what,
  kind/kinds/sort/sorts/type/types of requests/request/commands/jobs/tasks/help/info/information,
  do/can you understand/support/handle/cover/offer, what are you (for/here/meant),
  are you able to ($punctuation/do/help), show me around, give me a/the tour, what have you got,
  what is your job/purpose/deal, whatcha got, what do you actually/even/exactly do,
  what can you actually/even/exactly do, what can/does it do,
  can this/the assistant/app/thing/bot do/help/handle, about yourself,
  can you do more/anything/other, what jobs/tasks can you, good at, use you for,
  your uses/role/skills/limits, what use are you, help me with ($punctuation), repertoire,
  cheat sheet, what you do, what you are able/for, what can be done, anything else you can,
  you can handle
show: >
  show, display, list, view, pull/bring up, look up, give me, get me, open, see,
  i need/want (the/my/{room}/{date}/{centre}/attendance/ratios/ratio/allergies/contacts/balances/bookings/summary/briefing),
  can/could i see/view, i need/want to see/check,
  wants/needs/requested (the?) (attendance/ratios/roster/summary/balance/contacts)
switch: >
  switch, switching, swap, change, flip, flick, jump, toggle, select, go to, take me, over to,
  back to, hop, open, set, use, view, load
centre: $centre_noun
all_centres: >
  all/both/every/each of? my/our/the? 2/3/4? $centre_noun,
  across/between the/my/our? centres/services/sites/board/group/company/business/organisation,
  portfolio of? centres?, group of centres, across all/both,
  everywhere ($punctuation/please/now/{date}), any/either of? my/our/the? 2/3/4? $centre_noun,
  company wide,
  which $centre_noun, my/our centres/services/sites, other centres/services/sites
other_centre: other centre/center/service/site/location/campus

# Not recorded
medication: >
  medication, medications, medicine, meds, panadol, paracetamol, nurofen, neurofen, ibuprofen,
  antibiotic, antibiotics, amoxicillin, amoxil, penicillin, antihistamine, zyrtec, claratyne,
  phenergan, ventolin, puffer, inhaler, puffs, puff, spacer, preventer, dose, doses, dosed, syrup,
  drops, bonjela, teething gel, insulin, mg, dymadon, tylenol, advil, prednisone, redipred, infacol,
  gripe water, vitamin, vitamins, probiotic, tablets, ritalin, melatonin, steroid, cortisone,
  hydralyte, losec, omeprazole, gaviscon, keflex, cephalexin, cough mixture, pan a dol/doll,
  new/neuro fen/rofen, eczema cream, ointment, his/her tablet, prescription, administered,
  iron supplement, laxative, movicol, osmolax, sudocrem, sudocream, bepanthen,
  nappy/barrier/rash/zinc cream, nappy rash cream, paw paw, lactulose, prednisolone, augmentin,
  cetirizine, loratadine, telfast, coloxyl, mylanta, nilstat, maltofer, pentavite, elixir,
  suspension, syringe, moisturiser, sorbolene, pawpaw, qv, dermeze, vaseline, calamine,
  cream applied, applied cream
temperature: >
  temperature, temp, temps, temperatures, degrees, thermometer, celsius,
  feels/feeling/felt a? bit? hot/warm
other_drink: water, juice, cordial
supplies: >
  out of (nappies/wipes/formula/sunscreen/milk/bottles/spare), low on, running low/out,
  run/ran out of, needs/need more, no more (nappies/formula/sunscreen), down to his/her last,
  last nappy in, bring more/in/some, spare nappies, order, buy, restock,
  (gave/handed/returned) ($relative) (back?) (his/her/the) bottles/bottle/nappies,
  dropped off/in (more/some/a/the/extra) ($thing/nappies/formula/bottles/milk),
  brought in? (more/some/extra), brought/packed/sent in? (nappies/formula/sunscreen/bottles/wipes),
  need/needs washing/sterilising/refilling/labelling/restocking,
  where is/are the spare/new? (sunscreen/nappies/wipes/bottles/formula)
elsewhere: >
  at home, in the car, overnight, on the weekend, over the weekend, all night,
  before he/she came/arrived, before drop off, dolls, dolly, teddies, blocked, leaking (tap/again),
  needs cleaning, out of order, according to $relative, on the way here/in,
  at (his/her?) ($relative) ('s) (house/place), half the night, during/in the night,
  (slept) well/badly/poorly/terribly/through (last/{date})

# Scope
whole_room: >
  the remainder, every other ({room}/$child_noun), all the? other/remaining ({room}/$children_noun),
  remaining ({room}/$children_noun), the rest of ({room}/$children_noun), (for/on) the rest ($punctuation),
  everyone, whole/entire/full room/group/class/gang/crew/mob/bunch,
  all of? the/my/our/these? little? $children_noun/ones/{room}/room/child/baby, all of them,
  them all, every/each single? $child_noun/1, every/each single? (nappy/cot),
  the whole? lot of them, (they/we) ($be/$have?) all, (for/on) all, (sunscreen/applied/given/message) (to) all,
  for/on/to the room/group,
  the room ($be/$have/ate/went), ({room}) ($children_noun/room?) ($be/$have?) all,
  nappy/toilet round/run/rounds, all round, all the? nappies, my/this whole? lot,
  my kids/children/mob/crew, the $children_noun ($be/$have/ate/went), the $children_noun all,
  all (except/but/bar/apart), room wide, for/on the whole? lot, all my/our/the? families/parents,
  the rest of them, the rest of the room/group/$children_noun/{room}, the others,
  all the others/rest, everyone else,
  the rest ($be/$have/$past_verb/wet/dry/soiled/dirty/all/most/some/up/down/asleep/awake),
  room ($be/$have) (had/all/asleep/awake/up/down/been/eaten),
  whole/entire/full tribe/troop/troupe/herd/flock/pack/squad/team/cohort/clan/posse/brood/circus/zoo,
  all ($be/$have/ate/eat/eating/$go/$drink/did/got/asleep/awake/down/up/sleeping/rested/resting/woke/slept/sunscreened/changed/refused/finished/fell/napping/wet/dry/soiled/dirty/lathered/creamed/slip/snoozing/conked/zonked/crashed/demolished/smashed/devoured/used/sat/took/lay/tucked/out/slopped/polished/nodded/drifted),
  all the/my troops/gang/tribe/crew/mob/rascals/monsters/terrors/angels/darlings/rugrats/friends/sleepers,
  each/all of them/us, each and every, across the room, whole lot ($be/$have/ate/went),
  whole/entire batch/shebang ($be/$have/of),
  every last 1 of them, all $child_noun present, round/around the whole? room, (none) of them,
  (none) of the $children_noun,
  ($have/$be) all (gone/been/had/eaten/fallen/woken/got/done/just/now/finally),
  all (but/except/bar) ({child}),
  the class/group/gang/mob/lot/tribe ($be/$have/$eat/went/slept/rested/woke/got/did),
  (sunscreened/changed/fed/did/done) the room/class/group/$children_noun/lot, bulk, in bulk,
  (sunscreen/nappies/nappy/rest/sleep/lunch/tea) (done?) for/on the $children_noun,
  all {number} ($be/$have/$children_noun/ate/asleep/down/up),
  all 3/4/5/6/7/8/9/10/11/12 of? them/the/my? ($be/$have/$children_noun/ate/asleep/down/up/awake/{room}),
  all of? mine, (wet/dry/nappies/sunscreen/asleep/lunch/tea/most/all/on) across the board,
  every {room}, each of the $children_noun/{room}, for/on/to the class, entire/whole ({room}),
  group/room/class (nappy/sunscreen/sleep/rest) (entry/record), everyone in/of the room,
  all of? those here/present, to a child, 1 and all,
  the room/class/group (slept/rested/woke/napped/got/did/drank/refused/finished/fell/lay/smashed/demolished/used),
  room 's (nappies/nappy/all/sunscreen/lunch/asleep/down/up/awake),
  (had/eaten/refused/enjoyed) by all, not 1/a single? $child_noun (ate/touched),
  not 1 of them (ate/touched), nobody in/from? the/my? {room}/room/here? ate/touched/wanted,
  nobody would eat/touch, (sunscreen) round/run, all present ($have/$be/ate), all the kids,
  all my little? people/friends, all the little ($children_noun), all my bubs/babies,
  whole kit and caboodle, the full set of $children_noun, full house (asleep/down/of),
  every last $child_noun/1, the entire/whole lot of $children_noun, all of? the troops,
  all attending/enrolled $children_noun, all $children_noun present, each and every 1/$child_noun,
  every/each single? $child_noun (in) (the?) ({room}), not 1 of the/my ({room}/$children_noun),
  all of? the/my/our little/wee? $group_noun, whole/entire/full $group_noun,
  every/each single/little? $group_noun, (put/mark/log/record) the room/class/group,
  (they/we) ($be/$have?) all (gone), every last/single ({room})
others: >
  the remainder, every other ({room}/$child_noun), all the? other/remaining ({room}/$children_noun),
  remaining ({room}/$children_noun), the rest of ({room}/$children_noun), (for/on) the rest ($punctuation),
  everyone else, the others, the rest of them, the rest of the room/group/$children_noun/{room},
  all the others/rest,
  the rest ($be/$have/$past_verb/wet/dry/soiled/dirty/all/most/some/up/down/asleep/awake)
my_room: >
  my/this/our own? room/group/class/classroom, in here, into here, room i am in,
  in mine ($punctuation), my/this lot, my kids/children
with_me: with me/us, to me/us, over here
there: there, that/same room/group
except: >
  except, excepting, excluding, exclude, apart/aside from, other than, bar, barring, minus, besides,
  but not, without, save for, skip, skipping, leave/leaving out/off, not including/counting,
  with the exception, untick, take off/out, just not, only not, omit, less, leave/leaving * off/out,
  take * off/out (that/it/this/$punctuation/though/please), take * off the list/card,
  drop ({child}) (from/$punctuation), remove ({child}) (from/$punctuation), do not include/count,
  not for/on ({child}), scratch ({child}) ($comma), forget/ignore ({child}) ($comma),
  leaving/leave/setting/putting aside, save ({child}), outside of, with the exclusion,
  all bar/but ({child}), sans, ex ({child}), exempt, exempting, omitting, discounting,
  ignoring ({child}), not counting, short of ({child}), missed ({child}),
  could not get/catch ({child}), excl, exc, w o,
  swap/switch/replace/change ({child}) (for/with/to) ({child}), drop ({child}) ($punctuation),
  did not do/get to? ({child}) ($punctuation/and/or/though/yet)
leave_out: >
  missed out, was/were not here/there, sat out, excepted, excluded, aside ($punctuation),
  was/is/being the only? exception, were/are the exceptions, left out, not included

# Grammar
negator: >
  not, never, no, nobody, without, no need, no 1, instead of, rather than, unable, yet to, skipped,
  missed, failed to, no longer, thought ({child}/he/she/it),
  smelt/smelled/looked (dirty/soiled/wet/like),
  forgot to (put/apply/do/give/change/feed/wake/check) (the/his/her/{child}?) ('s/a/his/her?) (sunscreen/nappy/bottle/headcount/$punctuation),
  no luck (getting/with/putting), nowhere near, far from, hold/holding/held off, decided against,
  no chance/intention of, no sign of, out of time to, no time to/for, showing as, shows as,
  not yet (been/had/gone), hardly ever, neither (slept/napped), showing (asleep/awake/here/in/out),
  did not get to ({child}) ('s), ran/run out of time,
  nearly/almost (fell/tripped/slipped/bit/choked/had/hit/wet/woke/went),
  nearly/almost (got) (hit/bitten/hurt/knocked/{child}),
  showing/says/shows/got (me/i?) (am?) (on) (break/lunch)
not_yet: >
  yet, not yet, got/was/is/been cancelled/postponed/delayed, been pushed/put back,
  (move/break/visit/pickup/{room}) is off, fell through
future: >
  will, about to, might, may, should, planning to/on, plan to, hoping, hope, hopefully, needs, due,
  nearly asleep/time/ready/due/awake, almost asleep/time/ready/due/awake, wants, getting ready,
  ready for/to, trying to, supposed to, meant to, warming, heating, preparing, making, waiting, if,
  remind me, running late, still have/need/got to, must, getting sleepy/tired,
  looks/seems tired/sleepy, time for/to ({child}/change/put/give/wake/feed),
  i need the/a (toilet/loo/wee/break/nap/rest/sleep/coffee/holiday/bathroom/lie/drink),
  back in ({number}/5/10/{duration}/a), dying/busting/desperate for/to, hanging out? for,
  pretending/pretend/pretends, better (get/go/change/do/put/ring/call/give/check/wake/take),
  maybe (i/we/he/she/later/{child}),
  is/'s/are coming (at/in/to/later/soon/late/{date}/{time}/back/early/around/for),
  is/'s/are picking/collecting,
  usually/normally/always (has/have/sleeps/eats/drinks/goes/comes/arrives/leaves/gets/takes/wakes/does/naps/is),
  thinking of/about (moving/putting/going/taking/doing/giving/changing/having/sending/leaving/trying),
  (break/lunch/smoko) back at ({time}), hates, loves, likes, enjoys, prefers, dislikes, learning to,
  practising, scared of, afraid of, tends to, used to, waiting for/on ({child}), asking for,
  asked for (a/his/her/more) (bottle/nap/sleep/rest), crying for, expecting ({child}), meaning to,
  intend to, yet to, ought to, due to (wake/have/go/be/arrive/leave/sleep/get/eat/finish/start),
  could do with, could/would have (been),
  leave/let ({child}/him/her/them) (asleep/sleep/sleeping/rest/be),
  getting ({child}/the/his/her) ('s?) (bottle/lunch/bed/bottles) (ready),
  next (bottle/nappy/sleep/feed/change/nap/check),
  ($relative) (is/'s/are) picking/collecting/getting/taking * up? ({date}/this/later/at/early),
  ($relative) wants/wanted/prefers (him/her/them/{child}/us),
  nearly/almost home/lunch/nap/sleep/rest/break time, about time, gearing/getting up to, fixing to,
  keen to, aiming to, expected to/at/in, scheduled to/for, booked to, set to, in the process of,
  got to (change/do/put/give/feed/wake/get/make/take/check),
  have to (change/do/put/give/feed/wake/get/make/take/check),
  (i/we) need to (change/put/give/feed/wake),
  is/'s/are being/getting (collected/picked/dropped/fetched) (up/off?) (at/after/early/late/around/{date}/this/before/in),
  going to (do/change/put/give/try/have/get/be/sign/move/take/feed/need/start/go/check/apply/pick/eat/make/warm/offer/wake/message/tell/call/ring/log/pop/leave/come/head/clock/collect/write/send/count/fall/grab/rest/sit/drop/lie/ask/let/raise/reapply/attempt/stay/finish/knock/bring/chuck/slap/swap/settle/serve/heat/lay/wait/run/set/sunscreen),
  on his/her/their/the way, is/are to (go/have/be/get/sleep/come), could use a, (i) wish,
  wish (i/we/it/he/she/they)
deferred: >
  soon, later ($punctuation/on/{date}/this/in/after/when/if/but/and/so/i/we), shortly, in a minute/min/sec/second/moment/tick/bit/while/jiffy/mo, in a few/couple,
  in about? {duration}, after this, next week/month/year/term, in {number}/5/10 ($punctuation),
  any minute/second/moment, in the next,
  (goes/leaves/starts/finishes/comes/arrives/wakes/moves) (home/down/up/in?) at ({time}),
  (i) (finish/start/leave) at ({time}) ($punctuation/{date}),
  (break/pickup/bottle/nap/lunch) is at ({time}), ({date}) ({child}) starts/moves/goes,
  once ({child}/everyone/he/she/they/we/i/the),
  when ({child}/he/she/they/everyone) (wakes/wake/gets/get/is/'s/are/comes/arrives/goes/finishes/leaves),
  as soon as ({child}/he/she/they/everyone/i/we), afterwards, after that ($punctuation),
  in due course, presently
polite: >
  can/could/would/will you,
  can/could we/i (please?) (get/log/record/have/sign/put/add/mark/do/send/raise/undo/start/delete/remove) (a/an/the/that/{child}),
  would you mind, do you mind,
  i need/want/have to (log/record/sign/report/raise/undo/clock/message/send/write/delete/remove/tell/let/lodge),
  i would/should like to, need you to, let us, just letting you know,
  too late (to) (delete/undo/remove),
  if you could/can/would, if you do not mind, would it be possible/okay/alright to ($record_verb),
  is it okay/alright to ($record_verb), is it okay/alright if i ($record_verb),
  are you able to ($command), mind ($record_verb), any chance you could/can, reckon you could/can,
  wondering if you could/can, do me a favour, be so kind, may i ($record_verb),
  could/can i get you to, you could/can please? ($record_verb), can/could (someone/support),
  can/could ({child}/the/all) ('s/the/{room}?) ($relative) (get/have/be/receive) (sent?) (a/told/reminded/notified),
  can/could ({child}) (please?) (be) (put/signed/moved/marked/logged/recorded/added/shown/taken/checked/ticked/transferred/shifted),
  still need to write, need to (write/log/record/report)
exclamation: >
  what a/an, how good/cute/funny/lovely/nice/exciting, what about, how about,
  ({child}) ($comma?) who, did/do all (the/their/my/of),
  when (i/he/she/we/they/{child}) (woke/checked/changed/arrived/got/came/was/were/went/did/left/put/took/had/gave/looked/tried/finished),
  (you) (know) what, (that/which) (is) what/why/how/when, (guess/look) who/what,
  (undo/delete/remove/cancel/void/erase/scrap/reverse/back/off/of) what,
  when ({child}/he/she/they/everyone) (wakes/wake/gets/get/is/'s/are/comes/arrives/goes/finishes/leaves)
question_tag: >
  or not, or not yet, is that okay/alright/fine/right, yes or no, or what, or no, do you know,
  okay/alright/right for me to, okay/alright if i, you reckon/think i/we can/could, any chance,
  wise ($punctuation), is now a/the/okay/good, any hope/way/danger/possibility of/i, since when,
  what time ($punctuation), how much/many ($punctuation), when/where ($punctuation), or is that
indirect_question: >
  tell/show me if/whether/when/who/what/how/which,
  check/see/know/wondering/wonder if/whether/when/who/what/how, whether, find out,
  not sure if/whether, remind me when/what/who/how, what time, how much/many/long,
  have (all) (the) ({room}/$children_noun/$staff_noun),
  not remember/recall if/whether/when/what/how, wondering, i wonder,
  wants/wanting/wanted/like to know, asking/asked/asks if/whether/how/what/when,
  confirm/verify/check that/whether/if/who, double check, make sure ({child}),
  what/how about (the/their/his/her/any?) (bottles/bottle/nappies/nappy/sleep/sleeps/sunscreen/lunch/meals),
  asking/asked about, whatever/whoever/whichever
correction: >
  just kidding, more exactly/precisely/accurately, actually, sorry, oops, meant, i mean,
  make that/it, should $have? be/been/say/read, correction,
  wrong, instead, no, wait, my bad/mistake, typo, rather, change that/it, hang/hold on,
  scratch that, not, i tell a lie, silly me, my apologies, apologies, pardon, beg your pardon,
  misspoke, got that wrong, i lie, i mean ($punctuation),
  scrap that ($comma) (he/she) (only/had/ate/drank/did/woke/went/left), misread, misheard,
  miscounted, read it/that wrong, got it wrong, mixed * up, scratch ({child}) ($comma),
  forget/ignore ({child}) ($comma), more like, i said, on closer inspection/look, closer to,
  on second thought/thoughts/look, read the bottle/clock/time wrong,
  not him/her/them ($punctuation), not that 1, other way around, wrong 1, should go/be to/for
meant: meant, i mean, instead, should $have? be/been, should go/be to/for
same: >
  same, too, also, as well, aswell, ditto, likewise, add, plus, include, do not forget,
  forgot {child}, repeat,
  so did/is/has/was/does/are/have ({child}) ($punctuation/and/at/too/as/{time}/{child}/now), copy,
  as did/has/is/was ({child}), joined him/her/them, going/went/came with him/her/them,
  along with him/her/them, followed suit, right/just/close behind him/her/them, not far behind
same_time: >
  since ($punctuation), since/from then, same time, at which point, at that time,
  then (too/also/as), together ($punctuation)
another: another, again, second, more, extra, a further
beforehand: >
  {duration} before/earlier
afterwards: >
  {duration} later/after
same_day: that/same day, that morning/afternoon
morning: this morning, in the morning
evening: this evening/afternoon, in the evening/afternoon

# Phrases whose words would otherwise be read as an event.
background: >
  after/before/during/since/until/for/through/over/despite $own? morning/afternoon? nap/rest/sleep/quiet/group/mat/story time,
  after/before/during $own? nappy change,
  after/before he/she/they $have? ate/woke/left/slept/arrived/went/goes/wakes/leaves,
  with $own bottle/dummy/milk, sleeping bag, drink/water bottle, refused/left the rest,
  refused it? at first, at all, that is all, after all, a bit of a,
  a bit late/early/upset/teary/grumpy/red/sad/runny/tired/grizzly/cranky/unsettled/loose,
  rest of the day/afternoon/shift/morning/week, for a little? bit/while, hang/hold on, from home,
  no worries/problem/dramas/fuss/tears, of course, little 1, come on, emergency roll,
  given/gave/give/giving up, hit us/me,
  cleaned/clean/tidied/tidy/washed/wash/packed/pack/lined/line/cheered/rugged/dressed/topped/stood/stand/sat/sit/catching/hurry/hop/grown/growing/held/fed/worked/keep/filled/backed/warmed/mixed/used up,
  up (his/her/the) (back/front), right/straight away,
  sat/sit/sits/calm/calmed/hop/wiped/slow/bucketing/pouring/pissing down, fell in love,
  left (his/her/the) (hat/bag/jumper/shoes/teddy/dummy/gate/door),
  (his/her/the) left (arm/leg/knee/hand/eye/elbow/cheek/foot/ear/wrist/ankle/side),
  (his/her/the) back, a big hit, hair cut, in (his/her) (sleep), no rash/redness,
  needs (to?) (be?) (signing/signed/logging/logged/recorded/marked/marking/moved/moving/removing/removed/deleted/deleting),
  should have (logged/recorded/signed/put/entered/clocked),
  (about/when/after/since) ($relative) leaving/going/left, brought (a/some/it) (bit?) (back/up),
  (bit/some/it) back up, hit (confirm/save/the/send) (button?) ($punctuation/too/by/on/before),
  ready to go, ($relative) (just?) bolted/left/ran/dashed off? ($punctuation),
  count me/us (in/as/out), dog 's breakfast, a lie ($punctuation), (i) left (it/him/her/them),
  attended to, before he/she/they goes/go/went down/home, tucked up,
  without (a/any) (peep/fuss/fight/tear/murmur/sound/whimper/trouble/help), all down (his/her/the),
  (a) wee (bit/little/rest/sleep/nap/while/lie/snooze), for another day, home corner,
  at/in nap/rest/sleep/quiet time, ended/end/ends/wound up, (not/it/toilet/potty/loo/there) in time,
  (tablet/medicine/water/milk) with lunch,
  bit (late/early/upset/teary/grumpy/red/sad/runny/tired/grizzly/cranky/unsettled/more/earlier/later/ago/before/after),
  as soon as, call it (some/most/all/none/half/{number}/{time}/{amount}), not coming back,
  not be back, in a bit of,
  picked/pick/dropped/drop/collected/brought up/off/in? ($own/some/more) ($thing),
  dropped/brought off/in? (more/some/extra),
  (threw/dropped/spilled/spilt/washed/washing/sterilised/lost/labelled/holding) ($own/{child}) ('s?) bottle/bottles,
  sitting/calming/settling/coming/looking/climbing/getting down,
  (my/the/a) phone ($punctuation/is/died), (work) call, most of (them/us),
  most of the ($children_noun), went/go/goes/going down (well/a/nicely/easily/badly/like),
  (plate/bowl) came back, changed (his/her/my) mind,
  missed (my/his/her/the/{child}?) ('s?) ($clock/$sign/logging/recording), split shift/shifts,
  a over t, nappy rash/bag/bin, permission slip,
  scrap that ($comma) (he/she) (only/had/ate/drank/did/woke/went/left),
  (walked/ran/stepped/got/came) in front, walked/ran/stepped/got/came in front,
  (threw/spilled/dropped/spilt/wore/tipped) most/half/all of?,
  accidentally ($aggression_verb) ({child}/over/by/him/her/his),
  due to (a/the/his/her/being/illness), blood sugar, (ate/stole/forgot/dropped) my lunch,
  (at) drop off, (at) pick up, (at) pickup/dropoff,
  in the middle of $own? lunch/breakfast/bottle/meal/feed/story, over/into $own lunch/bottle,
  like it was nothing,
  a little/bit of? help/encouragement/coaxing/mess/fuss/cry/cuddle/grizzle/water/persuasion/prompting,
  some help/encouragement/coaxing/water/tears/cream, did not take long,
  (up/down/on) ({child}) 's back, to help with/out,
  ({room}) for lunch/numbers/ratio/ratios/sleep/rest/breakfast, ({room}) for morning/afternoon tea,
  ({room}) for a/his/her nap/sleep/rest/play/visit, toilet/potty training/trained,
  (book/song/story/talking/talked/sang) about sleeping/sleep/food/poo/lunch,
  spilled/spilt/knocked/tipped over? the/his/her/some milk/bottle/formula, (wet) in water play,
  water/messy play,
  fed/feeding/feed the chickens/chooks/fish/worms/rabbit/guinea/birds/doll/dolls/turtle,
  knocked/pushed/kicked over/down the/a/his/her $thing,
  ratio/ratios/numbers are/is fine/good/okay (so), (here/arrived/in) for vacation care,
  put/packed/pack/ran/running/walked/chatting/playing away,
  (snoring/snoozing/sleeping/munching/dreaming) away, ({number}/{amount}) all up, in total,
  last name, (be) under ({child}), over at ({centre}/{room}),
  threw/chucked/tipped/spat/spilled/spilt/dropped/wore/binned/saved/gave/fed out/away? the rest,
  spat/spit/sicked/brought/posseted a? bit/little/some/it up,
  a/an late/early (nap/catnap/sleep/lunch/bottle/snooze/feed/pickup/start/arrival/drop/rest/kip/break),
  in/on/into the system/app/computer/ipad ($punctuation/please/for/now), 1 by 1, 1 at a time,
  {duration} away, (ratio/ratios/roster/shifts/balance/attendance) look/looking/looks like,
  finished/drank off? the rest, had the rest, barely/hardly ({amount}/{number}),
  (i/$relative/they) never ($clock/$sign), ($relative/they) did not ($sign), (i) did not ($clock),
  nobody ($sign), is/'s/are/am after, with all his/her/the/their,
  uv is/of/at/index {number}/3/4/5/6/7/8/9/10/11/12, ({number}/{amount}) down the hatch,
  head hit the mat/pillow/bed, checked his/her/their id/licence, lunch was/is late/early/running,
  all by himself/herself, all on his/her own, first/last 1 (in/out/to/here/down/up),
  (his/her/'s) face/arms/legs/neck/ears/nose/cheeks (and/$comma) (arms/legs/neck/ears/face/nose/hands),
  bright and early, (is/'s/are) going out (with/to/for), went back (and/for), safe and sound,
  spoke too soon, needs (an/a) (incident/accident/illness/injury/report),
  all (afternoon/morning) ($punctuation/and/so/but/long),
  ({room}/{child}/{centre}) next ($punctuation), ({number}/{amount}) total/altogether,
  rise and fall, rising and falling, (her/his/'s) chest (rise/rising/moving),
  all (good/day/over/by/done/fine/okay/right/clean/cleaned/smiles/sorted/fresh/well),
  (asleep/off/out/crashed) halfway/half/partway/midway/part way? through $own? lunch/breakfast/bottle/meal/feed/story,
  ({child}/he/she) (was/has/got) never (been?) ($sign), before/after/until close/closing/open,
  (even/not) make it to the end, catnapper, sleeper ($punctuation)

# Conversation. The classifier ignores an aside.
pleasantry: >
  thanks, hello, hi, hey, hiya, gday, g'day, good morning/afternoon/evening/night/job/work, bye,
  goodbye, see you, legend, awesome, great, perfect, lovely, cool, nice, brilliant, lol, haha,
  how are you, no worries
confirm: >
  yes, yeah, confirm, confirmed, go ahead, go for it, save/send/do/submit it/that,
  that is right/correct/it, looks/sounds good/right/fine, approve, sure, save, okay
aside: >
  sweetheart, sweetie, darling, honey, hun, mate, buddy, bud, love, good girl/boy, shh, shush,
  put that/it down/back, get/hop/sit down please/from/off, hang/hold on, 1 sec/second/moment,
  just a sec/second/minute/moment, stop that/it, come here please, gentle hands, i am coming,
  give that/it back, careful, thanks, thanks so/very much, thanks heaps, thanks a lot, hi, hello,
  hiya, good morning/afternoon, excuse me, for me ($punctuation), legend,
  when you get/have a chance/sec/minute, when you can, just letting you know, just so you know,
  before i forget, forgot to say, by the way, quick 1/question, see you, bye, very good, no no,
  would you ($punctuation), will you ($punctuation), if that is okay, at the moment, right now,
  you know, i think, i reckon, bless him/her, poor thing/love/bub, little miss/mr/man/legend,
  happy as larry, thank god/goodness, at last, do not touch/do/throw/eat that/it,
  not/no (now) (sweetie/darling/mate), there you go,
  in a minute (sweetie/darling/mate/honey/sweetheart), leave it alone, walking feet,
  inside voice/voices, hands off, off the table, wash your hands,
  yes (darling/sweetie/sweetheart/mate), hooroo, darl, pet, dear, poor pet/darling/kid/mite/little,
  silly me, clever girl/boy/cookie, bless his/her cotton? socks/heart,
  the little? rascal/monkey/piglet/ratbag/champ, i tell a lie, bro, bruh, sis, lovey, sir, madam,
  maam, po, ah well, oh well, oh dear, no cap, fr, ngl, lowkey, highkey, slay, bestie,
  {staff} told/tells me, {staff} said/says/reckons,
  looks/seems like ({child}/he/she/we/everyone/it/they), turns out, pretty sure, apparently,
  i believe/guess/suppose, that would be great/good/lovely/awesome, for the record, hope this works,
  not the other 1, what is his/her name/face, whatshisname, whatshername,
  what do you call him/her/it, let me think/see/check/look, where was i, how do i say,
  you know what, what was it, what else ($punctuation), bear with me, sorry love/darling/mate
emergency_service: ambulance, triple 0/zero/o/oh, (call/ring/dial/phone) 0, the police, fire brigade
mishap: >
  fall, falls, trip, slip, stack, bump, bang, knock, knocked, hit, cut, wound, bee, spider, mozzie,
  burn, sting, copped, bumps, cuts, wiped out, nipped, poked, squished, squashed, pinched, jammed,
  twisted, chipped, swallowed, whacked, chomped, escaped
dose: dose
