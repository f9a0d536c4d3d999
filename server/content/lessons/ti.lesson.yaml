category: right-hand
order: 200
title: Middle finger out
titleChinese: 剔
titlePinyin: Tī
techniqueId: ti
summary: The middle finger flicks away from you, for a crisp low note. It is the return stroke of gōu.
example: &example '"^gou"A, "^ti"A, "^gou"B, "^ti"B, | "^gou"D "^ti"D "^gou"A,2 |]'
steps:
  - title: Start on the near side
    caption: Put your middle-finger pick on the near side of the low green 5. Rest your thumb on the next green string for support.
    altText: From above, the middle finger is at the low green string with an arrow pointing away, and the thumb rests.
    picture:
      view: top
      fingers: { middle: { string: 13, move: out }, thumb: { string: 8, move: rest } }
      labels: { thumb: Rests here }
  - title: Flick away
    caption: Open the finger away from you in one quick movement, striking with the back of the pick. Then let it fall back into its curve.
    altText: From the side, the middle finger has opened away from the player, and the low green string vibrates.
    picture:
      view: side
      phase: after
      fingers: { middle: { string: 13, move: out } }
  - title: In and out
    caption: Play gōu, then tī, on the same string. Low strings swing widely, so pass through them quickly to avoid a buzz.
    altText: A two-way arrow shows the middle finger crossing the low green string in both directions.
    picture:
      view: side
      fingers: { middle: { string: 13, move: both } }
      labels: { wrist: Wrist stays still }
  - title: Shoving with the hand
    caption: If you push with a straight finger and a low wrist, you hit the next string too. Keep your hand raised and round, and flick from the finger.
    altText: Wrong, a flat hand shoves forward. Right, a rounded hand flicks the middle finger.
    picture:
      view: side
      verdict: Finger flicks
      fingers: { middle: { string: 13, move: out } }
      mistake:
        pose: flat
        wrist: low
        fingers: { middle: { string: 13, move: out } }
        verdict: Hand shoves
  - title: Try it
    caption: The sign for tī is the arch of gōu turned over, like a small bowl. Play each string twice, in and then out.
    altText: Pairs of low notes marked gōu and tī, above a middle finger moving both ways.
    picture:
      view: top
      score: *example
      fingers: { middle: { string: 13, move: both } }
