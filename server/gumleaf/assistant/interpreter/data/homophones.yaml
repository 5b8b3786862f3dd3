# A word that dictation or a slip may put in place of the listed ones. Its neighbours decide.
# A word that has no use of its own in a request belongs in replacements.yaml.
eight: ate
"8": ate
ate: eight
four: for
"4": for
two: to, too
"2": to
too: to, two
to: two, too
won: one
we: wee
week: wee
sing: sign
singed: signed
sang: signed
accept: except
expect: except
wait: wet
went: wet
vet: wet
happy: nappy
launch: lunch
hear: here
no: know
know: no
their: there
there: their
of: off
form: from
passed: past
arrest: rest
wrest: rest
slip: sleep
do: due
meals: mils
miles: mils
males: mils
nose: knows
plan: plans
walk: woke
walked: woke
work: woke
hour: our
our: hour
for: four
