# A word that dictation or a slip may put in place of the listed ones. Its neighbours decide.
# A word that has no use of its own in a request belongs in replacements.yaml.
eight: ate
four: for
too: to
won: one
sing: sign
singed: signed
sang: signed
accept: except
expect: except
launch: lunch
hear: here
there: their
