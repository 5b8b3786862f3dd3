# Named sets of the concepts in concepts.yaml.

# Word classes that count as concepts, even inside a longer phrase.
word_class: child_pronoun, they, first_person, relative, who, question_word, now, child_noun

# The cues for each enumerated argument.
detail: wet, soiled, dry, wet_and_soiled, accident, toilet_accident, nothing, both
meal_portion: portion_all, portion_most, portion_some, portion_none, implied_all, implied_some
meal_type: breakfast, morning_tea, lunch, afternoon_tea, late_snack
scope: whole_room, my_room, all_families, others, except

# "No" negates only these: "no sleep" is a negation and "no it was Leo" is not.
negated_by_no: >
  nappy, change, wet, soiled, toilet, accident, sleep, sleep_start, rest, bottle, sunscreen, meal,
  breakfast, morning_tea, lunch, afternoon_tea, late_snack, injury, illness, incident, break,
  headcount, sleep_check, message, ticket, wake, arrive, sign_in, sign_out

# Concepts that state no event.
neutral: >
  child_pronoun, they, first_person, relative, who, question_word, now, child_noun, whole_room,
  others, my_room, there, except, leave_out, negator, polite, exclamation, correction, meant, same,
  same_time, another, morning, evening, background, pleasantry, confirm, mistake, edit, log, entry,
  both, bare_weekday, centre, all_centres, other_centre, switch, status, ongoing, cancel,
  afterwards, farewell, aside, repair, until_now, separator, attempt, half_bottle, next_recipient,
  forget, child_and_user, stumble, mutual, unnamed_victim, shared_time, in_nappy, hedge, addressee,
  echo, dose, trial, nearly, uneaten, conditional, pronoun_and_child, except_pronoun, same_group,
  including, listed_with_child, beforehand, same_day, same_family, fraction, with_them

# The concepts that may stand alone after a tool, as in "Ava wet, Leo dry".
after record_nappy: wet, soiled, dry, wet_and_soiled, nothing, portion_none, change, both
after record_toilet: wet, soiled, dry, wet_and_soiled, nothing, portion_none, accident, both
after record_meal: >
  portion_all, portion_most, portion_some, portion_none, implied_all, implied_some, half, nothing,
  finish, breakfast, morning_tea, lunch, afternoon_tea, late_snack, bites
after record_bottle: portion_none, nothing, drink, offer, leftover, finish, implied_all, portion_all
after move_child: in, move
after move_staff: in, move
after sign_in_staff: in, start
after sign_in_child: in, came
after sign_out_child: out, gone
after record_headcount: in
after get_ratios: in
after get_attendance: in
after get_due_care_tasks: in
after get_health_alerts: in
after get_room_summary: in
after create_message_draft: all_families
after sign_out_staff: out
after end_sleep: finish
after start_break: gone, start
after end_break: finish
after get_contacts: relative

# In a follow-up, these point to one end of the earlier period: "no, she woke at 2".
period start_sleep: sleep_start
period end_sleep: wake
value: >
  wet, soiled, dry, wet_and_soiled, accident, toilet_accident, nothing, portion_all, portion_most,
  portion_some, portion_none, implied_all, implied_some

# The "not" inside a phrase of these does not negate what follows: "didn't eat lunch" is a meal.
absorbs_negation: >
  portion_all, portion_most, portion_some, portion_none, implied_some, nothing, dry, wake, absent,
  except, fault, same, polite, aside, illness, background, toilet_accident, injury

# After "before" or "during", one of these says when something else happened.
occasion: >
  sleep, sleep_start, rest, wake, meal, eat, breakfast, morning_tea, lunch, afternoon_tea,
  late_snack, bottle, nappy, change, sunscreen, break, collect, arrive, depart, gone, down, toilet

# After one of these, an event may be content and not a request.
free_text: message, tell, incident, injury, illness, ticket, fault, undo, mistake, how_to, absent

# These change the meaning of a value beside them.
value_modifier: >
  correction, negator, repair, edit, meant, nearly, leftover, uneaten, both, same, attempt, except

# Nouns for a saved record, as in "delete Noah's bottle and Leo's nappy".
record_name: >
  nappy, toilet, wet, soiled, accident, sleep, rest, sleep_check, meal, breakfast, morning_tea,
  lunch,
  afternoon_tea, late_snack, bottle, sunscreen, sign_in, sign_out, arrive, move, entry
