# A word that dictation or a slip may put in place of the listed ones. Its neighbours decide.
# A word that has no use of its own in a request belongs in replacements.yaml.
eight: ate
"8": ate
four: for
"4": for
two: to, too
"2": to
too: to
won: one
we: wee
sing: sign
singed: signed
sang: signed
accept: except
expect: except
launch: lunch
hear: here
their: there
there: their
of: off
form: from
passed: past
hour: our
