# Names for a room by its age band. Numbers are matched before they are parsed.
under2: >
  babies, infants, nursery, baby/infant/bub 's? room, under -? 2/two/twos s/'s?,
  0/zero $range_link 2/two/twos s/'s?, bubs, bubbas, bubbies, littlies room
2to3: >
  toddlers, toddler (all), tods, todds,
  toddler 's? room/group/class/kids/families/parents/ratio/ratios/summary,
  2/two year olds, 2/two year old room, 2 yo/yos, 2/two $range_link 3/three s/'s/room,
  2/two $range_link threes, the twos, terrible twos
over3preschool: >
  preschool, preschoolers, kindy, kindies, kinder, kinders, kindergarten,
  3/three $range_link 5/five s/'s/room, 3/three $range_link fives, over 3/three s/'s, over threes,
  4/four year olds, big kids,
  pre kindy/prep, prep room, kindy kids
schoolAge: >
  school age/aged/agers/kid/kids/children, schoolchildren, schoolkids, schoolies,
  oshc, oosh, after school care/kids/room/group/lot,
  afters, after schoolers, before school care/kids/crew/lot/group, vacation care
