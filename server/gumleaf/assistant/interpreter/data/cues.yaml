# Concepts that point out the structure of a request. Unlike those of concepts.yaml, they do not
# override the concepts of the words inside them.
repair: >
  no $comma? sorry/wait/actually/hang, sorry, i mean/meant, wait, actually, make that, oops,
  correction, scratch that, hang on no, or rather
hedge: i think/reckon/believe/guess
separator: (up/woke/awake/arrived/{time}) with (a) (wet/dirty/soiled/dry/pooey/very/big/full)
next_recipient: and ({child}) ('s) ($relative) (about/that/to)
child_and_user: >
  {child} and me/i/myself (in/out/to/into/over/across/are/have/both/went/moved/just/back),
  me/myself and {child}, (us) both (in/out/to)
shared_time: >
  ($comma) both/all 2/3/4/5? of? them/those/nappies/bottles? (were/done?) (at/around/about) ({time}),
  ({amount}/{number}/$wet_word/$soiled_word/dry) both (at/around/about) ({time})
until_now: until/to just? now
farewell: >
  see/catch you/everyone, back ({date}), back on ({date}), until ({date}),
  not be back/in ({date}/until/on)
in_nappy: >
  in (his/her/the/their?) (nappy/pull/pullup), through (his/her/the/their?) (nappy/pull/pullup)
half_bottle: >
  ({amount}) ($comma?) (about/so/only?) half (of?) (his/her/the/a) (bottle),
  half (of?) (his/her/the/a) (bottle) ($comma?) (about/so/only?) ({amount})
attempt: tried/try/trying/attempted (to/for), had a try
forget: forgot, forget, forgotten, missed, catching/catch up, backdate, late entry
stumble: tripped/fell/slipped/stumbled over/on ({child})
mutual: (bumped/banged/knocked/clashed/butted/hit) heads
unnamed_victim: ({child}) ($aggression_verb) another/a child/kid/friend/baby/peer
addressee: >
  ({child}/his/her/their/{room}) ('s?) $relative (that/saying/about/re/regarding/how),
  (to) ({child}) ('s?) $relative ($punctuation/she/he/we)
echo: so did/is/has/was/does/are/have {child} ($punctuation/and/at/too/as/{time}/{child}/now)
nearly: >
  nearly, almost, practically, virtually, just about, pretty much, close to,
  except/apart/besides/bar/minus for/from? the/a/1/2/his/her/some, other than the/a
uneaten: >
  (all/most/half) (of?) (it/{child}/his/her?) ('s?) ($meal_noun?) went/ended/landed up? on/in the floor/bin,
  (all/most/half) (of?) (it?) on/in the floor/bin,
  threw/spilled/spilt/dropped/wasted/binned/chucked/tipped/flung about/around/nearly/almost? (all/most/half/everything),
  threw (the) (lot/whole/entire)
trial: try, tried, tries, attempt, attempted, sat, sit, a go
conditional: if (i)
half: half (of/his/her/the/a/it/that/{amount}/{number}/$punctuation)
pronoun_and_child: >
  he/she/him/her and ({child}) ($plural_verb/both/$past_verb),
  (on/for) him/her and ({child}) ($punctuation/at/too)
except_pronoun: >
  except/bar/but/besides/minus him/her/them ($punctuation), apart/aside from him/her/them
same_group: all 3/4/5, (and) all ($be/$have/$past_verb), they, (all/lot/each) (of) them
including: including/even/counting ({child}), ({child}) included
listed_with_child: >
  {staff} (and) ({child}), ({child}) (and) {staff}
with_them: (going/went/gone/coming/staying) with him/her/them
same_family: the/that/this family
fraction: quarter/quarters/third/thirds/ounce (of) ($own) ({amount}/{number})
