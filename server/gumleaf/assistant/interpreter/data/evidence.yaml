# The strong evidence for each label. Without any, a clause gets the label only when it closely
# resembles the label's examples. Commas separate alternatives. Within one, every fact is required,
# and `-fact` must be absent. An alternative that begins with `never` rules the label out.
# A fact is a concept, an entity placeholder, `target` (a child, pronoun or room), the mood of any
# word (`is_question`), or `anything`.

every child record: >
  never undo entry, never cancel entry, never how_to, never incident, never technology fault,
  never technology -target -log
sign_in_child: >
  sign_in target, arrive target, clock_in {child}, sign_in child_noun, never {staff} -{child},
  never first_person {room} -{child} -whole_room, never portion_none, came {child},
  never aggression body_part, never soiled -arrive -sign_in
sign_out_child: >
  sign_out target, depart target, collect target, collect relative, clock_out {child},
  out child_pronoun {time}, never {staff} -{child}, never first_person {room} -{child} -whole_room,
  never {amount}, never portion_none, collect {time}, out {child} {time}, sign_out child_noun,
  gone target relative -illness -injury, never leftover -gone -depart -collect -sign_out
move_child: >
  {child} {room}, child_pronoun {room} -{staff}, whole_room {room} move,
  move {room} -first_person -{staff}, move child_noun, move my_room {room}, never portion_none,
  never injury
mark_child_absent: >
  absent {child}, absent child_pronoun -{staff}, absent child_noun log, never first_person -target
record_child_return: return {child}, return child_pronoun -{staff}, never {room}
record_nappy: >
  nappy, change whole_room, wet_and_soiled target, never toilet -nappy -change,
  never toilet_accident -nappy, never supplies -wet -soiled -{amount} -change,
  never portion_none -nothing, wet target, soiled target, dry target, wet change, soiled change
record_toilet: >
  toilet, toilet_accident, accident target, never portion_none -nothing,
  never first_person -target -log -polite, never in_nappy
start_sleep: >
  sleep_start, sleep {time}, sleep {number}, sleep {duration}, sleep start, sleep log, sleep now,
  sleep entry, slept {time}, slept {duration}, slept {number}, slept whole_room,
  never unchanged -{time} -{duration}, never portion_none, down target cot, down target sleep,
  never first_person -target -log -polite, slept child_pronoun, down child_pronoun
end_sleep: >
  wake, finish sleep, finish sleep_start, never portion_none, never relative -wake -finish -{time},
  up target sleep, up target slept, up target cot, sleep lasted, never {amount},
  never first_person -target -log -polite, back sleep target, up {duration} target,
  never rest -finish -sleep -slept -{time}
record_rest: rest, never portion_none, never first_person -target -log -polite, quiet cot target
record_sleep_check: >
  sleep_check, check cot, check breathing, check sleep_start, check sleep, check unchanged,
  breathing cot, breathing unchanged, breathing whole_room, breathing sleep_start, check finish,
  breathing {child}, never due
record_meal: >
  eat, meal, breakfast, morning_tea, lunch, afternoon_tea, late_snack, food target,
  never medication -eat, never {amount} -eat, bites -body_part,
  never first_person -target -log -polite
record_bottle: >
  bottle, {amount}, drink, {number} child_pronoun, never medication -bottle,
  never medication {amount} -drink, never temperature -bottle, never other_drink -bottle,
  never supplies -wet -soiled -{amount} -change, {number} target implied_all, {number} target offer,
  {number} target portion_all, eat {number}, never medication -drink -{amount},
  never dose -bottle -drink, never out -bottle -drink -{amount} -offer -eat
record_sunscreen: sunscreen, never supplies -wet -soiled -{amount} -change, never portion_none
record_headcount: headcount
void_record: >
  undo, cancel entry, cancel {child}, mistake entry, cancel nappy, cancel bottle, cancel sleep,
  cancel sunscreen, mistake sign_in, mistake sign_out, mistake clock_in, mistake clock_out
update_record: edit, change {time}, change {amount}, change {number}, change entry, change {child}
sign_in_staff: >
  clock_in, arrive first_person, arrive {staff}, start {staff}, arrive now -target -relative,
  never {child}, never deferred, never is_future -now -polite -{time},
  never technology -first_person -{staff}, never sleep, never show, sign_in first_person,
  sign_in {staff}, never child_pronoun -clock_in -sign_in -first_person -{staff},
  start first_person {time}
sign_out_staff: >
  clock_out, depart first_person, depart {staff}, finish {staff}, never {child}, never deferred,
  never is_future -now -polite, never technology -first_person -{staff}, never sleep, never show,
  never conditional -polite, sign_out first_person, sign_out {staff},
  never child_pronoun -clock_out -sign_out -first_person -{staff}
start_break: >
  break, step_away lunch, lunch start, never {child}, never deferred -back,
  never is_future -now -polite, never portion_none, never conditional -polite
end_break: >
  break back, break finish, lunch finish first_person, back {staff}, break up, never {child},
  never deferred, never is_future -now -polite, never responsible_person,
  never child_pronoun -break -lunch -first_person -{staff}
move_staff: >
  {room} first_person, {room} {staff}, {room} move, {room} cover, {room} now, {room} switch,
  move first_person, never {child}, never deferred, never is_future -now -polite,
  never whole_room move -cover, never summary, never conditional -polite, never clock_in,
  never arrive -move -{staff}, first_person there same, non_contact first_person,
  non_contact {staff}, non_contact move, non_contact now, never there -first_person -{staff},
  never sleep_start, never breathing
set_responsible_person: responsible_person, never deferred
create_message_draft: >
  message, tell relative, tell {child}, tell all_families, tell {room}, tell child_pronoun,
  tell whole_room, addressee -is_question -contact, all_families {room}
create_incident_draft: >
  incident, injury target, illness target, injury body_part, mishap body_part, mishap first_aid,
  mishap aggression {child}, body_part first_aid, accident body_part, aggression body_part,
  never collect -injury -illness -incident, never addressee tell -incident -injury,
  never mistake -injury -illness -incident -body_part,
  never sleep_start -injury -illness -incident -body_part
create_ticket: ticket, technology fault, fault log, fault report, technology report

get_ratios: ratio, numbers, team {room}, cover {room}, never {child} -ratio
check_break_coverage: >
  break is_question, step_away, lunch first_person is_question, toilet first_person is_question,
  cover first_person, break cover, break ratio, break check, break confirm, never {child},
  break first_person is_question, who cover
get_responsible_person: responsible_person, never first_person -is_question -show -tell -check
get_briefing: >
  briefing, booking, forecast, vacancy, certificate, ratio is_future, ratio evening, summary,
  ratio deferred, ratio {time}, ratio future, never {child} -booking, never emergency_service,
  is_question {date}
get_room_summary: >
  summary, {room} is_question, my_room is_question, briefing {room}, briefing my_room,
  {room} status, entry {room}, never {child}, show {room}, my_room status, show my_room
get_attendance: >
  attendance, numbers, question_word child_noun, child_noun here, is_question whole_room,
  is_question arrive, is_question depart, is_question collect, is_question absent,
  is_question sign_in, is_question sign_out, child_noun sign_in, child_noun arrive,
  child_noun depart, child_noun absent, child_noun {room}, absent -target, is_question child_noun,
  child_noun sign_out, child_noun collect, never {child}, never {staff}, who in, who here,
  who unchanged, who {room}, who my_room, is_question gone, is_question came, child_noun gone,
  is_question away, headcount is_question, is_question {room}, is_question my_room, who there,
  never exclamation who -is_question
get_due_care_tasks: >
  due, is_question sleep_start, is_question unchanged, is_question nappy, is_question bottle,
  is_question sunscreen, is_question sleep_check, is_question sleep, is_question change,
  is_question down, is_question cot, is_question wake, is_question check, is_question slept,
  child_noun sleep_start, child_noun unchanged, cot -target, who sleep_start, never {child},
  never child_pronoun -they -who, never exclamation who -is_question
get_child_status: >
  {child} is_question, {child} status, {child} summary, {child} health, {child} briefing,
  {child} entry, child_pronoun health, {child} show, child_pronoun is_question -they,
  child_pronoun status -they, never {staff} -{child}, never -{child} -child_pronoun
get_health_alerts: >
  health, medication is_question, never {child}, never child_pronoun -they -who,
  never exclamation who -is_question
get_roster: >
  roster, never {child}, never {staff} -first_person, first_person is_question {date},
  first_person is_question start, first_person is_question finish,
  first_person is_question clock_out, first_person is_question clock_in,
  first_person is_question deferred, never how_to -{date}, never log first_person -is_question -show
get_team: >
  team, {staff}, roster, who clock_in, who clock_out, who break, who lunch, who non_contact,
  is_question clock_in, never {child}, break is_question -first_person,
  never log first_person -is_question -show, who {time}, who start, who finish,
  never exclamation who -is_question
get_contacts: >
  contact, who relative, who collect {child}, who collect child_pronoun,
  collect is_question {child}, never emergency_service, numbers relative
get_balance: money, due all_families
search_help: how_to, help, is_question technology
list_capabilities: capability, help, never fault
switch_centre: >
  {centre}, all_centres, other_centre, switch centre

cancel: cancel, never entry
confirm: confirm
medication: medication, dose
temperature: temperature
intention: is_future, due
negation: is_negated, unchanged
small_talk: anything
unsupported: anything
follow_up: >
  is_asserted, is_question, is_negated, never wake, never sleep_start, never rest, never sunscreen,
  never sign_in, never sign_out, never toilet, never arrive, never depart, never collect,
  never headcount
