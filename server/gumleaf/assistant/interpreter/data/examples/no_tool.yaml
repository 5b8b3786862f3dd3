# Requests and remarks that call no tool. `follow_up` borrows the tool of an earlier request,
# and `unsupported` asks for something that Gumleaf does not do.

small_talk: |
  hi
  hello
  hey there
  good morning
  morning
  g'day
  good evening
  hi how are you
  how's it going
  how are you {date}
  thanks
  thank you so much
  thanks heaps
  cheers mate
  ta
  great thanks
  you're a star
  awesome
  perfect
  nice one
  cool
  lovely
  good job
  no worries
  all good
  bye
  see you {date}
  see you later
  goodnight
  have a good weekend
  lol
  haha
  oops
  sorry
  hmm
  um
  test
  testing
  hang on
  one sec
  wait
  what a day
  it's so hot {date}
  it's raining again
  it's freezing outside
  lovely weather
  I'm exhausted
  I need a coffee
  I'm starving
  my feet hurt
  my back is killing me
  I have a headache
  is it {date} yet
  roll on the weekend
  can't wait for home time
  long day
  I love this job
  the kids are wild {date}
  it's chaos in here
  so noisy
  it's quiet for once
  lunch smells good
  the lunch was yummy
  I could sleep for a week
  I slept badly
  I had a sandwich
  tell me a joke
  are you a robot
  you're useless
  this app is great
  what's the weather
  what's the time
  what day is it
  who won the footy
  what's for dinner
  what's the capital of France
  did you watch the game
  {child} is so cute
  {child} is happy {date}
  {child}'s being cheeky
  {child} is grumpy
  {child} is crying
  {child} loves the sandpit
  {child} is playing with the blocks
  {child} painted a picture
  {child} took her first steps
  {child} said my name
  {child} has new shoes
  {child} is teething
  {child} looks tired
  {child}'s mum is lovely
  {child}'s dad says hi
  it's {child}'s birthday
  happy birthday {child}
  {child} come here please
  {child} sit down
  {child} put that down
  {child} get down from there
  {child} stop that
  gentle hands {child}
  good girl {child}
  well done {child}
  {child} use your walking feet
  {child} wash your hands
  come on {child} eat your lunch
  {child} drink your water please
  lie down {child}
  shoes on everyone
  pack away time everyone
  sit on the mat please
  hang on darling
  it's okay sweetheart
  shh
  nearly done
  she's happy
  he was a bit upset
  she's fine now
  he's okay
  poor thing
  bless him
  what a champ
  so proud of her
  good on him
  finally
  at last
  yay
  took ages
  no tears
  he was starving
  she loved it
  he was so tired
  she was exhausted
  in a great mood
  a bit teary
  all smiles
  with his teddy
  with her dummy
  in the cot
  on the mat
  outside
  in the yard
  by himself
  all by herself
  first time ever
  cream applied
  put some cream on
  no rash
  a bit red
  changed his clothes
  she's in spare clothes
  cleaned up
  washed hands
  it was huge
  it went everywhere
  mum forgot
  dad was in a rush
  the kiosk was busy
  she had her hands full
  for an appointment
  he has swimming
  mum is here
  dad's at the door
  her mum is asking
  mum rang
  I forgot
  I forgot to log it
  forgot to put it in
  sorry it's late
  we were busy
  please log it
  can you record that
  put it in please
  log that
  write that down
  for me
  if you can
  when you get a sec
  just so you know
  quick one
  quick question
  catching up
  that's all
  that's it
  done
  all fine
  all okay
  all settled
  we're going outside
  we're heading out to play
  before we go outside
  we just came inside
  it's her own one
  the UV is high
  I'm new here
  it's my first day
  {staff} is here
  {staff} is covering
  {staff} said so
  {staff} did it
  I told {staff}
  thank goodness
  as usual
  like always
  for once
  go figure
  not bad
  happy days
  he did really well
  she did great
  had a great sleep
  a good long one
  he needed it
  she's having a cuddle
  he's playing now
  we're out of wipes
  we ran out of gloves
  the nappy bin stinks
  where's my pen
  where did I put the sunscreen
  someone left the gate open
  the bottles are in the fridge
  lunch is late
  the cot sheets are in the wash
  sorry wrong chat
  ignore me
  I was talking to a child
  pocket dial
  just checking this works
  nothing
  I love nap time
  {child} slept badly at home
  mum says {child} was up all night
  {child} had breakfast at home
  roll on summer
  hope you're well
  it may rain
  I need a break
  I need a holiday
  I could use a break
  I really need a nap
  give me a break
  {child} get out of there
  {child} get off the table please
  {child} put it in the bin
  {child} go and wash your hands
  {child} go to sleep darling
  {child} eat your lunch please
  {child} finish your food sweetheart
  {child} come inside please
  {child} leave that alone
  {child} no thank you
  {child} give it back
  {child} wait your turn
  {child} hop up on the change table
  wake up {child}
  {child} don't bite
  {child} we don't hit our friends
  {child} is rubbing her eyes
  {child} keeps pulling his socks off
  {child} has paint on her face
  {child} had her hair cut
  {child} is clapping his hands
  {child} fell in love with the new book
  {child} is a big hit
  everyone sit down please
  everyone come inside
  line up everyone
  only a catnap
  only had a short nap
  had a good long sleep
  slept well
  she slept like a log
  he didn't sleep long
  had a nice nap
  {child}'s nearly out of nappies
  {child} is low on formula
  we're running out of sunscreen
  lunch is over
  she's going now
  wrong app
  sorry wrong window
  that was a huge poo
  what a stinky room
  that was a long sleep
  she's upset about dad leaving
  he brought some back up
  silly me
  I tell a lie
  hooroo
  toodle oo
  poor pet
  clever girl
  bless her heart
  hollow legs that one
  the little piglet
  what a little champion
  I'm parched
  I'm knackered
  I'm buggered
  you're a treasure
  noted
  understood
  fair enough
  good to know
  right you are
  well I never
  would you believe it
  can you believe it
  wouldn't you know it
  about time
  there we go
  that'll do
  never a dull moment
  all in a day's work
  he's a happy chappy
  she's in a lovely mood
  he's full of beans
  she's a bit clingy
  he's staying with them
  she'll be there a while
  with a bit of help
  ready for outside
  we've just come in from the yard
  the cook was asking
  the director asked
  it's been one of those days
  I'm run off my feet
  it's like a zoo in here
  no cap
  so real
  I can't even
  dead
  mood
  big yikes
  kindly do the needful
  thank you very much dear
  sorry for the trouble
  sorry to bother you
  sorry for my English
  if you don't mind
  if you would
  be a dear
  he didn't even need a pat
  she put up a fight
  it was a struggle
  what a mess
  what a smell
  phew
  phwoar
  yuck
  gross
  oh my goodness
  heavens
  crikey
  strewth
  {child} keeps rubbing his eyes
  lunch smells amazing
  {child} get out of the bin please
  {child} refused to have sunscreen
  what's the weather {date}
  {child} had a drink of water
  {child} is just lying there staring at the fan
  put {child} on {child}
  what a morning
  {staff} makes the best coffee
  are you there?
  {child} has a dentist appointment at {time}
  I'd love a nap
  {child}'s mum rang to say hi
  {child}'s bottle is in the warmer
  {child} has been so happy {date}
  applied nappy rash cream to {child}
  that was a big poo lol, anyway
  sorry, wrong app
  {child}'s mum wants him to have a sleep {date}
  {child}'s just having a cuddle before he goes down
  {child}, sweetheart, we sit on our bottoms
  I could murder a cup of tea
  lovely, thanks for that
  {child} should be here by {time}
  the bus is late again
  is it home time yet
  can someone grab the door
  we've run out of size 4 nappies
  {child} rolled over for the first time!
  {child} had a big weekend apparently
  {child} is a great eater
  {child}'s dad dropped off more nappies
  {child}'s mum picked up her jumper
  {child} threw her bottle across the room
  {child} loves her sleeping bag
  {child} is feeding the chickens
  {child} left her shoes outside
  {child} came up to me for a cuddle
  {child}'s getting changed for water play
  I dropped my phone
  lunch is here
  I woke up at {time}
  {child} is sitting down
  am I doing this right?
  sorry, I didn't mean to send that
  the cows are out on the road again
  {child} gave me a big cuddle
  {child}'s nappy bag is missing
  put some Bepanthen on {child}
  {child}'s mum is stuck in traffic
  when I finish I'm having a wine
  call an ambulance
  {child} dreams about trucks
  {child}'s mum dropped in some cupcakes
  {child} skipped his nap
  keep an eye on {child}
  {child}'s blood sugar is {number}
  {child} weighs {number} kilos
  I had three coffees
  the dog ate my lunch
  the paint is still wet
  the floor's dirty
  my socks are wet through
  the grass is dry now
  the slide is too wet to use
  roof's dripping in the corner
  my shirt is soaked
  the towels are still damp
  the yard is soggy
  the table's filthy
  the bins are smelly
  the washing's dry
  it's so wet outside
  the sandpit is flooded
  this room is messy
  the kitchen stinks
  the glue isn't dry
  her painting is dry
  the tap keeps dripping
  {child} got wet in the sprinkler
  {child}'s shirt is dirty
  {child}'s sleeves are wet from the tap
  {child}'s hands are filthy
  {child} is covered in mud
  {child}'s hair is wet
  {child}'s hat is soaked
  {child} has a dirty face
  {child}'s bib is wet
  {child} has dry skin
  {child} has a runny nose
  {child} fed the chickens
  {child} is toilet training
  {child} knocked over the blocks
  {child} spilled the milk
  {child} read a book about sleeping
  {child}'s mum brought nappies
  {child} helped set the table for lunch
  {child} helped make the beds
  {child} made a playdough pizza
  {child} flushed a toy down the toilet
  {child} has a new bottle
  {child}'s got a new lunchbox
  {child} is playing with the sunscreen
  {child} kicked the ball over the fence
  {child} pushed the pram around the yard
  {child} counted to ten
  {child} cut out a star
  {child} picked up all the blocks
  {child} dropped her spoon
  {child} went down the slide
  {child} climbed up the fort
  {child} is in the sandpit
  {child}'s in a great mood
  {child} is out in the yard
  {child}'s up to mischief
  {child} clapped her hands
  {child} has a new tooth
  {child} got paint on her face
  {child} put her shoes on the wrong feet
  {child} waved at the bin truck
  the bottles need washing
  where's the sunscreen
  where are the spare nappies
  who left the glitter out
  who left the gate open
  who took my pen
  who ate my biscuits
  who moved the chairs
  who's got the keys to the shed
  what rhymes with {room}
  what noise does a {room} make
  how do you spell {room}
  the plumber has arrived
  the delivery came
  the bus has left
  the sun has come out
  lunch has arrived
  the cook has gone home
  the photographer is here
  my foot's asleep
  the fish is dead
  the rain has stopped
  {child} put the doll to bed
  {child}'s fighting her sleep
  what's the weather doing
  {child} painted a picture for his mum
  setting up the beds
  {child} threw his hat over the fence
  {child}'s getting hungry
  {child} came first in the race
  {child} got wet in water play
  {child} tried to bite {child} but I stopped him
  who made this mess
  what time is it
  {child} can stay up a bit longer
  mum doesn't want {child} to sleep past 2
  {child}'s rubbing her eyes
  applied insect repellent to everyone
  what's {number} times 4
  everyone wash your hands
  who wants a story
  lunch was late {date}
  my car broke down
  I ate too much lunch
  the dishwasher's leaking
  {child}'s mum is having a baby
  {child}'s leaving us at the end of the year
  {child} keeps taking her hat off
  {child}'s hiding under the table
  we need more sunscreen
  {child} is refusing sunscreen
  {child}'s still eating
  is it gonna hit {number} {date}
  who won the footy {date}
  testing one two
  inside voices please {room}
  thank God it's {date}
  any good takeaway near here
  {child} should be here around nine
  wave bye bye to mummy
  know any good rainy day songs
  {child}'s mum says she's {duration} away
  I can't be in three rooms at once
  on hold with the agency again
  thank god it's {date}
  you're the only one who showed up {date} haha
  ok got it
  tell me a joke for the kids
  snow on the mountain this morning
  what's {number} times 12
  close your eyes now {child} shhh
  sorry pressed by mistake
  I am little nervous
  {child} is refusing to sleep
  so peaceful in here
  lunch smelled amazing {date}
  there's smoke in the kitchen
  the office is locked
  the kitchen is closed
  there's a spider in the office
  the meeting ran long
  so much paperwork
  no running in the hall
  bottoms on chairs
  hats on everyone
  line up please
  quiet voices
  we don't throw sand
  who's ready for a song
  who wants more water
  whose hat is this
  whose shoes are these
  where's my drink bottle
  where did I put the keys
  have you seen the scissors
  is the kettle on
  what's on the menu
  how hot is it
  will it storm
  give me a craft idea
  what's a good book for toddlers
  how do I get paint out of carpet
  how do you say hello in Mandarin
  how long do you boil an egg
  do you ever sleep
  do you like kids
  how was your weekend
  I've got a headache
  it's lovely and quiet
  they're all so cute
  {child} gave me a hug
  {child} misses her mum
  {child} is having a tantrum
  {child} is wearing a tutu
  {child}'s had a haircut
  {child} found a worm
  {child} can write her name
  {child} is crawling everywhere
  {child}'s got a new baby brother
  {child} won't share
  {child} is on the swing
  {staff} brought cake
  hello is this on
  never mind me
  just talking to myself
  the aircon is broken
  the phone's ringing
  love ya work
  how's the surf looking
  look at the size of that crocodile
  what's 7 times 8
  sweet as
  that's wrong
  that's not right
  are the broncos going to win {date}?
  she has picked {child} at random
  can you write me a poem about autumn
  I think that went reasonably well
  see you {date} sweetheart
  {child}'s dad is stuck on Port Road

intention: |
  I'll change {child} soon
  I'll change {child} in a sec
  I will do {child}'s nappy next
  I'm going to change {child}
  about to change {child}
  {child} needs a nappy change
  {child} needs changing
  I need to change {child}
  I still have to do {child}'s nappy
  {child} is due for a change
  I think {child} might have done a poo
  we'll do nappies after lunch
  going to start nappies soon
  I'll take {child} to the toilet shortly
  {child} needs the toilet
  {child} wants to try the potty later
  I'll put {child} down soon
  I'm going to put {child} to sleep
  about to put {child} down
  {child} will go down after lunch
  {child} should sleep soon
  {child} is nearly asleep
  {child} is almost asleep
  {child} is getting sleepy
  {child} needs a nap
  {child} is ready for bed
  trying to get {child} to sleep
  {child} might have a sleep later
  {child} should wake up soon
  I'll wake {child} at {time}
  {child} will be up in {duration}
  we'll have rest time later
  I'll do a sleep check in {duration}
  I'll check the cots in a minute
  {child} will have lunch later
  we're about to have lunch
  lunch will be at {time}
  {child} is going to eat after her sleep
  getting ready for afternoon tea
  I'll give {child} a bottle soon
  {child} needs a bottle
  {child} is due for a bottle at {time}
  I'm making {child}'s bottle
  heating up {amount} for {child}
  going to give {child} {amount}
  {child} will have her bottle when she wakes
  {child} usually has {amount}
  {child} normally sleeps at {time}
  I'll put sunscreen on them later
  we need to do sunscreen soon
  about to do sunscreen
  {child} needs sunscreen
  {child} will be here at {time}
  {child} is coming in later
  {child} is running late
  {child}'s on her way
  {child} should arrive soon
  {child} will be picked up at {time}
  {child}'s dad is picking her up at {time}
  {child}'s mum is coming at {time}
  {child} is leaving early later
  {child} might go home early
  nan will collect {child} {date}
  {child} is getting picked up soon
  I'll sign {child} out when dad comes
  I'll sign her in later
  {child} will move to {room} next month
  we might move {child} to {room}
  thinking of moving {child} up to {room}
  I'll do a headcount in a bit
  we'll count them later
  I'll go on break soon
  I'm going on break in {duration}
  I'll take my lunch later
  I might take my break at {time}
  I'll be back in {duration}
  I'll clock off soon
  I'll be leaving at {time}
  I'm finishing soon
  I'll be in {room} later
  I might go to {room} after lunch
  I'll be RP next week
  I'll message {child}'s mum later
  I'll tell her dad at pickup
  I'll ring {child}'s mum later
  I'll write the incident up later
  I might log a ticket if it happens again
  remind me to change {child}
  I'll log it later
  I will give to him after
  after I will change her
  later {child} will sleep
  hopefully she sleeps
  I hope he eats
  he'll need a bottle soon
  will do it in a minute
  I'll try again later
  we plan to go outside
  {child} is about to wake up
  {child} is going to fall if she keeps climbing
  I'll change {child} and put her down
  time for {child}'s bottle soon
  I should change {child}
  better get {child} to bed
  {child} may need a change
  she may go home early
  {child} is due for a bottle soon
  {child}'s mum is picking him up at {time}
  should probably do sunscreen
  I need a break from this noise lol
  {child} will be late {date}
  we're about to have afternoon tea
  {child} might need a change
  hopefully {child} sleeps longer {date}
  I'm going to do a headcount after this
  {child}'s dad is running late
  {child}'s moving to {room} next term
  if {child} wakes up I'll give him a bottle
  {child} says he needs the toilet
  {child} might be getting a cold
  {child}'s mum said she'll be here at {time}
  remind me to do {child}'s nappy at {time}
  nearly time for lunch
  I think {child} is about to fall asleep
  {child} is supposed to be picked up at {time}
  later I change {child}
  I must remember to do {child}'s sunscreen
  we were going to do a headcount but never did
  {child}'s mum has rung to say she'll be late
  {child} is pretending to be asleep
  {child} was meant to go home at {time}
  {child} wants to go home
  I'm going to sign {child} out when his dad gets here
  {child} isn't due for a bottle until {time}
  {child} won't settle
  {child} usually has a sleep after lunch
  {child} is teething so he might not eat much
  I reckon {child}'s about ready for a sleep
  {child} was going to have a bottle but changed her mind
  we might move the {room} outside
  I'll sort {child}'s bottle once she's up
  {child} hates sunscreen
  {child} is learning to use the toilet
  waiting for {child} to be picked up
  need to remember to count them later
  leave {child} asleep
  let {child} sleep
  {child} ought to be changed
  {child} could do with a bottle
  {child}'s next bottle is at {time}
  {child}'s due to wake
  planning on sunscreen at {time}
  nappies are next
  just getting {child}'s bottle ready
  on my way to change {child}
  {date} {child} starts in {room}
  {child} goes home at {time} {date}
  I finish at {time}
  my break is at {time}
  that could have been a nasty fall
  {child}'s dad is collecting him {date}
  nan is picking {child} up {date}
  mum wants her up by {time}
  {child}'s mum wants him woken at {time}
  we're going out at {time}
  {child}'s mum is on her way
  {child}'s mum says she's {duration} away
  {child}'s dad is {duration} away
  {child} is on his way
  {child} should be waking soon
  {child} starts in {room} next week
  that will be all, dear
  bye bye darling see you next week
  will this rain ever stop
  I'll ring the others after I've mopped
  planning to knock off early if I can
  {child}'s being collected after afternoon tea
  {child} is getting dropped off late
  {child}'s going home early {date}, at {time}
  {child} should be here soon
  {child}'s next for a change
  {child}'s nearly off
  {child}'s on the verge of sleep
  {child} could use a nap
  {child} can have a bottle when she wakes
  {child} is to go down at {time}
  {child} has to be changed before pickup
  I'm trying to get {child} down
  I'll count them when we're in
  I must remember to check the cots
  let me change {child} first
  we're doing nappies next
  rest time is in {duration}
  bottles are next
  I'll go to lunch once {staff} is back
  I'm leaving at {time} {date}
  I'm moving to {room} after lunch
  I'll be RP when {staff} leaves
  finna change {child}
  about to start lunch for the kids
  got a uni assignment due {date} kill me
  could do with some rain
  {child}'s mum said they're running late

negation: |
  {child} isn't asleep
  {child} is not sleeping
  {child} didn't sleep
  {child} hasn't slept
  {child} hasn't slept yet
  {child} won't go to sleep
  {child} wouldn't settle
  {child} didn't go down
  {child} didn't have a nap
  no sleep for {child}
  {child} is still awake
  {child} is still up
  {child}'s fighting sleep
  {child} hasn't woken
  {child} isn't awake yet
  {child} is not up yet
  {child} is still asleep
  {child}'s still sleeping
  don't wake {child}
  {child} didn't rest
  I haven't changed {child}
  {child} hasn't been changed yet
  didn't change {child}
  {child} doesn't need a change
  no nappy for {child} yet
  {child} hasn't done a poo {date}
  {child} hasn't been to the toilet
  {child} didn't have an accident
  no accidents {date}
  {child} hasn't eaten yet
  {child} hasn't had lunch
  {child} hasn't had morning tea yet
  we haven't had lunch
  {child} hasn't had a bottle
  I didn't give {child} a bottle
  no bottle for {child} yet
  {child} didn't have his bottle yet
  haven't done sunscreen
  {child} hasn't had sunscreen
  didn't put sunscreen on {child}
  no sunscreen on {child}
  {child} hasn't arrived
  {child} isn't here yet
  {child} is not in yet
  {child} hasn't come
  don't sign {child} in
  don't sign her in yet
  {child} hasn't left
  {child} hasn't been picked up
  {child} didn't go home
  {child} is still here
  do not sign out {child}
  she's still here
  don't move {child}
  {child} didn't go to {room}
  {child} is not moving rooms
  I haven't done the sleep check
  didn't do a headcount
  no headcount yet
  I haven't had my break
  I didn't take a break
  no break for me
  don't start my break
  I'm not on break
  I'm not back yet
  don't clock me out
  I'm not leaving yet
  I'm not finished
  I haven't started yet
  I'm not the RP
  I'm not moving to {room}
  don't message {child}'s mum
  don't tell her dad
  no need to call {child}'s mum
  don't log a ticket
  no need for an incident report
  {child} didn't get hurt
  {child} nearly fell but didn't
  nobody was hurt
  no injury
  don't delete that
  don't undo it
  don't log a nappy for {child}
  don't record {child}'s bottle
  {child} not sleep yet
  {child} not yet eat
  {child} no come yet
  he didn't sleep
  she hasn't had it yet
  not yet
  didn't sleep
  no sleep
  nobody signed him in
  it wasn't logged
  she didn't
  {child} didn't
  {child} hasn't
  {child} wasn't
  {child} never went to sleep
  he's still awake
  stayed awake
  {child} refused to sleep
  {child} wouldn't let me put sunscreen on
  {child} nearly fell off the chair
  {child} didn't end up going home
  mum said {child} had a bottle at home before she came
  don't clock me out yet
  {child} did not have a bottle
  no poo from {child} {date}
  nobody's asleep
  I've just put {child} in his cot, he's not asleep yet
  we didn't do sunscreen because it's raining
  {child} wouldn't sit on the toilet
  can't wait for my break
  {child} doesn't sleep anymore
  {child} is not yet sleep
  the dolls are all having a sleep in home corner
  {child} nearly had an accident but made it
  nobody has been picked up yet
  the toilet in {room} is blocked
  {child} is refusing to sleep
  {child} has lunch at home on {date}
  never managed to get {child} to sleep
  {child} missed his bottle
  I forgot to put sunscreen on {child}
  couldn't get {child} down
  no luck getting {child} to sleep
  ran out of time to do {child}'s nappy
  {child} is nowhere near asleep
  {child} isn't being picked up until {time}
  {child}'s pickup has been pushed back to 4
  {child}'s move to {room} is off
  my break got cancelled
  I decided against messaging {child}'s mum
  hold off on signing {child} out
  my daughter slept all night
  {staff} fell over in the car park lol
  {child} almost bit {child}
  {child} didn't wee
  {child} wouldn't let me change him
  {child} slept well {date}
  {child} was sick on the weekend
  {child} didn't wake up when the alarm went
  mum says {child} had a big poo this morning at home
  can't find {child}'s dummy
  {child} never showed
  {child}'s still here
  {child} refuses to nap
  didn't get to {child}'s nappy
  no sunscreen needed, it's raining
  ran out of time for the headcount
  I haven't checked the cots
  {child} didn't fall, false alarm
  I didn't get lunch
  don't log that nappy
  no ticket needed, it fixed itself
  the app's working again
  {child} never had her rest
  there have been no incidents {date}

medication: |
  gave {child} panadol
  {child} had {amount} of panadol
  {child} had {amount} nurofen at {time}
  gave {child} {amount} paracetamol
  {child} had her antibiotics
  {child} took his medicine
  administered {amount} of amoxicillin to {child}
  log medication for {child}
  record {child}'s medication
  {child} had 2 puffs of ventolin
  gave {child} her puffer
  {child} used his inhaler
  {child} had a dose of antihistamine
  {amount} zyrtec for {child}
  {child} had his eye drops
  put teething gel on {child}
  {child} had bonjela
  gave {child} his insulin
  {child}'s meds given at {time}
  medicine for {child} {amount}
  {child} had {amount} of cough syrup
  I give medicine to {child}
  {child} drink the medicine {amount}
  she had panadol
  gave him {amount} of ibuprofen
  {amount} of panadol
  {child} had her reflux medication
  {child} had vitamin drops
  applied {child}'s eczema cream
  {child} is due for antibiotics at {time}
  mum gave {child} panadol this morning
  gave {child} panadol for her fever
  {child} had {amount} of nurofen for teething pain
  {child} had his tablet with lunch
  gave {child} {amount} of Dymadon
  {child} had his Ventolin at {time}
  gave {child} his reflux meds in his bottle
  {child} had her antibiotics with her bottle
  {child} took her Ritalin at {time}
  gave {child} his {time} dose
  {child}, Nurofen, {amount}, {time}
  {amount} Panadol for {child} at {time}
  {child}'s had his eye drops and {number} of Zyrtec
  gave {child} {amount} of her iron
  {child} had {amount} of {room}' Friend
  put nappy cream on {child}
  put eczema cream on {child}'s elbows

temperature: |
  {child}'s temp is {number}
  {child}'s temperature was {number} at {time}
  {child} temp {number}
  took {child}'s temperature, {number}
  {child} has a temp of {number}
  {child} is {number} degrees
  temperature check for {child} {number}
  log a temperature for {child}
  record {child}'s temp
  checked {child}'s temperature
  her temp is {number}
  temp {number}
  {child}'s temperature is normal
  the thermometer says {number} for {child}
  I check temperature of {child}, {number}
  temp check on everyone
  cot room temperature is {number}
  fridge temp 4 degrees
  {child} feels hot
  she felt a bit warm
  {child} is {number}
  temps done, {child} {number}, {child} {number}
  it's {number} degrees outside

cancel: |
  cancel
  cancel that
  cancel it
  cancel the card
  cancel please
  no cancel that
  actually cancel that
  never mind
  nevermind that
  forget it
  forget that
  forget about it
  scratch that
  discard that
  dismiss it
  abort
  disregard that
  ignore that
  don't worry about it
  don't bother
  don't save that
  don't send it
  don't log that
  leave it
  oh never mind, cancel
  cancel that one
  cancel the message
  cancel this
  no
  nope
  no thanks
  no don't

confirm: |
  yes
  yes please
  yep
  yeah
  yes that's right
  that's correct
  confirm
  confirm it
  confirm that
  confirmed
  yes confirm
  please confirm
  go ahead
  go for it
  save
  save it
  save that
  yes save it
  send it
  yes send it
  do it
  submit it
  looks good
  looks right
  sounds good
  okay
  ok save
  sure
  approve
  all good, confirm
  yes go ahead and save

follow_up: |
  {child}
  {child} and {child}
  {child} too
  {child} as well
  and {child}
  also {child}
  plus {child}
  add {child}
  same for {child}
  same for {child} and {child}
  same with {child}
  same again for {child}
  ditto {child}
  do the same for {child}
  {child} the same
  so did {child}
  so is {child}
  {child} did too
  {child} was too
  and one for {child}
  don't forget {child}
  it was {child}
  it's for {child}
  for {child}
  I meant {child}
  sorry, {child}
  no, {child}
  not {child}, {child}
  {child} not {child}
  wrong child, it was {child}
  that should be {child}
  the {child} one
  I mean {child}
  make that {child}
  actually it was {child}
  except {child}
  but not {child}
  not {child}
  apart from {child}
  leave out {child}
  leave {child} off
  take {child} off
  minus {child}
  without {child}
  skip {child}
  everyone except {child}
  the whole room
  for everyone
  {time}
  at {time}
  it was at {time}
  that was {time}
  make it {time}
  make that {time}
  actually {time}
  sorry {time}
  no {time}
  I meant {time}
  change it to {time}
  change the time to {time}
  should be {time}
  about {time}
  more like {time}
  that was {date}
  it was {date} at {time}
  {number}
  {amount}
  actually {number}
  actually {amount}
  make it {number}
  make that {amount}
  sorry it was {number}
  no {number}
  I meant {amount}
  it was only {number}
  should have been {number}
  change that to {number}
  oops typo, {number}
  {child} at {time}
  and {child} at {time}
  {child} {time}
  same for {child} but {amount}
  again at {time}
  and at {time}
  {room}
  in {room}
  and {room}
  and in {room}?
  what about {room}
  how about {room}
  same for {room}
  no {room}
  I meant {room}
  sorry, {room} not {room}
  make it {room}
  just {room}
  my room
  what about my room
  {centre}?
  and {centre}
  and at {centre}?
  what about {centre}
  same for {centre}
  and all centres
  what about the other centre
  {date}
  and {date}
  what about {date}
  how about {date}?
  and for {date}
  and next week
  what about next week
  what about {child}
  and {child}?
  how about {child}
  what about {staff}
  and {staff}?
  most
  most of it
  all of it
  some
  half
  none
  only a bit
  actually most
  {child} most
  {child} all
  {child} some
  {child} none
  {child} half
  {child} nothing
  both
  it was both
  it's {number}
  her last name is {child}
  there was nothing in it
  and over at {centre}?
  {child}'s just joined her
  {child}'s going with him
  so {number} all up
  next is {child}
  she went back and finished it
  so all
  so make it most
  put that against {child} instead
  put it as 3
  swap {child} for {child}
  replace {child} with {child}
  how many {date}?
  should go to {child}'s mum
  young {child}

unsupported: |
  order more nappies
  order some paint
  we need to buy wipes
  add gloves to the shopping list
  take a photo
  upload a photo of {child}
  post this to the parents' feed
  write an observation for {child}
  add a learning story
  write a reflection
  plan an activity for {date}
  give me craft ideas
  suggest a song
  play some music
  set a timer for {duration}
  set an alarm for {time}
  turn on the aircon
  open the gate
  print the roll
  print this
  book {child} in for {date}
  add a casual day for {child}
  cancel {child}'s booking for {date}
  enrol a new child
  update {child}'s address
  add an allergy for {child}
  change my password
  apply for leave on {date}
  I want {date} off
  swap my shift with {staff}
  give {staff} a shift on {date}
  call a casual
  approve my timesheet
  when do I get paid
  charge a late fee
  take a payment
  refund the family
  what's on the menu
  what's for lunch
  change the menu
  book the bus
  call a plumber
  the tap is leaking
  the toilet is blocked
  log a fire drill
  record the cleaning
  note that {child} lost her hat
  add a note for {child}
  {child} brushed her teeth
  {child} had a bath
  {child} had some water
  {child} drank {amount} of water
  weigh {child}
  translate this
  do the thing
  sort it out
  fix it
  do something about {child}
  {child}'s dad is collecting him {date}
  I won't be in on {date}
  play some lullabies
  what do wallabies eat
  fingers crossed for {child}
