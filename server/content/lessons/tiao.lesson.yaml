category: right-hand
order: 190
title: Index finger out
titleChinese: 挑
titlePinyin: Tiǎo
techniqueId: tiao
summary: The index finger flicks away from you. It is the return stroke of mǒ.
example: &example '"^mo"D "^tiao"D "^mo"E "^tiao"E | "^mo"F "^tiao"F "^mo"A2 |]'
steps:
  - title: Start on the near side
    caption: Curl your index finger a little and put the pick on the near side of the 1 string, just where a mǒ finishes.
    altText: From above, the index finger is at the 1 string, with an arrow pointing away from the player.
    picture:
      view: top
      fingers: { index: { string: 11, move: out } }
  - title: Flick away
    caption: Open the finger away from you, as if flicking a crumb off a table. The back of the pick strikes the string.
    altText: From the side, the index finger has opened away from the player, and its string vibrates.
    picture:
      view: side
      phase: after
      fingers: { index: { string: 11, move: out } }
  - title: In and out
    caption: Play mǒ, then tiǎo, on the same string. Keep the pick close to the string, so that each stroke sets up the next.
    altText: A two-way arrow shows the index finger crossing one string in both directions.
    picture:
      view: side
      fingers: { index: { string: 11, move: both } }
      labels: { wrist: Wrist stays still }
  - title: All the fingers fly out
    caption: A big flick straightens your whole hand and carries it away from the strings. Make the stroke tiny, and let the other fingers hang.
    altText: Wrong, every finger sticks straight out. Right, only the index finger moves and the hand stays round.
    picture:
      view: side
      verdict: One small flick
      fingers: { index: { string: 11, move: out } }
      mistake: { pose: flat, fingers: { index: { string: 11, move: up } }, verdict: Fingers fly }
  - title: Try it
    caption: The sign for tiǎo slants the opposite way from mǒ. Play each string twice, in and then out, and match the two sounds.
    altText: Pairs of notes marked mǒ and tiǎo, above an index finger moving both ways.
    picture:
      view: top
      score: *example
      fingers: { index: { string: 11, move: both } }
