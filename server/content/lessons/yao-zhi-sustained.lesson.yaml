category: tremolo
order: 250
title: A tremolo that sings
titleChinese: 长摇
titlePinyin: Cháng Yáo
techniqueId: yao-zhi
summary: Grow short bursts into a long, smooth tremolo that can carry a whole tune.
example: &example '"^yao-zhi"B2 "^yao-zhi"A2 | "^yao-zhi"F2 "^yao-zhi"A2 |]'
steps:
  - title: Build it in bursts
    caption: Play four quick strokes and stop on a fifth. Relax completely. When that is easy, try eight strokes, then sixteen. Use the metronome, and speed up a little each week.
    altText: Two bursts of four quick notes, each ending on a longer note, above a thumb swinging across the green string.
    picture:
      view: side
      score: A//A//A//A// A A//A//A//A// A |]
      pose: pinch
      fingers: { thumb: { string: 8, move: both } }
  - title: Make the swing smaller
    caption: Speed comes from a small movement, not from effort. Let the pick travel only just past the string on each side, and keep breathing normally.
    altText: From the side, the thumb pick stays close to the vibrating string while the wrist swings.
    picture:
      view: side
      pose: pinch
      wristMove: swing
      fingers: { thumb: { string: 7, move: both } }
      labels: { pick: Stay close }
  - title: Change strings without a gap
    caption: Keep your wrist swinging and let your arm carry it to the next string. Once this feels steady, try it with your little finger lifted off the wood.
    altText: From above, an arrow shows the hand moving from the 6 string across 5 to 3.
    picture:
      view: top
      isSupported: true
      fingers: { thumb: { string: 7 } }
      sweep: [7, 9]
  - title: Locking the arm
    caption: A stiff, shaking arm tires in seconds and the sound turns lumpy. Stop, shake out your hand, and begin again more slowly. Tremolo should never hurt.
    altText: Wrong, a raised, stiff wrist shakes up and down. Right, a level wrist swings loosely.
    picture:
      view: side
      pose: pinch
      verdict: Loose swing
      fingers: { thumb: { string: 8, move: both } }
      mistake:
        pose: pinch
        wrist: high
        wristMove: bounce
        fingers: { thumb: { string: 8 } }
        verdict: Stiff arm
  - title: Try a melody
    caption: Join these four notes into one unbroken line. Start softly, grow louder by holding the pick a little more firmly, and fade away at the end.
    altText: The notes 6, 5, 3, 5 with the tremolo sign, above a thumb swinging across the 6 string.
    picture:
      view: side
      score: *example
      pose: pinch
      fingers: { thumb: { string: 7, move: both } }
