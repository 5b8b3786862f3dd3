# Each key is the standard form of the contractions, abbreviations and dictation errors it lists.
i am: i'm, im, iam
i have: i've, ive
i will: i'll
i will do: ill do
i will change: ill change
i will put: ill put
i will give: ill give
i will sign: ill sign
i will go: ill go
i will take: ill take
i will be: ill be
i will get: ill get
i will check: ill check
i will try: ill try
i will move: ill move
i will tell: ill tell/message/ring/call
i would: i'd
we are: we're
we have: we've, weve
we will: we'll
we would: we'd
they are: they're, theyre
they have: they've, theyve
they will: they'll, theyll
you are: you're, youre
he is: he 's, hes
she is: she 's, shes
it is: it 's, its
that is: that 's, thats
there is: there 's, theres
who is: who 's, whos
what is: what 's, whats, wats, wots
where is: where 's, wheres
when is: when 's, whens
how is: how 's, hows
how did: how'd, howd
how are: how're
what did: what'd
when did: when'd
he will: he'll
she will: she'll
he had: he'd
she had: she'd
so is: so 's
let us: let 's, lets
must have: must've
should have: should've, shouldve, shoulda, should of
did not: didn't, didnt, dint, didn, didnot, dident, didint
does not: doesn't, doesnt, dosnt
do not: don't, dont
has not: hasn't, hasnt
have not: haven't, havent
had not: hadn't, hadnt
is not: isn't, isnt, ain't, aint
are not: aren't, arent
was not: wasn't, wasnt
were not: weren't, werent
will not: won't, wont
would not: wouldn't, wouldnt
could not: couldn't, couldnt
should not: shouldn't, shouldnt
can not: can't, cant, cannot
going to: gonna, gunna, gona
want to: wanna
got to: gotta
give me: gimme, gimmie, gis, giz, gizza
let me: lemme
out of: outta
do not know: dunno, idk
everyone: everybody, every one/body, every 1
everyone 's: everyones, everybodys
anyone: anybody, any one/body/won, any 1
anyone 's: anyones
someone: somebody, some one
some one: some one ($tens_word/fifteen/hundred/oh)
nobody: noone, no one/body
no one: no one ($tens_word/fifteen/hundred/oh)
and: >
  n, $and_symbol, aand, aaand, aaaand, adn, nad, ({child}) as well as ({child}),
  along/together with ({child}), followed by ({child}), closely followed by ({child}),
  alongside ({child}), along/together with ({room})
at: $at_symbol, on/at the stroke/dot/knocker of
you: u, ya, yas, youse, ewe
your: ur
are: r
with: w, w $slash, wiv
them: em
please: pls, plz, plse, pleas, kindly
thanks: ta, thx, thanx, ty, thank you, thankyou, cheers, tks, thnx
okay: ok, k, kk, okey, oki, okie
yes: yep, yup, yeh, yea, yess
me: mee
and a half: and half ($ounce)
fifteen: (at/from/since/until) ($hour_word) and a? quarter
twelve thirty: midday/noon and a half
room: rm
oh: (at) ($hour_word) or (five)
everything: every thing
babies: (all/every/each) (last/single?) baby/bub/infant
toddlers: (all/every/each) (last/single?) toddler
preschoolers: pre schoolers, (all/every/each) (last/single?) preschooler
ago: ($minute/$hour) a go/goal/glow
hundred: hundy, hunge, hundo
so: soo
ages: aages
"no": nae, noo, nope, nah, naw, (wet/dry/soiled/dirty) know (poo/wee)
sorry: soz, sry, sory
oops: whoops, woops, oop, oopsie, opps
actually: actualy, acually, actully
because: cos, coz, cause, cuz, bc, bcoz
about: abt, bout
before: b 4
though: tho
through: thru
until: till, til, untill
what: wat, wot, wht
now: rn, atm
tomorrow: >
  tmrw, tmrow, tmr, tmw, tomoz, tomorow, tommorow, tommorrow, tomo, tmoz, 2 moro/morrow, tomoro,
  to/two/too morrow/morro/marrow/borrow ($punctuation), to/two/too morrow
tomorrow 's: tomorrows, tmrws
yesterday: yday, yest, yesty, ystrday, yes to/ter/the day, yester day
yesterday 's: yesterdays
today: 2 day, tday, tdy, to day
today 's: todays
afternoon: arvo, arvy, after noon, aftn, avo, aft
morning tea: >
  morning tee/t/tree, mourning tea/tee, mt, m $slash t/tea, mtea, m tea, morn tea,
  morno, mornos, am tea
afternoon tea: afternoon/arvo tee/t/tree, after noon tee, a $slash t/tea, atea, pm tea
breakfast: brekkie, brekky, breaky, brekki, bfast, break fast, brecky, breakie, brekie
oclock: o'clock, o clock, oclk
message: msg, mssg, massage, sms, txt
nappy: >
  nappie, diaper, napi, npy, nppy, nap e/pee/he, nappi, napkin,
  (wet/dirty/soiled/dry/pooey) happy/nanny/mappy/nippy/snappy
nappies: diapers, nappys, nappy 's done
wet: >
  whet, $wet_symbol, (a) wait/weight/vet/what/web/red/white (nappy),
  went/set/wait/vet/wed (nappy/nappies),
  wait/weight/vet/west/white (nappy)
wet and soiled: >
  w $slash s, ws, w $and_symbol s, wet and sold/spoiled/soil/soled, wet in/an soiled,
  sold/soled/soil and wet
soiled: >
  spoiled, spoilt, soled, soil, soyled, soild, oiled, soy old/oiled/yield, soil d/the (nappy),
  sore old
soiled nappy: sold/solid/boiled nappy
poo: >
  pooh, poop, pu, poos, poops, poohs, $poo_symbol, (a/and) pool/pew/boo ($punctuation/on/in/at/and)
wee: >
  wiwi, wii, whee, oui, we we, (did/done) wheeze, wees, pee, pees, weewee, (a/big/little) we,
  (just/only/{child}) we ($punctuation/on/in/accident), we (on) (the) (toilet/potty/loo),
  (a) week/way (on/in) (the) (toilet/potty/loo), pea (on/in/and) (the/his/her/poo/poop)
did a wee: did/done a we
wee and poo: we and/n a? poo/pooh/poop
poo and wee: poo/pooh and a we, poo/pooh and we ($punctuation/on/in/at/for/nappy)
sign: sine, sighn, sgin, sigh, sien, sing ({child}/me/him/her)
signed: sined, signd, sighed, singed, sang (in/out)
sign in: s $slash i, signin, sing in, sign inn
sign out: s $slash o, signout, sing out
in: >
  inn, (sign/signed/clock) ({child}/him/her/me) im/un/ib/and ($punctuation/at),
  (sign/signed) ({child}/him/her/me) i/and/an ($punctuation/at), ({child}/me) ni,
  ({child}/me) im ($punctuation/please/at)
some: >
  sum, 1 $slash 3/4 (of/his/her/their/$meal_noun),
  10/20/25/30/40 $percent_symbol/percent,
  ($meal_noun/$eat/had) 1 $slash 3/4 ($punctuation/of/his/her/$meal_noun/at/and)
none: >
  nun, nome, ($eat/had) non, 0/zero $percent_symbol/percent,
  (lunch/tea/breakfast/snack) 0/zero ($punctuation)
whole: hole
break: brake, brk
break 's: brakes (over/done/finished)
apart from: a part from
other than: other then
check: cheque, czech, chk, chq
checks: cheques, czechs, chex
due: >
  dew, jew,
  (is/who/are/anyone/whose/anything/nappies/bottles/checks) do (for/a/$punctuation/in/next/now/soon)
ring: wring
week: weak, wk
mat: matt
ratio: >
  ray show/shio/sheo, ratio 's, ray she owe/oh/o, (the/in/our) horatio, race show, ray shoe, racial,
  (within/meeting/under/over/keeping/holding/still) one/1 to/in four/4/five/5/ten/10/eleven/11/fifteen/15,
  (we/{room}) (at) one/1 to/in four/4/five/5/ten/10/eleven/11/fifteen/15, one/1 to fifteen/15
ratios: ray/rate shows/shios, radios, racios, racials, ray/race shoes/shows, rations
roster: rooster, rosta, rota
headcount: >
  head count/counts, headcounts, hc, head counted, had count, head cant/can't/account, head cow
sunscreen: >
  (of/the/some/with) 30/50 $and_symbol ($punctuation/at/on/for),
  sun/son screen/cream/block/scream/lotion/screens, suncream, sunblock, sunscream, sunscreens,
  $sunscreen_symbol, sun/son 's green/cream/screen, suns/sons green/cream/screen
asleep: >
  $sleep_symbol, aslp, alsep, aslep, ({child}) a sleep,
  (fell/is/fast/'s/fallen/still) a slip/sheep/leap/sweep
is asleep: is a sleep
"'s asleep": >
  's a sleep
are asleep: are a sleep
all asleep: all/both a sleep
fell asleep: fell/fallen/fall/feel/felt a sleep, feel/felt asleep
still asleep: still a sleep
fast asleep: fast/sound a sleep
awake: a wake, ('s/is/now) a week/weak ($punctuation/from/now/at/and)
woke up: wokeup, work up
bottle: >
  bot bot, botty, bottie, btl, bott, bottel, botle, botel, bottl, $bottle_symbol,
  (a/his/her) battle/model
helpdesk: help desk
kiosk: key osk/ask
anaphylaxis: anna/ana phylaxis/filaxis/phylactic
epipen: epi/eppy/epic pen/pens, epipens
bandaid: band aid/aide
rp: are pee/p/pea, r p, ar pee, our p, arpy
preschool: pre school
picked up: pickedup, p $slash u
undo: un do, undue
accident: axe a? ident/dent
incident: insident, insid ent, in sedent, incidence
".": full stop, fullstop, new line/paragraph, exclamation mark/point, period ($punctuation)
",": comma
"?": question mark
when have: when've
who have: who've
who are: who're
what have: what've
what are: what're
who did: who'd
where did: where'd
weed: wee'd, pee'd, we'd (on/in/himself/herself)
pooed: poo'd, pood, poohed
how have: how've
it will: it'll
that will: that'll
went home: wet home
went down: wet down
went to sleep: wet to sleep
went to the: wet to the
koed: ko'd
end my break: end my brake, and my break (i)
undo that: undue that, and do that, un do that
potty: (on/in/used) (the) party/patty/potti
briefing: (morning/daily) breathing/briefly/breeding/beefing
owe: (family/parents/they/mum/dad) oh/o, (family/parents/they) own
owes: (who/family) ohs/os/oze
leave: (on) leaf/leaves
call: cool ({child}), coal ({child}), cole ({child}), cal ({child})
ate: >
  ({child}/he/she) hate/at/ape/aid/ait (all/most/some/none/everything/nothing),
  ({child}/he/she/everyone/they/{room}/all/only) 8/eight (the/every/all/most/some/half/none/his/her/their/it/everything/nothing/a/sum/nun/lunch/breakfast)
dry: (was/is) try, try (nappy), drive (nappy)
number: numba
balance: ballance, balanse
dirty: dirt y, (a) thirty/30 (nappy), dirtied (nappy)
mils: mil 's, mill 's, ($tens_word) meals/miles/males/mails/mules/meal
fees: fee 's, (outstanding/unpaid/overdue) feet/feeds
woke: ({child}/just) walk/walked/work/wok/woak (up)
rest: (a) wrest/breast/vest
clock: clog/click/cloak/block/lock (me)
nap: (a/his/her) nab/knap/map
toilet: toy let/lit
summary: summery, some marry/mary, sum mary
ticket: tick it
allergies: all or/a/er geez/gees, allergy 's, aller geez, a ler gees/geez, a lergies/lergy
asthma: as/az ma/mar, asma
responsible person: responsible/irresponsible purse on/in
except: >
  (everyone/room/{room}/all) accept/expect/exempt, accept/expect (for?) ({child}), cept, xcept,
  exept
formula: for mula, form you/u la, formular, fomula, forumla
out: (sign/signed) ({child}/him/her/me) put/our/oit/ot/ou
see you: seeya, cya, seeyas, seeyou, c u/ya, catchya, cu
:: colon
going on: brb
two: >
  (at/until/since/by/about/around/past) to/too ($minute_word/$punctuation),
  too (fifteen/twenty/thirty/forty/fifty),
  (five/ten/quarter/twenty/half) (to/past) to/too ($punctuation/pm),
  (at/since/until) ($hour_word) (twenty/thirty/forty/fifty) to/too ($punctuation),
  to/too (hundred/ounces/oclock/hours), (number) to/too ($punctuation/in/on/for/nappy)
four: >
  (at/until/since/by/past/from) for/fore ($minute_word/$punctuation/until/till),
  (had/drank/took/about/bottle) for (hundred/ounces/oz), (at) for (pm/am/p)
eight: (at/until/since/by/about/around/past/from) ate, ate (ounces/oz/oclock/thirty/fifteen/forty)
one: (at/until/since/by/about/around/past/from/to) won, won ($tens_word/fifteen)
overdue: over do/due/dew
a rest: arrest
rested: arrested
eleven: a leaven/leven/lemon, e leven, elevin
ten: (at/until/past) tan/tin, tan (past/minutes)
three: (at/until/past/from) tree/free, tree/free (ounces/oz/oclock/thirty/fifteen)
six: (at/until/past/from) sex/sics/sicks
nine: (at/until/past/from) nein/mine/line
twelve: (at/until/past/from) twelfth/twelves
quarter: (at) court/quota/corner a/er?, caught/court a (past/to)
half past: ha/hop/halve past/passed/pass, have past/passed/pass ($hour_word), half pass/passed
thirty: >
  (at/from/since/until) ($hour_word) and a half, ($hour_word) dirty/thirsty ($punctuation/pm/am)
snack: (late) snake/snap/smack
late: lake (snack)
allergy: alley g/gee, aller g
arrived: a rived, arrive d, arr, arvd
twenty five: five and twenty
little: lil ({child}/$child_noun/bit/guy/man/miss/nap/sleep/wee/poo/rest)
finish: finnish
just kidding: jk, j $slash k
alright: aight, ight
percent: $percent_symbol, per cent
all: 100/hundred $percent_symbol/percent, al/awl/oil (his/her/of/$punctuation), al ($meal_noun)
most: >
  mots,  3 $slash 4 (of/his/her/their/$meal_noun), 2 $slash 3 (of/his/her/their/$meal_noun),
  70/75/80/85/90/95 $percent_symbol/percent,
  ($meal_noun/$eat/had/about) 3 $slash 4 ($punctuation/of/his/her/$meal_noun/at/and)
half: >
  halve,  1 $slash 2 (of/his/her/their/$meal_noun),
  50/fifty $percent_symbol/percent,
  ($meal_noun/$eat/had/about) 1 $slash 2 ($punctuation/of/his/her/$meal_noun/at/and)
monday: mon/mun/money day
tuesday: choose/two's/tues/chews/twos/shoes day, two 's day
wednesday: when 's day, wens/wednes/whens/weddings/wins day
thursday: thirst/thurs/thirsty day
friday: fry/fri/fried/pry day
saturday: sat her/a day, satter day
off: >
  ($clock/$sign/knock/knocking/dropped/nodded/dozed/drifted) (me/him/her?) of/oof ($punctuation/at/now/for/by/to/please)
from: (slept/back/up/asleep/moved/move/{child}/me) form
for: >
  ($before_for) 4/four ({child}/{room}/{centre}/{date}/the/everyone/a/me/my/all/lunch/today/tomorrow)
to: >
  (me/switch/go/going/went/move/moved/gone) ({child}?) 2 ({room}/{centre}/sleep/lunch/the/bed),
  (me/switch/go/going/went/move/moved/gone/over/back/in/off/{child}/message/need/want/how/change/swap/quarter) two ({room}/{centre}/sleep/lunch/the/bed/all/{child}/$command),
  (one/nine/eleven/twelve/thirty/fifteen/quarter) two (one/two/three/ten/eleven/twelve),
  (at/about/around/since) (five/ten/twenty) two ($hour_word),
  ($hour_word/$minute_word/quarter) too ($hour_word),
  ($minute) before (noon/midday), ($minute) too/two ($hour_word),
  too ({room}/{centre}/sleep/bed/the/lunch)
past: (quarter/five/ten/twenty/5/10/20/25) passed, (at) (quarter/five/ten/twenty) over ($hour_word)
too: ({child}/me/it) two ($punctuation)
and me too: (and/$comma) so have/am/did i
bowel: bowl (movement/motion/action)
dozed: dosed (off)
nodded: noted/knotted (off)
threw up: ({child}/he/she/just) through up
attendance: attendants, a ten dance
delete: the lead/leet (that/the)
back: bk, bag/black/pack (from) (break/lunch/my)
tell: till/til ({child}) ('s)
team: teem
knee: (his/her) need ($punctuation/on/and/in/outside)
nose: (blood/bloody/his/her) knows
grazed: graced/greased/glazed (his/her)
hours: (my) ours
shift: (my/next/vacant) shit
roll: role (call)
night: (the/good/last) knight
void: avoid (that/the) (last/record/entry)
just: just this minute/second/moment
grownups: grown ups
kids: little ones/people/humans/guys, big kids (in) ({room}/school)
sunscreened: sun/son screamed/screened/creamed
in charge: in charged/charges, uncharge, incharged
ml: >
  m l/ls, milli/milly/millie/mill/mil/mila/{child} litres/liters/litre/liter, em el/els
minutes: m (ago)
before now: prior to now
but: yet ($past_verb/he/she/{child})
tldr: tl $punctuation dr
i: (do/can/am/should) eye/aye
dad: (his/her/'s) old man
mum: (his/her/'s) old lady/girl
lunch: launch, luncheon, (the/his/her/their) lunge
here: ('s/is/are/am/still/got/in/not) hear
their: >
  there (lunch/nappies/morning/afternoon/breakfast/bottles/sunscreen/cots/beds/mats/parents/mum/dad/snack/late)
who: hoo, ({child}) 's $comma? which
will: (i/we/he/she/they) shall
money: (what/the/which) sum (is/does/do/owing/owed/due)
record: rec
the: teh
when: wen (do/did/does/am/are/will/can), wen (was/is) ({child}/{staff}/my/the)
weetbix: weet/wheat bix
hello: kia ora
alerts: a lurts/lerts
twenty fourth of december: christmas/xmas eve
twenty fifth of december: christmas/xmas day
twenty sixth of december: boxing day
thirty first of december: new year 's eve, new years eve
twenty sixth of january: australia day
twenty fifth of april: anzac day
tea: (morning/afternoon/mornin) tae/eta
three quarters of an hour: 3 $slash 4 of? an? $hour
quarter of an hour: 1 $slash 4 of? an? $hour
half an hour: 1 $slash 2 of? an? $hour
