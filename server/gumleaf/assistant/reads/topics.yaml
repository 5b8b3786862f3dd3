# The words that select each Topic. Apostrophes are omitted.
nappy: nappy nappies diaper diapers change changed changing bum bums poo poos pooed wee
toilet: toilet toileting potty loo
bottle: bottle bottles botle milk formula drink drank drunk feed fed
meal: eat eats ate eaten eating meal meals lunch breakfast tea snack food
sleep: sleep sleeps slept sleeping asleep nap naps napped napping awake woke wake down sleepers
sleep_check: check checks checked
sunscreen: sunscreen sunblock suncream
age: old age birthday born
health: >-
  allergic allergy allergies allergen anaphylaxis epipen asthma medical health dietary diet
  intolerant intolerance alert alerts
arrival: arrive arrived arriving arrival coming come came expected expecting waiting
departure: gone left home picked collected
absence: absent absences away sick
certificate: >-
  certificate certificates cert certs expiring expired expire expires expiry cpr wwcc aid
  qualification qualifications
vacancy: vacant vacancy vacancies unfilled uncovered gap gaps
forecast: forecast hourly short understaffed breach breaches ratio ratios
booking: booked booking bookings
leave: leave sick sickie away holiday holidays
break: break breaks lunch
late: late
roster: roster rosters shifts week weekly hours
collection: collect collects pick pickup authorised authorized allowed
count: many
evacuation: evacuate evacuating evacuation lockdown drill fire emergency
medical_emergency: choking unconscious unresponsive
greeting: hi hello hey hiya gday morning afternoon evening
thanks: thanks thank ta cheers thx legend
farewell: bye goodbye goodnight night
