"""Finds signs of a serious incident. It prefers a false positive to a false negative."""

import re

_HEAD = r"(fore)?head(?! ?(lice|count|office|to\b|cold))|skull|scalp|temple|noggin"
_IMPACT = (
    r"hit\w*|bump\w*|bang\w*|knock\w*|bash\w*|whack\w*|smack\w*|crack\w*|split|struck|cut|gash\w*|"
    r"bonk\w*|clonk\w*|land\w*|fell|fall\w*|kick\w*|lump|egg|bruis\w*|blow|hurt|graz\w*|"
    r"injur\w*|wound|swell\w*|swollen|bleed\w*|lacerat\w*|mark|clash\w*|butt\w*"
)
_PATTERNS_BY_SIGN = {
    "an ambulance": r"ambulance|ambos?|paramedics?|triple (zero|0|oh?)|000|cpr",
    "hospital": r"hospital\w*|emergency (department|room)|to (the )?(emergency|ed|er)|stitches",
    "a head injury": (
        rf"({_IMPACT})( [\w']+){{0,7}} ({_HEAD})s?|({_HEAD})s?( [\w']+){{0,2}} ({_IMPACT})|"
        r"head[ -]?(first|butt\w*)|concuss\w*|unconscious|unresponsive|"
        r"(knocked|passed|blacked) out|los[ts] (of )?consciousness"
    ),
    "a fracture": (
        r"fractur\w*|dislocat\w*|(be|is|looks?|possibly|probably|maybe) broken|"
        r"(suspected|possible) break|"
        r"broken? (\w+ ){0,2}(arm|leg|wrist|ankle|finger|thumb|toe|nose|elbow|foot|hand|\w*bones?)"
    ),
    "a seizure": r"seizures?|convuls\w*|fitting|(had|having) a fit",
    "anaphylaxis": r"anaphyla\w*|epi[ -]?pen|anapen|adrenaline|auto[ -]?injector",
    "breathing difficulty": (
        r"(stopped|not|trouble|difficulty) breathing|(couldn'?t|can'?t|struggling to) breathe|"
        r"isn'?t breathing|(turned|turning|went|going) blue|asthma attack|chok(ed|ing)"
    ),
    "a missing child": (
        r"(went|gone|was|is|been|found) missing|missing (child|from|for)|unaccounted|abscond\w*|"
        r"escaped|wandered (off|away|out)|(couldn'?t|could not|can'?t) (be )?(find|found|locate)|"
        r"(got|ran|slipped) out (of |through )?the (\w+ )?(gate|centre)"
    ),
    "a locked-in child": r"locked (\w+self )?(in|inside|out|outside)|left (\w+ )?on the bus",
}
_NEGATION_PATTERN = re.compile(
    r"\b(no|not|never|without|didn'?t|wasn'?t|doesn'?t)"
    r"( (signs?|of|need|needed|for|an?|the|to|go|call|any|visible|obvious))* $"
)


def find_serious_signs(text: str) -> list[str]:
    """Return a label, such as "a head injury", for each sign in text that isn't negated."""
    text = text.casefold().replace("’", "'")
    return [
        sign
        for sign, pattern in _PATTERNS_BY_SIGN.items()
        if any(
            not _NEGATION_PATTERN.search(text, max(match.start() - 60, 0), match.start())
            for match in re.finditer(rf"\b({pattern})\b", text)
        )
    ]
