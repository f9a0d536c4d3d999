category: right-hand
order: 60
title: Index finger in
titleChinese: 抹
titlePinyin: Mǒ
techniqueId: mo
summary: The index finger draws a string toward you. It takes turns with the thumb on notes that are close together.
example: &example '"^mo"D "^tuo"A "^mo"E "^tuo"B | "^mo"F "^tuo"A "^mo"D2 |]'
steps:
  - title: Set your index finger
    caption: Put your index pick on the far side of the 1 string. Your thumb waits three strings nearer, by the green 5.
    altText: From above, the index pick touches the 1 string and the thumb waits three strings nearer.
    picture:
      view: top
      fingers: { index: { string: 11, move: in }, thumb: { string: 8, move: rest } }
  - title: Draw it toward you
    caption: Draw the curved finger toward you in one small, quick stroke. Only the very tip of the pick needs to touch the string.
    altText: From the side, an arrow shows the index finger drawing a string toward the player.
    picture:
      view: side
      fingers: { index: { string: 11, move: in } }
      labels: { knuckle: Move from here }
  - title: Keep the circle open
    caption: Finish against the next string and relax. There should still be a round space between your finger and your thumb, so that they never bump.
    altText: The index finger has moved one string nearer. A round space remains between it and the thumb.
    picture:
      view: side
      phase: after
      fingers: { index: { string: 11, move: in } }
      labels: { palm: Open space }
  - title: The wrist bounces
    caption: If your whole hand hops on every note, you lose your place on the strings. Imagine a coin on the back of your wrist, and move only the finger.
    altText: Wrong, the wrist bounces up and down. Right, the wrist is still and only the index finger moves.
    picture:
      view: side
      verdict: Only the finger
      fingers: { index: { string: 11, move: in } }
      mistake:
        wrist: high
        wristMove: bounce
        fingers: { index: { string: 11 } }
        verdict: Hand hops
  - title: Try it with your thumb
    caption: A short slanting line above a number means mǒ. Take turns, index finger then thumb, and make the two equally loud.
    altText: Notes marked mǒ and tuō in turn, above a hand that plays the index finger first and the thumb second.
    picture:
      view: top
      score: *example
      fingers:
        index: { string: 11, move: in, order: 1 }
        thumb: { string: 8, move: out, order: 2 }
