# Comma-separated phrases for each Tag in tagging.py. The longest phrase wins, and plurals match.

injury: >-
  abrasion, ache, allergic, allergic reaction, anaphylaxis, anaphylactic, asthma attack, bite, bitten,
  black eye, bled, bleed, bleeding, blister, blistered, blood, bloody, blotches, blotchy, breath,
  breathe, breathing, bruise, bruised, bruising, bump, burn, burned, burnt, choked, choking, chucked up,
  clammy, collapsed, concussion, concussed, conjunctivitis, consciousness, convulsion, convulsing,
  cough, coughing, cut, dazed, degrees, dehydrated, diarrhoea, diarrhea, dislocated, dizzy, drowsy,
  earache, fainted, febrile, fever, feverish, fitting, floppy, flushed, fracture, fractured, gagged,
  gagging, gash, gashed, graze, grazed, grazing, had a fit, headache, hives, injured, injuries,
  injury, itchy, laceration, lethargic, limp, limping, loose stool, lump, mark, nausea, nauseous,
  nosebleed, overheated, pain, pale, passed out, puffy, puncture, rash, reaction, redness, runny poo,
  scald, scalded, scrape, scraped, scratch, scratched, seizure, sick, skinned, sore, spewed, splinter,
  spots, sprain, sprained, sting, stung, sunburn, sunburnt, swelled, swelling, swollen, temp,
  temperature, threw up, thrown up, throwing up, turned blue, unconscious, unhurt, unharmed,
  unresponsive, unwell, vomit, vomited, vomiting, weight on, welt, went blue, wheeze, wheezing,
  wheezy, winded, wound, be broken, looks broken, suspected break, possible break, a tick,
  split, hurt, hurts, is red, are red, bit red, very red, went red, they're red, egg on, goose egg, shiner,
  nick, chucked, puked, spew, the runs, gunky, weepy, hot to touch, shivering, overheating, listless

body_part: >-
  ankle, arm, belly, bottom lip, brow, bum, calf, cheek, cheekbone, chest, chin, collarbone, collar bone,
  ear, elbow, eye, eyebrow, eyelid, face, feet, finger, fingernail, fingertip, foot, forearm, forehead,
  gums, her gum, his gum, hand, head, heel, her back, her bottom, hip, his back, his bottom, jaw, knee,
  knuckle, leg, lip, lower back, mouth, nail, neck, noggin, nose, nostril, palm, pinky, pinkie, rib,
  scalp, shin, shoulder, skin, stomach, tailbone, teeth, temple, thigh, throat, thumb, toe, toenail,
  tongue, tooth, torso, tummy, upper back, wrist, for head, fore head

treatment: >-
  000, action plan, adrenaline, aloe, ambo, ambulance, anapen, antihistamine, antiseptic, asthma plan,
  back blow, band aid, band-aid, bandage, bandaged, bandaid, betadine, chest thrust, cleaned,
  cold cloth, cold compress, cold face washer, cold flannel, cold pack, coldpack, cold press,
  cold running water, cold tap, cold towel, cold washer, cold water, comforted, compress, compression,
  cool cloth, cool compress, cool face washer, cool pack, cool running water, cool washer, cool water,
  cooled, cpr, cuddle, cuddled, damp cloth, damp washer, dettol, disinfected, dressed, a dressing,
  elevated, epi pen, epi-pen, epipen, eye wash, eyewash, face cloth, face washer, first aid, flushed it,
  flushed out, flushed with, flushed them, flushed her, flushed his, flushed the, flushed both, frozen peas,
  gauze, hospital, ice, ice pack, ice block, cold spoon, cold gel, gel pack, calamine, claratyne, inhaler,
  sudocrem, paw paw, pawpaw, bepanthen, hydralyte, butterfly strip, taped, strapped, bathed, tlc,
  iced, icepack, icy pole, immobilised, irrigated, leaned forward,
  head forward, nurofen, ointment, panadol, paracetamol, paramedic, plaster, pressure, puffer, puff,
  reassured, recovery position, reliever, rinsed, running water, saline, savlon, sling, spacer, splint,
  splinted, steri strip, steri-strip, steristrip, stingose, treated, treatment, tweezers, under the tap,
  ventolin, washed, wet cloth, wet face washer, wet flannel, wet paper towel, wet towel, wet washer,
  wet wipe, wiped, zyrtec, isolated

# A treatment only when it follows an injury.
possible_treatment: >-
  clean, cloth, comfort, covered it, covered with, cream, dressing, drink, flannel, fluids, gel, hug,
  laid, lay down, lie down, lying down, lotion, monitored, monitoring, on her side, on his side,
  paper towel, pinched her nose, pinched his nose, pinched nose, pinched the nose, pinched the bridge,
  pinched it, pulled it out, removed, rest, rested, resting, rinse, sat her, sat him, sat forward,
  sip, spray, stripped, tissue, wash, washer, water, wipe, wrapped, got it out, leant forward

# Starts a treatment phrase: "applied a cold compress".
treatment_verb: >-
  administered, applied, called, gave, given, held, offered, phoned, popped, put, ran it, rang, used

place: >-
  area, back yard, backyard, balance beam, balcony, bathroom, bike path, bike track, book corner, bus,
  car park, carpark, change room, change table, chook pen, classroom, climbing frame, climbing wall,
  block corner, corridor, court, courtyard, cubby, cubby house, cubbyhouse, deck, decking, driveway,
  entrance, excursion, flying fox, footpath, fort, foyer, garden, grass, gym, hall, hallway, home corner,
  indoors, inside, jungle gym, kitchen, laundry, lawn, library, locker, monkey bars, nook, nursery,
  obstacle course, office, out the back, out the front, outdoors, outside, oval, park, path, pathway,
  patio, pergola, playground, play ground, playroom, porch, ramp, reading corner, reception, room,
  sand pit, sandpit, seesaw, see-saw, shade sail, shed, slide, slippery dip, soft fall, softfall, stairs,
  steps, storeroom, studio, swing, toilet, trampoline, veggie patch, vegie patch, veranda, verandah,
  water play, water trough, yard, lunch table, art table, craft table, creek bed

# A place, unless it is what a body part struck: "hit his head on the table".
fixture: >-
  a-frame, bark, beam, bed, bench, bookshelf, bridge, bubbler, carpet, chair, concrete, corner, cot,
  couch, door, doorway, easel, equipment, fence, floor, frame, gate, high chair, highchair, hill, ladder,
  log, mat, matt, pavers, platform, rock, rug, shelf, sink, step, stepping stone, table, tap, tiles, track,
  tree, trough, tunnel, turf, tyre

# Any noun after one of these is a place.
place_preposition: >-
  at, behind, beside, by, in, near, next to, under, underneath, over by, out in, out by, down by

other_preposition: >-
  across, against, along, around, down, from, into, of, off, off of, on, onto, out of, out on, over,
  through, to, up

determiner: a, an, her, his, our, the, their, some

# The witnesses come before one of these.
witness_verb: >-
  as witness, is a witness, is the witness, noticed, observed, saw, seen, supervising, there, watched,
  watching, with her, with him, with me, with them, witnessed, witnessing, present, nearby, next to her,
  next to him, beside her, beside him, can confirm, spotted, close by, on duty, on yard duty

# The witnesses come after one of these. "Witness" may also follow them.
witness_label: >-
  in front of, noticed by, observed by, seen by, watched by, witness, witnessed by, witnesses, wit

person: >-
  i, me, myself, mum, mom, dad, mother, father, grandma, nan, grandad, parent, student, casual, cook,
  educator, teacher, director, volunteer, relief, trainee

conjunction: >-
  &, +, after, also, and, as, because, before, but, coz, cos, during, n, plus, so, then, till, until,
  when, where, which, while, whilst, who

pronoun: he, he's, hes, she, she's, shes, they, we, we've, weve, we're, i've, ive, i'm

negation: didn't, didnt, no, nobody, none, not, wasn't, nil, never

# Dropped from the ends of a phrase.
filler: >-
  all, are, been, both, came up, copped, ended up, got, had, has, have, is, it's, its, just, now, only,
  please, standing, straight away, sustained, that, there's, theres, um, uh, was, were, leaving,
  with, w, looks, having, incident, incident report, report, accident, injury report, illness report, accident report

# Phrases that contain a listed word in another sense.
other: >-
  a bit, a little bit, by accident, by another, by a child, by a friend, by herself, by himself, hand towel,
  head count, holding hands, ice cream, in a row, in the middle, in the process, in the way, washing hands,
  washing her hands, washing his hands, an eye on, close eye, at the time, at the moment, at the same time,
  inside of, inside her, inside his, water bottle, drink bottle, face first, face down, the area,
  affected area
