# Comma-separated phrases for each Tag in tagging.py. The longest phrase wins, and plurals match.

injury: >-
  a tick, abrasion, ache, allergic, allergic reaction, anaphylactic, anaphylaxis, are red,
  asthma attack, be broken, bit red, bite, bitten, black eye, bled, bleed, bleeding, blister,
  blistered, blood, blood nose, bloodshot, bloody, blotches, blotchy, breath, breathe, breathing,
  bruise, bruised, bruising, bruse, brusied, bump, burn, burned, burning up, burnt, choked, choking,
  chucked, chucked up, clammy, collapsed, concussed, concussion, conjunctivitis, consciousness,
  convulsing, convulsion, cough, coughing, cut, dazed, degrees, dehydrated, diarrhea, diarrhoea,
  dislocated, distressed, dizzy, drowsy, earache, egg on, fainted, febrile, feeling hot, feels hot,
  fever, feverish, fitting, floppy, flushed, fracture, fractured, gagged, gagging, gash, gashed,
  goose egg, grase, grased, grays, graze, grazed, grazing, gunky, had a fit, headache, headachey,
  hives, hot to touch, hurt, hurts, indent, indentation, inflamed, injured, injuries, injury,
  is red, itchy, laceration, lethargic, limp, limping, listless, looks broken, loose bowel,
  loose nappies, loose stool, lump, mark, nausea, nauseous, nick, nosebleed, overheated,
  overheating, pain, pale, passed out, possible break, puffy, puked, puncture, rash, reaction,
  redness, runny nappies, runny poo, scald, scalded, scrape, scraped, scratch, scratched, seizure,
  shiner, shivering, short of breath, sick, skinned, sore, spew, spewed, spewing, splinter, split,
  spots, sprain, sprained, sting, stitch, stung, sunburn, sunburnt, suspected break, swelled,
  swelling, swollen, temp, temperature, tender, the runs, they're red, threw up, throwing up,
  thrown up, turned blue, unconscious, unharmed, unhurt, unresponsive, unwell, very red, vomit,
  vomited, vomiting, vomitted, vommited, watering, weeping, weepy, weight on, welt, went blue,
  went red, wheeze, wheezing, wheezy, winded, wound

body_part: >-
  ankle, arm, belly, bottom lip, brow, bum, calf, cheek, cheekbone, chest, chin, collar bone,
  collarbone, ear, elbow, eye, eyebrow, eyelid, face, feet, finger, fingernail, fingertip, foot,
  for head, fore head, forearm, forehead, gums, hand, head, heel, her back, her bottom, her gum,
  hip, his back, his bottom, his gum, jaw, knee, knuckle, leg, lip, lower back, mouth, nail, neck,
  noggin, nose, nostril, palm, pinkie, pinky, rib, scalp, shin, shoulder, skin, stomach, tailbone,
  teeth, temple, thigh, throat, thumb, toe, toenail, tongue, tooth, torso, tummy, upper back, wrist

treatment: >-
  000, a dressing, action plan, adrenaline, aloe, ambo, ambulance, anapen, antihistamine,
  antiseptic, area cleaned, area washed, asmol, asthma plan, auto injector, back blow, back pats,
  back slaps, band aid, band-aid, bandage, bandaged, bandaid, bathed, bepanthen, betadine,
  butterfly strip, calamine, chest thrust, claratyne, cleaned, cold cloth, cold compress,
  cold face washer, cold flannel, cold gel, cold pack, cold press, cold running water, cold spoon,
  cold tap, cold towel, cold wash, cold washer, cold water, cold-pack, coldpack, comforted,
  compress, compression, cool cloth, cool compress, cool face washer, cool flannel, cool pack,
  cool running water, cool towel, cool washer, cool water, cooled, cpr, cuddle, cuddled, dabbed,
  damp cloth, damp flannel, damp towel, damp washer, dettol, disinfected, doctor, dressed,
  drink of water, elevated, epi pen, epi-pen, epipen, epipen jr, eye bath, eye wash, eyewash,
  face cloth, face washer, first aid, flushed both, flushed her, flushed his, flushed it,
  flushed out, flushed the, flushed them, flushed with, frozen peas, gauze, gel pack, gp,
  head forward, heat pack, hospital, hot pack, hydralyte, ibuprofen, ice, ice block, ice cube,
  ice pack, ice-pack, iced, icepack, icing, icy pole, immobilised, inhaler, into the shade,
  irrigated, isolated, kept her still, kept him still, kept it still, kept still, laid her,
  laid him, lay her, lay him, leaned forward, legs raised, nurofen, ointment, panadol, paracetamol,
  paramedic, patched, paw paw, pawpaw, phenergan, plaster, pressure, puff, puffer, reassured,
  recovery position, reliever, rinsed, rinsing, running water, salbutamol, saline, savlon,
  sips of water, sling, soothed, spacer, splint, splinted, sponged, steri strip, steri-strip,
  sterile, steristrip, stingose, stitches, strapped, sudocrem, swab, swabbed, taped, tlc, treated,
  treatment, triple 0, triple zero, tweezers, under the tap, ventolin, washed, wet cloth,
  wet face washer, wet flannel, wet paper towel, wet tissue, wet towel, wet washer, wet wipe, wiped,
  zyrtec

# A treatment only when it follows an injury.
possible_treatment: >-
  calmed, changed clothes, changed her, changed him, checked, clean, cloth, comfort, covered, cream,
  dressing, drink, flannel, fluids, gel, got it out, held her, held him, hug, kept her, kept him,
  kept it, laid, lay down, leaned her, leaned him, leant forward, leant her, leant him, lie down,
  lotion, lying down, medication, medicine, monitored, monitoring, moved her, moved him,
  nose pinched, observing, on her side, on his side, pad, paper towel, pinched her nose,
  pinched his nose, pinched it, pinched nose, pinched the bridge, pinched the nose, pulled it out,
  quiet time, removed, rest, rested, resting, rinse, rolled her, rolled him, sat down, sat forward,
  sat her, sat him, sat up, scraped it out, scraped out, scraped the sting, scraped the stinger,
  separated, settled, sip, splinter removed, spray, sting removed, stinger removed, stripped,
  supported, taken off, tape, tissue, took it out, took off, towel, wash, washer, water, wipe,
  wrapped

# Starts a treatment phrase: "applied a cold compress".
treatment_verb: >-
  administered, applied, called, gave, given, held, offered, phoned, popped, put, ran it, rang, used

place: >-
  amphitheatre, area, art corner, art table, astro turf, astroturf, back door, back gate, back yard,
  backyard, bag hooks, balance beam, balcony, ball pit, basketball court, bathroom, bbq, bike path,
  bike track, block corner, book corner, building, bus, bush kinder, car park, carpark, change room,
  change table, chook pen, classroom, climber, climbing equipment, climbing frame, climbing wall,
  construction corner, corridor, court, courtyard, craft corner, craft table, creek bed, cubby,
  cubby house, cubbyhouse, deck, decking, digging patch, dramatic play, drawing table, driveway,
  dunny, entrance, entry, excursion, fake grass, farm, field, flying fox, footpath, fort, foyer,
  front door, front gate, garden, garden bed, grass, gym, hall, hallway, home corner, indoors,
  inside, jungle gym, kitchen, laundry, lawn, library, lobby, locker, loft, loo, lunch table,
  monkey bars, mud patch, mud pit, nappy change bench, nook, nursery, obstacle course, office,
  out back, out front, out the back, out the front, outdoors, outside, oval, park, path, pathway,
  patio, pergola, play equipment, play ground, play house, playdough table, playground, playhouse,
  playroom, pool, porch, puzzle table, quad, quadrangle, quiet corner, ramp, reading corner,
  reception, rock wall, room, sand pit, sandpit, see-saw, seesaw, sensory table, shade sail, shed,
  side gate, side of the building, sleep room, slide, slippery dip, soft fall, softfall, staff room,
  staffroom, stairs, stepping logs, stepping stones, steps, storeroom, studio, swing, teepee, tent,
  toilet, tower, tramp, trampoline, trestle, undercover, veggie patch, vegie patch, veranda,
  verandah, water play, water table, water trough, yard, zoo

# A place, unless it is what a body part struck: "hit his head on the table".
fixture: >-
  a-frame, asphalt, bark, bark chips, basin, beam, bed, bench, bin, bookshelf, bricks, bridge,
  bubbler, bush, bushes, carpet, chair, concrete, corner, cot, couch, cupboard, cushion, door,
  doorway, easel, equipment, fence, floor, frame, gate, gravel, high chair, highchair, hill, ladder,
  lino, log, mat, matt, mattress, mound, mulch, pavers, plank, platform, pole, pram, rock, rope,
  rug, shelf, sink, sofa, step, stepping stone, stool, stump, table, tan bark, tanbark, tap, tiles,
  track, tree, trough, tunnel, turf, tyre

# Any noun after one of these is a place.
place_preposition: >-
  at, behind, beside, by, down by, in, near, next to, out by, out in, over by, under, underneath

other_preposition: >-
  across, against, along, around, down, from, into, of, off, off of, on, onto, out of, out on, over,
  through, to, up

determiner: a, an, her, his, our, the, their, some

# The witnesses come before one of these.
witness_verb: >-
  as witness, beside her, beside him, can confirm, caught it all, close by, in the room too,
  is a witness, is the witness, looking on, my witness, near her, near him, nearby, next to her,
  next to him, noticed, observed, on duty, on the spot, on yard duty, our witness, present, saw,
  saw it, see it, seeing, seen, seen it, sore the whole, spotted, supervising, there, was close,
  watched, watching, with her, with him, with me, with them, with us, witnessed, witnessing

# The witnesses come after one of these. "Witness" may also follow them.
witness_label: >-
  in front of, noticed by, observed by, seen by, watched by, wit, witness, witness name,
  witnessd by, witnessed by, witnesses

person: >-
  aunty, brother, bus driver, casual, chef, cleaner, cook, dad, director, driver, educator, father,
  gardener, grandad, grandfather, grandma, grandmother, i, me, mom, mother, mum, myself, nan, nanny,
  parent, pop, relief, room leader, sister, staff member, student, teacher, trainee, volunteer

conjunction: >-
  &, +, after, also, and, as, because, before, but, cos, coz, during, for a, for an, for her,
  for his, n, plus, so, then, till, until, when, where, which, while, whilst, who

pronoun: he, he's, hes, she, she's, shes, they, we, we've, weve, we're, i've, ive, i'm

negation: didn't, didnt, no, nobody, none, not, wasn't, nil, never

# Dropped from the ends of a phrase.
filler: >-
  accident, accident report, all, are, been, both, came up, copped, ended up, got, had, has, have,
  having, illness report, incident, incident report, injury report, is, it's, its, just, leaving,
  looks, now, only, please, report, standing, straight away, sustained, that, there's, theres, uh,
  um, w, was, were, with

# Phrases that contain a listed word in another sense.
other: >-
  a bit, a cut of, a little bit, affected area, an eye on, at the moment, at the same time,
  at the time, bite of, bites of, by a child, by a friend, by accident, by another, by herself,
  by himself, by the look, by the looks, by the time, close eye, cut up, drink bottle, face down,
  face first, face plant, face planted, hand towel, head count, holding hands, ice cream, in a row,
  in the air, in the end, in the meantime, in the middle, in the process, in the way, inside her,
  inside his, inside of, sick of, the area, washing hands, washing her hands, washing his hands,
  water bottle
