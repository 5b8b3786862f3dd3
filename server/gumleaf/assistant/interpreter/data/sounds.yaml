# Each key is a sound and lists its spellings; the longest spelling wins. ^ and $ are the ends
# of the name. The key c stands for the sounds of "ch" and "sh".
a: er$, ah$, ar$, or$, our$, uh$, ur$, re$, ay, ai, ae, eigh, aigh
i: ee, ea, ie, y, ey$, eigh$, ye, eye, igh, ^aye, ei, ai$
ia: ea$, eah$, iya, iyah, eer$, ear$, ier$, ya$
o: oe$, oa, ow$, oh, au, aw, eau, ough, ore$
oa: oa$, oah$, owa$, ower$, oer$
u: oo, ou, ew, ue, ugh
yu: ^you, ^eu
yus: ^use
"y": ^y
c: sh, ch, tch, sch
k: c, tg, ke$, ck, q, kh, cq
kl: chl
kr: chr
ks: x
kw: qu, ^qu
ci: ^qi, ^xi
f: ph
g: gh
j: dge, ge$
je: ^ge
ji: ^gi
jo: ^geo, ^gio
ju: ^giu
mak: ^mc, ^mck
n: ^kn, ^gn, ne$
l: le$
m: me$, mb$
r: ^wr
s: z, ^x, ce$, se$
se: ce
si: ci, cy, cey
t: th, te$
d: de$
v: ve$
ke: que
ila: ^isla, ^aisla
pel: ple$
bel: ble$
tel: tle$
