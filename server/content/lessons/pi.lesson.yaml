category: right-hand
order: 150
title: Thumb in
titleChinese: 劈
titlePinyin: Pī
techniqueId: pi
summary: The thumb plucks back toward you. Paired with tuō, it lets you repeat a note quickly.
example: &example '"^tuo"A "^pi"A "^tuo"A "^pi"A | "^tuo"F "^pi"F "^tuo"E2 |]'
steps:
  - title: Start beyond the string
    caption: Put your thumb pick on the far side of the green 5, just where a tuō finishes. Rest your ring finger on a lower string for support.
    altText: From above, the thumb is at the green 5 with an arrow toward the player, and the ring finger rests on a lower string.
    picture:
      view: top
      fingers: { thumb: { string: 8, move: in }, ring: { string: 14, move: rest } }
      labels: { ring: Rests here }
  - title: Swing back toward you
    caption: Open your thumb away from your fingers, so that the back of the pick strikes the string. Move from the base of the thumb.
    altText: From the side, the thumb has swung toward the player, and the green string vibrates.
    picture:
      view: side
      phase: after
      fingers: { thumb: { string: 8, move: in } }
      labels: { thumb: Move from here }
  - title: Out and back
    caption: Play tuō, then pī, on the same string. Keep both strokes short, so that you miss the strings on either side. Pī is weaker at first, so give it a little extra.
    altText: A two-way arrow shows the thumb crossing the green string in both directions.
    picture:
      view: side
      fingers: { thumb: { string: 8, move: both } }
  - title: Scooping under the string
    caption: If the pick goes too deep, it catches on the way back and tugs at the tape. Use just its tip, and swing it straight toward you.
    altText: Wrong, a bent thumb scoops the string upward. Right, a long thumb swings toward the player.
    picture:
      view: side
      verdict: Swings back
      fingers: { thumb: { string: 8, move: in } }
      mistake:
        pose: collapsed
        fingers: { thumb: { string: 8, move: up } }
        verdict: Scoops
  - title: Try it
    caption: The sign for pī is the corner of tuō turned upside down. Play slowly, until you can’t tell the two strokes apart by ear.
    altText: Repeated notes marked tuō and pī in turn, above a thumb moving both ways.
    picture:
      view: top
      score: *example
      fingers: { thumb: { string: 8, move: both } }
