# Short forms of given names, and spellings by sound for names that are not said as written.
aaliyah: ali, liyah, aleah
abdullah: abdul, abdi, abs
abigail: abby, abbie, abi, gail
abraham: abe, bram
addison: addie, addy
adelaide: addie, addy, ada
adeline: addie, addy
aisha: ayesha
aisling: ashling, ash
alessandro: alex, sandro, ale
alexander: alex, xander, zander, lex, sandy, al, alec, sasha
alexandra: alex, lexi, lexie, ally, sasha, sandra
alexis: lexi, lexie
alfred: alfie, alf, fred, freddie
alice: ali, ally, allie
amelia: millie, milly, mel, amy, melia, meels
amelie: millie, milly
anastasia: ana, stacey, annie, tasia
andrew: andy, drew
angela: angie
angelina: angie, lina
angus: gus, gussy
annabelle: annie, belle, bella, anna
anthony: tony, ant
aoife: eefa, eefah, eva, efa
arabella: bella, belle, ari
archer: archie, arch
archibald: archie, arch
arthur: artie, art
ashleigh: ash
audrey: aud, audie
august: gus, auggie, augie
augustus: gus, auggie
aurora: rory, rora
ayesha: aisha
barnaby: barney
bartholomew: bart, barty
beatrice: bea, bee, trixie, beattie
beatrix: bea, bee, trixie
benedict: ben, benny
benjamin: ben, benji, benny, benjy
bernadette: bernie
bethany: beth
bradley: brad
bridget: bridie, bridge, brigid
caitlin: cait, katie
callum: cal
cameron: cam, cammy
camilla: millie, cami
caoimhe: keeva, kweeva, kiva
caroline: caro, carrie
cassandra: cass, cassie
catherine: cat, cathy, kate, katie, kitty
cecilia: cece, celia
charles: charlie, chas, chuck
charlotte: lottie, lotte, charlie, char, lotty
chloe: chloey, cloey, clo
christina: chrissy, tina
christopher: chris, kit, topher
cian: kian, keean
ciara: keira, kiera
cillian: killian
clementine: clem, clemmie
constance: connie
cooper: coop, coops
cordelia: cordy, delia
daniel: dan, danny
darcy: darce
dashiell: dash
david: dave, davey
declan: dec, dekkie
dimitri: dimi, jim
dominic: dom, nic
dorothy: dot, dottie, dolly
edith: edie
edmund: ed, eddie, ned
edward: ed, eddie, ted, teddy, ned
eilidh: ailey, aylee
eleanor: ellie, nell, nora, elle, nellie
elijah: eli
elizabeth: liz, lizzie, beth, libby, eliza, betty, betsy, lizzy
eloise: ellie, lou, elle
emily: em, emmy, millie
emma: em, emmy
emmanuel: manny
eoin: owen
evangeline: evie, eva, angie
evelyn: evie, eve
ezekiel: zeke
felicity: flick, fliss
fergus: gus, fergie
finlay: finn, fin
finley: finn, fin
finnegan: finn, fin
fionn: finn
florence: flo, florrie, flossie, floss
frances: frankie, fran
francesca: frankie, fran, chessie
francis: frank, frankie
franklin: frank, frankie
frederick: fred, freddie, freddy
gabriel: gabe, gabby
gabriella: gabby, gabi, ella
gabrielle: gabby, gabi
genevieve: gen, evie, genny
george: georgie
georgia: georgie, george
georgina: georgie, gina
giovanni: gio
giuseppe: joe, beppe
grace: gracie
grainne: gronya, grawnya
gregory: greg
gurleen: girl lean
gwendolyn: gwen
hamish: hame, hamo, mish
harold: harry, hal
harriet: hattie, hatty, harri, etta
harrison: harry, haz, hazza
harry: haz, hazza
henrietta: hettie, etta
henry: hank, hen, harry
hudson: huddy, hud, huds
hugh: hughie, hue
ibrahim: ibby, ibra, abe
imogen: immy, immie, imo
isaac: zac, ike, izzy
isabella: bella, izzy, issy, belle, izzie
isabelle: izzy, issy, belle, bella, izzie
isla: eyela, aisla, islay, island
isobel: izzy, issy, belle
jackson: jax, jack, jacko
jacob: jake, jakey, coby
jacqueline: jackie, jacqui
james: jim, jimmy, jamie, jimbo
jasmine: jas, jazz, jazzy
jasper: jas, jazz
jennifer: jen, jenny
jeremiah: jerry, jez
jeremy: jez, jezza, jem
jessica: jess, jessie
joaquin: wakeen, walkeen
john: johnny, jonno
jonathan: jon, jonny, jono
jorge: horhay
jose: hosay
joseph: joe, joey
josephine: josie, jo, posy
joshua: josh, joshy
juan: wan, hwan
julian: jules
juliet: jules, julie
juniper: juni, june, junie
katherine: kate, katie, kat, kathy, kitty, kit
kenneth: ken, kenny
kimberley: kim, kimmy
konstantinos: kosta, con, costa
krzysztof: kris, kristof
lachlan: lachie, lachy, locky, lockie, lach, loch, locklan
lawrence: laurie, larry
leonard: leo, lenny, len
leonardo: leo, lenny
leopold: leo
lillian: lily, lil, lilly
lincoln: linc, link, linken
louis: lou, louie
louisa: lou, lulu
lucas: luke, luc
lucinda: lucy, lulu, cindy
lucy: lu, lulu, luce
mackenzie: kenzie, mac, macca, kenz
madeleine: maddie, maddy, mads
madeline: maddie, maddy, mads
madison: maddie, maddy, mads
maeve: mave, mayv
margaret: maggie, meg, peggy, margie, daisy
matilda: tilly, tillie, tilda, mattie, til
matthew: matt, matty, mat
maximilian: max, maxi
maximus: max, maxi
maxwell: max, maxi
michael: mike, mikey, mick, mickey
millicent: millie, milly
mitchell: mitch
mohammed: mo, momo, moe, muhammad
montgomery: monty
muhammad: mo, momo, moe, mohammed
natalie: nat, natty
natasha: tash, tasha, nat
nathan: nate, nath
nathaniel: nate, nat, nathan
ngaire: nyree
niamh: neve, neev, neeve, nieve
nicholas: nick, nicky, nico
nikolai: nik, niko
nikolaos: nick, niko, nicholas
nikolas: nick, niko
noor: nour
nour: noor
odette: odie
oisin: osheen, usheen, ocean
oliver: ollie, olly, oli
olivia: liv, livvy, livi, livvie, ollie, oli
orlaith: orla
oscar: ozzie, oz, ossie
padraig: pawdrig, paddy, porrick
patrick: pat, paddy, patty
penelope: penny, pen, nell, poppy
peter: pete, petey
philip: phil, pip
philippa: pippa, pip
phoebe: feebee, pheebs
rafael: raf, raffy, rafa
rebecca: bec, becky, becca
reginald: reg, reggie
remington: remy
richard: richie, rick, ricky
robert: rob, robbie, bob, bobby, bertie
roisin: rosheen, ro
rosalie: rosie, rose
rose: rosie
rosemary: rosie, rose, romy
ruby: rubes, roo
sadhbh: sive
samantha: sam, sammy
samuel: sam, sammy
saoirse: sersha, seersha, sorsha, searsha
scarlett: scar, lettie
seamus: shaymus
sean: shawn, shaun
sebastian: seb, sebby, bastian, baz, bash
sian: sharn, shan
sinead: shinade, shinaid
siobhan: shivawn, shivon, shevaun, chevonne, shiv
solomon: sol, solly
sophia: soph, sophie
sophie: soph
spencer: spence
stephanie: steph
stephen: steve, stevie
sullivan: sully
susannah: susie, suze
tabitha: tabby
tadhg: tige, tyg, taig, tiger
theodora: thea, teddy, dora, theo
theodore: theo, teddy, ted
thomas: tom, tommy, tommo
thuy: twee
timothy: tim, timmy
tobias: toby, tobes
valentina: val, tina
veronica: ronnie, vera
victoria: vicky, tori, vic
vincent: vince, vinnie, vinny
violet: vi, lettie
vivienne: viv, vivi
wilhelmina: billie, mina, willa
william: will, billy, bill, willy, wills, liam
winifred: winnie, freddie
xavier: xav, xavi, zavier, zav, savior, saviour
yusuf: yousef, joseph
zachariah: zac, zach, zack
zachary: zac, zach, zack, zak
zoe: zoey, zo, zozo, zoie
marigold: goldie
