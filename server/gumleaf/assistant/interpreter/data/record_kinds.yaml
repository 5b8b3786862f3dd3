# The concepts and entities that name an existing record in "remove Ava's bottle". The first wins.
record_sleep_check: sleep_check
record_toilet: toilet, toilet_accident
record_nappy: nappy, wet, soiled, dry
record_bottle: bottle, drink, {amount}
record_meal: meal, eat, breakfast, morning_tea, lunch, afternoon_tea, late_snack
record_sunscreen: sunscreen
record_rest: rest
end_sleep: wake
start_sleep: sleep, sleep_start, slept
sign_out_child: sign_out, depart, collect
sign_in_child: sign_in, arrive
mark_child_absent: absent
move_child: move
record_headcount: headcount
