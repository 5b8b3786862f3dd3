# Model-labelled questions, by the slug of the article that answers them. They were used to tune
# the ranking, so they detect regressions and do not measure accuracy on new questions.
enrol-child:
  - Just had a tour and they're signing up, how do I set the bub up?
  - how i can register one new children
  - We've got a little boy starting Monday, how do I get him into the system?
  - where do i put in a new enrolment
  - how to add new kid
  - A family just accepted a place for their twins. What do I do?
child-leaves:
  - How do I take a child off the roll when they've gone to another daycare?
  - what do we do with the preschoolers who go to school in January
  - Harper's last day was Friday, how do I take her off the books?
  - The Nguyens are moving to Perth, what do I do with their son's profile?
  - how do I get rid of kids that don't attend any more
  - child finished with us, how to make not active
change-enrolled-room:
  - Isla is ready for the toddler room, how do I shift her over?
  - child in wrong group how to fix
  - Leo turns 2 next month and is going up to Koalas, how do I change that?
  - how do I move a child to a different room permanently
  - Mia is still showing under babies but she's in toddlers now
bookings:
  - Dad needs an extra day tomorrow, can I add it?
  - how do I switch Jack from Mondays to Fridays
  - How do I add a casual booking?
  - hwo do i chnage a bookign
  - Ava's mum asked if she can come on Friday as well this week
  - family wants to go from three days to four
  - how do I cancel next Tuesday for a child
family-contacts:
  - The number we have for Zoe's mum doesn't work anymore
  - where do I add another parent
  - Noah's dad changed his number, where do I update it?
  - how can I put the aunty as emergency contact
  - mum's email keeps bouncing, how do I fix it
collection-authority:
  - Can the uncle pick up if mum says it's ok? Where do I record that
  - father not allowed near the child how do I flag it
  - Nanna is going to be picking up on Wednesdays, how do I add her?
  - There's a court order against the father, where does that go?
  - how do i check if this person is allowed to take the child
health-alerts:
  - New child carries an epipen, how do I make sure staff know?
  - he can have dairy now, how do I take the warning off
  - Ruby has just been diagnosed with a sesame allergy, where do I put that?
  - how do I note that a child doesn't eat beef
  - where do asthma plans go
  - how to add alergy
family-balances:
  - Is the Chen family up to date with their payments?
  - how much is outstanding for Noah
  - A mum wants to know what she owes
  - how do I find families who are behind with fees
  - where can I see account balances
roster-shifts:
  - How do I take Ana off Wednesday's roster?
  - where do I put in who's working next week
  - How do I put Jess on for 7 to 3 on Thursday in the roster?
  - need to change Tom's finish time tomorrow
  - how do i set up the roster for next week
vacant-shift:
  - Dan can't do his shift tomorrow, how do I get it covered?
  - there's a shift with no educator against it
  - There's nobody on the close tomorrow, how do I assign someone?
  - how do I put a casual into an open shift
  - what does vacant mean in the briefing
staff-leave:
  - Sarah's off for her wedding for 3 weeks
  - how do I record that an educator is away sick
  - Mei is taking a fortnight off in March, where do I enter it?
  - how do I put in sick leave for an educator
  - one of my staff is going on holiday
certificates:
  - Where do I put in Jess's new blue card?
  - it says someone's first aid has expired
  - Tom redid his CPR on the weekend, how do I update it?
  - where do I enter a working with children check
  - how can I tell whose first aid is about to run out
invite-staff:
  - how do I get a student teacher set up with a login
  - just employed someone, what do I do so she can use the app
  - We have a new educator starting, how does she get a login?
  - how do i add a user
  - new girl never got her email to set up her account
roles-and-access:
  - My room leader can't send messages, how do I give her that?
  - how do I make someone a manager
  - Jess is stepping up to room leader, how do I change that?
  - how do I let our admin officer see the balances
  - why does it say I don't have access
reset-second-factor:
  - dropped my phone in the pool and now I can't get the code
  - the 6 digit code goes to my old mobile
  - I got a new iPhone and my authenticator codes are gone
  - educator isn't receiving the text with the code
  - how to reset 2fa
reset-password:
  - it won't take my password
  - how do I get back in if I forgot my login
  - I can't remember my password
  - how do i change my pasword
  - one of the girls forgot her password what do I tell her
import-spreadsheet:
  - I have all the families in a spreadsheet already
  - what headings do I need in the upload file
  - Can I upload all our children from Excel?
  - is there a quicker way than entering 80 kids one at a time
  - my csv won't load
ratio-rules:
  - We're in Victoria and it's using 1 to 5 for toddlers
  - how many babies can one educator have
  - How does it work out how many educators we need?
  - The ratio for preschoolers is changing in our state, where do I update it?
  - why is my room showing red
failed-deliveries:
  - nappies I logged aren't appearing in the centre software
  - what does failed delivery mean
  - The sign ins from this morning aren't in our main system
  - briefing says 3 records were rejected, what now
  - how do I resend things that didn't sync
sign-child-in-out:
  - Grandma just took Leo home, how do I sign him out?
  - how to put child arrive time
  - How do I sign a child in?
  - how do i sine a child out if the parent forgot
  - Dad dropped Kai off and rushed out without using the kiosk
record-care:
  - how do I note that Ava did a poo
  - where do I enter afternoon tea for all the kids
  - How do I record a wet nappy for the whole room?
  - where do I put how much bottle she had
  - how do I log what they ate
  - how do I record that a baby has gone down for a nap
mark-absent:
  - Kai is sick today what do I press
  - mum texted to say they're keeping her home
  - How do I mark a child absent?
  - Oliver's mum phoned, he has a temperature and is staying home
  - what do I do if a kid isn't coming today
correct-record:
  - I accidentally marked Leo asleep
  - can I edit a bottle after confirming
  - how to delete a sleep record
  - I put 120 but it was 150, can I change it?
  - I signed in the wrong Mia
  - logged a nappy on the wrong baby
sleep-checks:
  - how do I show I've looked in on the sleeping babies
  - the sleep timer never beeps
  - How do I do the 10 minute checks?
  - why am I not getting reminded to check the cots
  - can we make sleep checks every 5 mins
emergency-roll:
  - alarm's gone off, how do I check everyone is outside
  - lockdown practice tomorrow what do we open
  - What do I use during a fire drill?
  - we're evacuating, how do I see who's here
  - will the roll work in the car park with no wifi
shared-device:
  - the ipad is still on Sarah's account
  - why does it keep asking for a pin
  - We only have one iPad in our room, how do we all use it?
  - forgot my pin
  - how do I swap to my name on the tablet
voice-input:
  - is there a way to use it without typing
  - how do I dictate a note
  - Can I just talk to it?
  - the mic does nothing
  - it keeps getting my words wrong when I speak
parent-message:
  - how do I ask a dad to bring spare clothes
  - can I send one message to every family in my room
  - Show me how to send a message to parents
  - how do I let all the Koalas families know about the excursion
  - can I text a mum to bring more formula
incident-draft:
  - Hunter bumped his head, where do I record it
  - two kids collided and one has a blood nose
  - Please teach me how I can finish incident report in the main system
  - A child fell off the climbing frame, what do I fill in?
  - how do I write up a bite
breaks-and-room-moves:
  - how do I tell it I'm in the toddler room now
  - how to log my tea break
  - How do I go on my lunch?
  - I'm helping in Possums for an hour, how do I show that
  - forgot to end my break
support-ticket:
  - how do I contact support
switch-centre:
  - how do I switch to my other centre
responsible-person:
  - how do I change the responsible person
unanswerable:
  - What's the weather tomorrow?
  - The dishwasher is leaking
  - how do I make playdough
  - how do I lodge my tax return
  - where is my payslip
  - how do I connect the printer
  - how do I write a learning story
  - who won the footy
  - how do I order more gloves
  - how do I upload photos to a child's portfolio
  - how do I claim the child care subsidy
  - what's a good recipe for banana bread
  - how do I change a tyre
  - how do I book a flight to Bali
  - how do I change the air conditioner temperature
  - how do I run payroll
  - tell me a joke
  - how do I add an observation
  - how do I plan an excursion
  - what is the capital of France
