category: right-hand
order: 180
title: Ring finger in
titleChinese: 打
titlePinyin: Dǎ
techniqueId: da
summary: The ring finger draws a string toward you. When several notes sound together, it plays the lowest.
example: &example '"^da"F, "^da"A, "^da"B, "^da"D | "^da"A,2 "^da"A,2 |]'
steps:
  - title: Set your ring finger
    caption: Put your ring-finger pick on the far side of the low green 5. Rest your thumb on a nearer string to steady your hand.
    altText: From above, the ring finger touches the low green string and the thumb rests on a nearer string.
    picture:
      view: top
      fingers: { ring: { string: 13, move: in }, thumb: { string: 8, move: rest } }
      labels: { thumb: Rests here }
  - title: Draw it toward you
    caption: Draw the curved finger toward you, just like gōu. Your little finger may want to come along, and that is fine.
    altText: From the side, an arrow shows the ring finger drawing a string toward the player.
    picture:
      view: side
      fingers: { ring: { string: 13, move: in } }
      labels: { joint: Keep it curved }
  - title: Aim for a clear note
    caption: This is your weakest playing finger, so expect a softer sound at first. A few slow, clear strokes each day will make it stronger.
    altText: From above, the ring finger has moved one string nearer, and the low green string vibrates.
    picture:
      view: top
      phase: after
      fingers: { ring: { string: 13, move: in } }
  - title: Helping with the arm
    caption: Tugging with your arm makes the note louder, but the finger learns nothing. Keep your wrist still and accept a quieter note for now.
    altText: Wrong, the wrist lifts to pull the string. Right, only the ring finger moves.
    picture:
      view: side
      verdict: Only the finger
      fingers: { ring: { string: 13, move: in } }
      mistake:
        wrist: high
        wristMove: bounce
        fingers: { ring: { string: 13, move: up } }
        verdict: Arm tugs
  - title: Try it
    caption: In our scores, a small peak above a number means dǎ. Some books use a different sign. Walk toward you one string at a time, and keep the notes even.
    altText: Low notes with the dǎ sign, above a ring finger moving toward the player across four strings.
    picture:
      view: top
      score: *example
      fingers: { ring: { string: 14 } }
      sweep: [14, 11]
