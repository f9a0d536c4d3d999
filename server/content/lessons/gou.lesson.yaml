category: right-hand
order: 50
title: Middle finger in
titleChinese: 勾
titlePinyin: Gōu
techniqueId: gou
summary: The middle finger draws a string toward you. It plays the warm, low notes that answer your thumb.
example: &example '"^gou"A, "^tuo"A "^gou"B, "^tuo"B | "^gou"D "^tuo"d "^gou"D2 |]'
steps:
  - title: Reach for the low 5
    caption: With your thumb near the green 5, your middle finger falls on the next green string, the low 5. Put the pick on the far side of that string.
    altText: From above, the middle finger touches the low green string and the thumb waits at the next green string.
    picture:
      view: top
      fingers: { middle: { string: 13, move: in }, thumb: { string: 8, move: rest } }
  - title: Draw it toward you
    caption: Keep the finger curved and draw it toward you and slightly down. The movement comes from the big knuckle, so the rest of your hand stays still.
    altText: From the side, an arrow shows the curved middle finger drawing a string toward the player.
    picture:
      view: side
      fingers: { middle: { string: 13, move: in } }
      labels: { knuckle: Move from here }
  - title: Rest and relax
    caption: The pick stops against the next string toward you. Let the finger go soft straight away, ready for another stroke.
    altText: The middle finger has moved one string nearer, while the low green string vibrates.
    picture:
      view: side
      phase: after
      fingers: { middle: { string: 13, move: in } }
      labels: { joint: Still curved }
  - title: The fingertip caves in
    caption: If the last joint bends backward, the pick drags and the note is weak. Play more softly until you can keep the whole finger curved.
    altText: Wrong, the last joint of the middle finger bends backward. Right, the finger keeps its curve.
    picture:
      view: side
      verdict: Firm curve
      fingers: { middle: { string: 13, move: in } }
      mistake: { pose: collapsed, fingers: { middle: { string: 13 } }, verdict: Joint caves in }
  - title: Try it with your thumb
    caption: A small arch above a number means gōu. Play the low note with your middle finger, then the same number five strings nearer with your thumb. Keep that gap as you move along.
    altText: Pairs of low and high notes marked gōu and tuō, above a hand that plays the middle finger first and the thumb second.
    picture:
      view: top
      score: *example
      fingers:
        middle: { string: 13, move: in, order: 1 }
        thumb: { string: 8, move: out, order: 2 }
