# Each key is a category and its value. The phrase syntax is described in phrases.py.
day -2: day before yesterday, the day before yesterday, 2 days ago
day -3: 3 days ago
day -7: a/1 week ago today?, this day last week
day -14: a fortnight ago today?, 2 weeks ago today?
day -1: yesterday, last night
day 0: today, tonight
day 1: tomorrow
day 2: day after tomorrow, the day after tomorrow, in 2 days time, 2 days from today/now
day 3: in 3 days time, 3 days from today/now
day 4: in 4 days time, 4 days from today/now
day 7: a/1 week from today/now, in a/1 week/weeks 's? time, this day next week
day 8: a/1 week from tomorrow
day 14: a fortnight from today/now, 2 weeks from today/now, in 2 weeks time
step -1: the previous day, the day before ($punctuation/that)
step 1: >
  the next/following day ($punctuation), the day after ($punctuation/that),
  day after ($punctuation/that), the day after that
week -1: last/previous week
week 0: this week
week 1: next/following week
weekday 0: monday, mon, mondays
weekday 1: tuesday, tue, tues, tuesdays
weekday 2: wednesday, wed, weds, wednesdays
weekday 3: thursday, thu, thur, thurs, thursdays
weekday 4: friday, fri, fridays
weekday 5: saturday, saturdays
weekday 6: sunday, sundays
month 1: january, jan
month 2: february, feb
month 3: march, mar
month 4: april, apr
month 5: may
month 6: june, jun
month 7: july, jul
month 8: august, aug
month 9: september, sep, sept
month 10: october, oct
month 11: november, nov
month 12: december, dec
ordinal 1: first
ordinal 2: second
ordinal 3: third
ordinal 4: fourth
ordinal 5: fifth
ordinal 6: sixth
ordinal 7: seventh
ordinal 8: eighth
ordinal 9: ninth
ordinal 10: tenth
ordinal 11: eleventh
ordinal 12: twelfth
ordinal 13: thirteenth
ordinal 14: fourteenth
ordinal 15: fifteenth
ordinal 16: sixteenth
ordinal 17: seventeenth
ordinal 18: eighteenth
ordinal 19: nineteenth
ordinal 20: twentieth
ordinal 30: thirtieth
