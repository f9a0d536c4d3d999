category: right-hand
order: 210
title: Ring finger out
titleChinese: 摘
titlePinyin: Zhāi
techniqueId: zhai
summary: The ring finger flicks away from you. With this, all four fingers can play in both directions.
example: &example '"^da"A, "^zhai"A, "^da"B, "^zhai"B, | "^da"D "^zhai"D "^da"A,2 |]'
steps:
  - title: Start on the near side
    caption: Put your ring-finger pick on the near side of the low green 5. Rest your thumb on a nearer string to take the weight of your hand.
    altText: From above, the ring finger is at the low green string with an arrow pointing away, and the thumb rests.
    picture:
      view: top
      fingers: { ring: { string: 13, move: out }, thumb: { string: 8, move: rest } }
      labels: { thumb: Rests here }
  - title: Flick away
    caption: Open the finger away from you with a light flick. Zhāi is naturally a gentle sound, so there is no need to force it.
    altText: From the side, an arrow shows the ring finger flicking a string away from the player.
    picture:
      view: side
      fingers: { ring: { string: 13, move: out } }
  - title: In and out
    caption: Play dǎ, then zhāi, on the same string. Pause after each stroke and let your hand go soft.
    altText: A two-way arrow shows the ring finger crossing the low green string in both directions.
    picture:
      view: side
      fingers: { ring: { string: 13, move: both } }
      labels: { wrist: Wrist stays still }
  - title: Straining
    caption: The ring finger can’t move far by itself, and forcing it stiffens the whole hand. Use a small stroke, and rest as soon as you feel tired.
    altText: Wrong, all the fingers are stiff and straight. Right, the hand is round and the ring finger makes a small stroke.
    picture:
      view: side
      verdict: Small and easy
      fingers: { ring: { string: 13, move: out } }
      mistake: { pose: flat, wrist: high, fingers: { ring: { string: 13 } }, verdict: Stiff hand }
  - title: Try it
    caption: In our scores, a small V above a number means zhāi. It is the peak of dǎ turned over. Play each string twice, in and then out.
    altText: Pairs of low notes marked dǎ and zhāi, above a ring finger moving both ways.
    picture:
      view: top
      score: *example
      fingers: { ring: { string: 13, move: both } }
