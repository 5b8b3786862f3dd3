# Closed classes of normalised words, separated by spaces. `$name` includes another class.

# Units and times
millilitre: >
  ml mls mil mils mill mills millilitre millilitres milliliter milliliters millimetres millimeters
  mk mll mld lm mm cc kl nl mlz
ounce: oz ozs ounce ounces floz
unit: ml mls mils mills millilitres oz ounces minutes mins hours oclock
hour: hour hours hr hrs h
minute: minute minutes min mins mn
minute_word: >
  five ten fifteen twenty thirty forty fifty oh o oclock pm hundred 05 10 15 20 25 30 35 40 45 50 55
hour_word: one two three four five six seven eight nine ten eleven twelve
tens_word: ten twenty thirty forty fifty sixty seventy eighty ninety hundred five
ago: ago back earlier before
spoken_zero: oh o
time_suffix: oclock ish sharp hours hrs exactly
ordinal_suffix: st nd rd th
approximation: >
  about around approx approximately roughly like maybe only just nearly almost probably um uh er
  round a the another good full oh
heading_preposition: for on over about regarding re
time_approximation: about around approx approximately roughly round maybe probably
other_origin: that than him her noon
joined_time_preposition: at since from
after_volume: was is of left remaining more
elapsed: gone past passed
approximation_suffix: or so ish
time_preposition: at since from by until between before after
instant_preposition: between at since by of
range_link: to until -
range_cue: from slept sleep nap napped asleep sleeping rested rest break
before_hour: to before until
after_hour: past after passed
counted_noun: >
  bite bites spoon spoons spoonful spoonfuls mouthful mouthfuls serve serves servings bowl bowls
  helpings piece pieces slices times nappies children kids babies heads puff puffs sips degrees mg
  sip piece slice nibble crumbs winks
  days weeks months years year more staff educators percent present plus
consumed: $drink $take had managed finished
before_for: >
  nappy nappies sunscreen cream screen bottle check ratio ratios summary headcount count contacts
  contact details balance lunch tea due same number numbers report incident message roster briefing
  bookings attendance allergies alerts rest sleep status out off done going home ready mils ml wet
  soiled dry

# People
mother: >
  mum mums mom moms mummy mommy mother mothers mama mumma mam stepmum ma mumsy amma ammy mami mammy
  eomma nanay
father: dad dads daddy father fathers papa stepdad daddo da appa abba tatay dadda
parent: parent parents family families folks fam oldies olds rents whanau
grandmother: >
  grandma grandmother nan nana nanna gran granny nonna oma yiayia grandmum grandparent grandparents
  lola nani dadi popo nainai abuela baba teta gramma grammy grandmama nenek ouma yaya savta bubbe
  halmeoni obaachan
grandfather: >
  grandpa grandfather grandad granddad pop poppy pa nonno opa gramps lolo dada abuelo koro papou
  pappou jiddo
aunt: aunt aunty auntie
uncle: uncle
sibling: brother sister cousin
carer: >
  carer carers guardian guardians nanny babysitter neighbour caregiver stepmother stepfather
  godmother godfather sitter caseworker
emergency: emergency
relative: $mother $father $parent $grandmother $grandfather $aunt $uncle $sibling $carer
child_noun: >
  child children childs childrens kid kids kiddos kiddo kiddies babies baby bubs bub bubbas bubbies
  littlies munchkins tackers cherubs kidlets toddlers preschoolers rugrats infants youngsters tots
  kinders schoolies
children_noun: >
  children childrens kids kiddos kiddies babies bubs bubbas bubbies littlies munchkins tackers
  cherubs kidlets toddlers preschoolers rugrats youngsters tots
group_noun: >
  $children_noun darlings angels monsters monkeys rascals terrors ratbags poppets cuties sweeties
  treasures critters beans minions gremlins humans people friends learners students pupils guys
  house place bunch gaggle horde brigade party
staff_noun: >
  staff staffs educator educators team teacher teachers colleague colleagues employee employees
  worker workers casuals coworkers adults crew grownups relievers reliever floaters floater leaders
  trainees
sibling_group: twins kids children boys girls siblings brothers sisters triplets
child_pronoun: he she him her his hers himself herself $they
they: they them their theirs
singular_reference: he she him her his hers who whose
first_person_singular: i me my myself mine muggins
first_person: $first_person_singular
who: who whose
now: now just currently

# Name lists and their surroundings
list_separator: >
  , and
list_link: >
  , and or / plus um uh nor 's
name_suffix: $punctuation 's
item_link: $punctuation and then at about around for of also plus please
child_list: >
  {child} $list_separator
object: >
  {child} {staff} {room} 's him her them me us myself everyone both all it that this the little baby
  bub kids children twins room whole back straight miss mr a child kid someone himself herself
  themselves
object_start: $object $list_separator
article: the a an our little baby
generic_site_word: >
  room rooms class classroom group centre service campus site the early learning childcare child
  care education elc street st road rd avenue parade kids children 's
room_qualifier: in from of the , girl boy baby kid child twin
infant: baby bub bubba infant
never_before_child: >
  $relative the a an his her their some my our this as by dr doctor mrs ms thanks hi hey hello
  any no very all from at into
arrival_verb: came come arrived arriving reported presented here
never_in_name: wee has had was did the and nappy wet ate none most everyone 's $break_noun
determiner: the a an this his her their my some any early $ordinal_suffix
handover_verb: picked collected dropped brought took grabbed
handover_object: >
  {child} him her them
takes_child: >
  for on to with of and little baby miss mr the by changed change put gave give move moved sign
  signed fed tell call ring message let offered checked took when where after before while
agent_marker: by with
aggression_verb: >
  bit bite bites bitten biting hit hits pushed push shoved scratched scratch kicked kick pinched
  punched slapped smacked whacked poked tripped knocked bumped hurt headbutted chomped clocked
  donged clobbered tackled pulled grabbed elbowed clonked struck belted walloped nipped bonked
  clipped yanked clawed decked thumped rammed shouldered kneed bashed swiped booted barged squeezed
  stabbed jabbed slugged punted headbutt sconed
destination_marker: to into in with
exclusion_link: for on from little baby the of um uh to miss 2 both young poor old wee mr master our
exclusion_tail: >
  's $relative out off though please
weak_exception: but
strict_exception: except excluding apart

# Clause structure
punctuation: >
  . , : ? - /
conjunction: and but then so because or plus although however meanwhile while whereas
connective: $punctuation and but so then also plus um uh okay oh
filler: >
  um uh er ah oh hmm lol haha tbh please just really well okay righto yeah literally finally like
  the a an at omg ugh hey fyi btw lmao umm ummm uhh erm hmmm hahaha asap gumleaf honestly basically
  absolutely totally already bloody gosh geez jeez argh aargh oi yo xx x
opener: >
  $punctuation $conjunction um uh er ah oh hmm okay righto right alright well hey hi also now please
  yeah sorry actually quick quickly anyway gumleaf fyi btw lol omg ugh oi yo
addition: and also then plus
sequence_marker: then after afterwards later reapplied redid redone
topic_change: also then plus separately
question_word: who whose what when where which why how
question_determiner: any anyone anything reckon
auxiliary: did does do has have is are was were am can could will would should may shall had
question_subject: >
  {child} {staff} {room} {centre} he she they we i you there anyone anybody any everyone someone it
  my our all his her their parents families staff
possible_object: my our his her their it everyone {room} all
subject_pronoun: he she they i
subject: $subject_pronoun we {child} {staff} everyone it there you his her
singular_verb: is was has 's
predicate_start: >
  $singular_verb are were have had ate drank did went fell woke got took refused slept arrived left
  came only just finished saw rested wet needs
negation_end: just only instead he she they i refused rejected declined
intensifier: more actual real proper
adverb: >
  just straight finally already actually really even literally totally absolutely officially
  eventually quickly basically honestly bloody simply definitely obviously um uh very safely happily
  accidentally recently successfully
command: >
  sign clock log record move put mark start end show give get tell message text send email call ring
  phone make do add switch check list undo delete remove raise open create draft write let note
  enter set bring pull lodge submit report notify remind ask inform flick shoot change update fix
  tick chuck pop find display view cancel take count
past_verb: >
  was were had ate drank did went fell woke got took came arrived left slept finished downed smashed
  demolished sculled
finite_verb: $past_verb is are am has have called rang went gone said says looks seems
past_tense: was were did worked came attended had
function_word: >
  $filler $opener $auxiliary $subject $child_pronoun $first_person $approximation 's it that this
  those these to for of in on with from by as be been being one ones make mean meant said say no not
  yes too same again what how about only instead rather room time got went there here now then
  though thanks sorry wait oops actually put down log record add change our us kids lot done also
  both all so them do does did ish was were little baby child boy girl talking surname name last
  having thinking after each pre post mid re non against under young

# Free text
recipient: $relative lot everyone them
recipient_link: and , or / 's of for
message_lead_end: >
  $recipient {child} {room} know message note text email reminder up writing room home update line
message_lead: >
  $message_lead_end 's a an the to for of in all and , his her their my our this both quick whole
  every each heads out off with him new short children kids thanks you something nice little lovely
  friendly gentle kind urgent general group through across over along please line word
instruction_word: >
  log raise open create start write draft lodge submit file send make do put prepare compose fill
  record flick shoot get new a an the in up out with to for it this that please can could would you
  i we need want like help me quick also and so then let us now must report onto on give chuck tell
  contact ask email flag escalate request tech mob people guys team pop drop fire know form
body_opener: >
  , . : - 's that saying say and know because
append_lead: $opener add mention say that put in include can you tell her him them

# Symbols, which the phrase syntax cannot spell
slash: /
comma: >
  ,
and_symbol: >
  & +
at_symbol: >
  @
percent_symbol: "%"
wet_symbol: 💦 💧
poo_symbol: 💩
sleep_symbol: 😴 💤
bottle_symbol: 🍼
sunscreen_symbol: 🧴

# Shorthand for concepts.yaml
own: his her their my the a an our its
be: is are was were 's am been be
have: has have had having 's is
go: go goes going gone went
come: come comes coming came
get: get gets getting got gotten
take: take takes taking took taken
put: put puts putting pop popped popping chuck chucked whack bung stick slap plonk shove throw jot
head: >
  head heads heading headed duck ducking ducked nip nipping nicking popping stepping step stepped
eat: eat eats eating ate eaten eated
drink: drink drinks drinking drank drunk drinked
sign: sign signs signed signing
clock: clock clocks clocked clocking punch punched bundy
start: >
  start starts started starting begin begins began begun beginning commence commenced commencing
  initiate
finish: >
  finish finishes finished finishing end ends ended ending done over complete completed stop stopped
  conclude concluded concludes terminate
break_noun: break breaks smoko cuppa breather lunchbreak pause
centre_noun: >
  centre centres center centers service services site sites location locations campus campuses
meal_noun: lunch breakfast tea snack meal food lunches dinner plate bowl it
clothes: >
  pants undies shorts trousers knickers underwear leggings jocks jeans clothes dress underpants
  trackies
  skirt daks dacks strides bloomers tights pj pjs nickers boxers outfit pant undie short trouser
  britches drawers
wet_word: wet wee weed peed urine
soiled_word: soiled dirty poo pooed pooped pooey poopy bm stool
wet_verb: >
  wet weed peed wee pee piddled tinkled widdled pissed urinated soaked leaked wetted drenched soiled
  pooed pooped poo dirtied messed crapped shat filled
thing: >
  jumper hat bag shoes teddy dummy clothes jacket form forms paperwork artwork painting lunchbox
  wipes toy toys book blanket sheets things stuff belongings medication cake keys phone cup spoon
  pen rock stick block socks sock shirt top sleeve sleeves bib floor grass ground carpet table
  tables chair chairs paint glue glitter sand mud roof window towel washing blocks tower ball bike
  bucket bin dishes door gate fence slide sandpit yard playground path
recipient_phrase: $recipient {child} {room} 's all his her their
record_verb: >
  log record sign put mark note add enter undo delete clock logging recording signing putting
  marking noting adding clocking moving sending
occasion_marker: before after during since until following despite
occasion_link: $own going falling having being big long little short last morning afternoon
substance_link: of the his her their some
partial_intake: only $consumed consumed stopped wanted interest quit got
total_link: of from
plural_verb: are were have
