# The comma-separated phrases that select each Topic. Apostrophes are omitted.
nappy: nappy, nappies, diaper, diapers, change, changed, changing, bum, bums, poo, poos, pooed, wee
toilet: toilet, toileting, potty, loo
bottle: bottle, bottles, botle, milk, formula, drink, drank, drunk, feed, fed
meal: eat, eats, ate, eaten, eating, meal, meals, lunch, breakfast, tea, snack, food
sleep: >-
  sleep, sleeps, slept, sleeping, asleep, nap, naps, napped, napping, awake, woke, wake, down,
  sleepers
sleep_check: check, checks, checked
sunscreen: sunscreen, sunblock, suncream
age: old, age, birthday, born
health: >-
  allergic, allergy, allergies, allergen, anaphylaxis, anaphylactic, epipen, epi pen, asthma,
  asthmatic, puffer, epilepsy, epileptic, diabetes, diabetic, coeliac, medical, health, dietary,
  diet, intolerant, intolerance, alert, alerts, action plan
usual_times: usual, usually, normal, normally, typically, generally, tend to, tends to
arrival: arrive, arrived, arriving, arrival, coming, come, came, expected, expecting, waiting
departure: gone, left, home, picked, collected, signed out
remaining: >-
  still here, still in, still signed in, still got, still have, still with us, still on site,
  are left, is left, children left, kids left, many left, we have left, got left, remaining,
  hasnt been signed out, havent been signed out, hasnt signed out, not signed out,
  isnt signed out, not been signed out, hasnt been picked up, not been picked up, to be picked up,
  hasnt been collected, to be collected, hasnt gone, hasnt left
absence: absent, absences, away, sick
certificate: >-
  certificate, certificates, cert, certs, expiring, expired, expire, expires, expiry, cpr, wwcc,
  aid, qualification, qualifications
vacancy: >-
  vacant, vacancy, vacancies, fill, filling, filled, unfilled, uncovered, gap, gaps, open shift,
  open shifts, need cover, needs cover, need covering, needs covering, shifts to cover
forecast: forecast, hourly, short, understaffed, breach, breaches, ratio, ratios
booking: booked, booking, bookings
leave: leave, sick, sickie, away, holiday, holidays
break: break, breaks, lunch
late: late
opening: opening, opens, opener, on open, on the open, open up, early shift, first in
closing: closing, closes, closer, on close, on the close, locking up, late shift, last out
roster: roster, rosters, shifts, week, weekly, hours
collection: collect, collects, pick, pickup, authorised, authorized, allowed
count: many
correction: >-
  actually, really, change, correct, correction, fix, amend, update, edit, wrong, meant, should be,
  should have been, shouldve been, sorry
evacuation: evacuate, evacuating, evacuation, lockdown, lock down, drill, fire, emergency
hazard: >-
  smoke, on fire, theres a fire, there is a fire, fire in the, flames, bushfire, gas leak,
  smell gas, smell of gas, intruder, weapon, gun, bomb, flooding
medical_emergency: >-
  000, triple zero, triple 0, triple o, ambulance, ambo, ambos, paramedic, paramedics,
  medical emergency, anaphylaxis, anaphylactic, allergic reaction, having a reaction,
  gave the epipen, used the epipen, used her epipen, used his epipen, throat is closing,
  throat is swelling, tongue is swelling, lips are swelling, face is swelling, not breathing,
  isnt breathing, stopped breathing, trouble breathing, difficulty breathing, cant breathe,
  cannot breathe, struggling to breathe, asthma attack, turning blue, turned blue, going blue,
  gone blue, lips are blue, choking, seizure, seizures, seizing, convulsing, convulsion, is fitting,
  having a fit, unconscious, unresponsive, collapsed, passed out, no pulse,
  doing cpr, needs cpr, start cpr, starting cpr, started cpr, drowning, button battery,
  swallowed a battery, poisoned, wont stop bleeding, bleeding badly, bleeding heavily, snake bite,
  bitten by a snake, wont wake, not waking, isnt waking, cant wake, cannot wake, is floppy,
  gone floppy, went floppy, is limp, gone limp, went limp
greeting: hi, hello, hey, hiya, gday, morning, afternoon, evening
thanks: thanks, thank, ta, cheers, thx, legend
farewell: bye, goodbye, goodnight, night
