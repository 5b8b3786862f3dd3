# Each key is a category and its value. The phrase syntax is described in phrases.py.
hour 12: noon, midday, mid day, 12 noon/midday
hour 0: midnight
meridiem 0: am, a m
meridiem 12: pm, p m
daypart 0: in the morning, this morning
daypart 12: in the afternoon/evening, this afternoon/evening, at night
minutes 2: a couple of? $minute, couple of? $minute
minutes 15: quarter of? an? $hour, a quarter of? an? $hour
minutes 30: half an/a? $hour, a half $hour
minutes 45: 3 quarters of an $hour, 3 quarter $hour
minutes 60: an/a $hour
minutes 75: an/1 hour and a quarter, hour and a quarter
minutes 90: an/1 $hour and a? half, hour and a? half, 1 and half $hour
minutes 120: a couple of? $hour, couple of? $hour
minutes 1: a minute (ago)
