# What a clause must contain before the classifier may give it a label. Commas separate
# alternatives. Within one, every fact is required, and `-fact` must be absent. An alternative
# that begins with `never` rules the label out. A fact is a concept, an entity placeholder,
# `target` (a child, pronoun or room), or the mood of any word (`is_question`).

sign_in_child: >
  sign_in target, arrive target, here {child}, here whole_room, in {child} -{room} -cot, clock_in {child},
  sign_in child_noun, in child_pronoun {time}, never {staff} -{child}, never first_person {room} -{child} -whole_room
sign_out_child: >
  sign_out target, depart target, collect target, collect relative, out {child}, clock_out {child},
  out child_pronoun {time}, never {staff} -{child}, never first_person {room} -{child} -whole_room, never {amount}
move_child: >
  {child} {room}, child_pronoun {room} -{staff}, whole_room {room} move, move {child}, {child} my_room,
  {child} with_me, move {room} -first_person -{staff}, move child_noun, move my_room {room}
mark_child_absent: absent {child}, absent child_pronoun -{staff}
record_child_return: return {child}, return child_pronoun -{staff}, never {room}
record_nappy: >
  nappy, change target -{room}, change whole_room, wet, soiled, dry, wet_and_soiled target, never toilet -nappy -change,
  never toilet_accident -nappy
record_toilet: toilet, toilet_accident, accident target
start_sleep: >
  sleep_start, down target, down {time}, sleep {time}, sleep {number}, sleep {duration}, sleep start, sleep log,
  sleep now, sleep entry, sleep {child}, slept {time}, slept {duration}, slept {number}, slept {child}, slept whole_room, cot {child}, cot out
end_sleep: wake, up target, up {time}, finish sleep, finish sleep_start
record_rest: rest
record_sleep_check: >
  sleep_check, check cot, check breathing, check sleep_start, check sleep, check unchanged, breathing cot,
  breathing unchanged, breathing whole_room, breathing sleep_start, check finish, breathing {child}
record_meal: >
  eat, meal, breakfast, morning_tea, lunch, afternoon_tea, late_snack, food target,
  never medication -eat, never {amount} -eat
record_bottle: >
  bottle, {amount}, drink, {number} {child}, {number} child_pronoun, never medication -bottle,
  never medication {amount} -drink, never temperature -bottle, never other_drink -bottle
record_sunscreen: sunscreen
record_headcount: headcount
void_record: >
  undo, cancel entry, cancel {child}, mistake entry, cancel nappy, cancel bottle, cancel sleep, leave_out entry
update_record: edit, change {time}, change {amount}, change {number}, change entry, change {child}
sign_in_staff: >
  clock_in, sign_in, arrive first_person, here first_person, in first_person, start {room}, arrive {staff}, start {staff},
  arrive now -target -relative, start {time} -target, never {child}, never deferred, never is_future -now -polite -{time}
sign_out_staff: >
  clock_out, sign_out, depart first_person, depart -target -relative, finish first_person, depart {staff}, finish {staff},
  never {child}, never deferred, never is_future -now -polite
start_break: >
  break, lunch first_person, step_away lunch, lunch start, never {child}, never deferred -back, never is_future -now -polite
end_break: >
  break back, break finish, back first_person, back -target, lunch finish first_person, back {staff}, break up,
  never {child}, never deferred, never is_future -now -polite
move_staff: >
  {room} first_person, {room} {staff}, {room} move, {room} cover, {room} now, {room} switch, non_contact, move first_person,
  never {child}, never deferred, never is_future -now -polite
set_responsible_person: responsible_person, never deferred
create_message_draft: >
  message, tell relative, tell {child}, tell all_families, tell {room}, tell child_pronoun, tell whole_room
create_incident_draft: incident, injury, illness, aggression {child}, body_part first_aid, body_part {child}, accident body_part
create_ticket: ticket, technology fault

get_ratios: ratio, numbers, team {room}, cover {room}
check_break_coverage: >
  break is_question, step_away, lunch first_person is_question, toilet first_person is_question, cover first_person, break cover,
  break ratio, break check, break confirm, never {child}
get_responsible_person: responsible_person
get_briefing: briefing, booking, forecast, vacancy, certificate, first_aid, {date} is_question, ratio is_future, ratio evening, summary
get_room_summary: summary, {room} is_question, my_room is_question, briefing {room}, briefing my_room, {room} status, entry {room}, never {child}
get_attendance: >
  attendance, numbers, question_word child_noun, child_noun here, is_question whole_room,
  is_question arrive, is_question depart, is_question collect, is_question absent,
  is_question sign_in, is_question sign_out, child_noun sign_in, child_noun arrive,
  child_noun depart, child_noun absent, child_noun {room}, absent -target, is_question child_noun,
  child_noun sign_out, child_noun collect, never {child}, never {staff}, who in, who here,
  who unchanged, who {room}, who my_room
get_due_care_tasks: >
  due, is_question sleep_start, is_question unchanged, is_question nappy, is_question bottle, is_question sunscreen, is_question sleep_check,
  is_question sleep, is_question change, is_question down, is_question cot, is_question wake, is_question check, is_question slept,
  child_noun sleep_start, child_noun unchanged, cot -target, who sleep_start, never {child}
get_child_status: >
  {child} is_question, child_pronoun is_question, {child} status, {child} summary, {child} health, {child} briefing, {child} entry,
  child_pronoun status, child_pronoun health, {child} show
get_health_alerts: health, medication is_question, never {child}
get_roster: roster, first_person is_question, never {child}, never {staff} -first_person
get_team: >
  team, {staff}, roster, who clock_in, who clock_out, who break, who lunch, who non_contact,
  is_question clock_in, never {child}
get_contacts: contact, who relative, who collect {child}, who collect child_pronoun
get_balance: money, due all_families
search_help: how_to, help, is_question technology, is_question first_person -{child}, is_question all_families
list_capabilities: capability, help
switch_centre: "{centre}, all_centres, other_centre, switch centre"

cancel: cancel
confirm: confirm
medication: medication
temperature: temperature
intention: is_future, due
negation: is_negated, unchanged
small_talk: is_asserted, is_question, is_negated, is_future
unsupported: -none
follow_up: is_asserted, is_question, is_negated
