category: right-hand
order: 70
title: Big pinch
titleChinese: 大撮
titlePinyin: Dà Cuō
techniqueId: da-cuo
summary: Thumb and middle finger pluck together, an octave apart, for a full and ringing note.
example: &example '"^da-cuo"[A,A]2 "^da-cuo"[B,B]2 | "^da-cuo"[Dd]4 |]'
steps:
  - title: Span an octave
    caption: Put your thumb on the green 5 and your middle finger on the low green 5. There are four strings between them. This distance is called an octave.
    altText: From above, the thumb and middle finger touch two green strings with four strings between them.
    picture:
      view: top
      fingers: { thumb: { string: 8, move: out }, middle: { string: 13, move: in } }
  - title: Pinch
    caption: Play tuō and gōu at the same instant. The two picks move toward each other, as if you were picking something up.
    altText: From the side, two arrows show the thumb and middle finger moving toward each other.
    picture:
      view: side
      fingers: { thumb: { string: 8, move: out }, middle: { string: 13, move: in } }
  - title: Listen for one sound
    caption: Both strings should start together and blend into one rich note. Relax, then open your hand to the same width for the next pinch.
    altText: From above, the thumb and middle finger have each moved one string inward, and both green strings vibrate.
    picture:
      view: top
      phase: after
      fingers: { thumb: { string: 8, move: out }, middle: { string: 13, move: in } }
  - title: Lifting with the arm
    caption: Grabbing the strings and pulling your hand up makes a harsh, uneven sound. Keep your wrist where it is and let the two fingers close.
    altText: Wrong, a raised wrist pulls both strings upward. Right, the wrist is level and the fingers close.
    picture:
      view: side
      verdict: Fingers close
      fingers: { thumb: { string: 8, move: out }, middle: { string: 13, move: in } }
      mistake:
        wrist: high
        fingers: { thumb: { string: 8, move: up }, middle: { string: 13, move: up } }
        verdict: Arm pulls up
  - title: Try it
    caption: Numbers stacked on top of each other are played together. The sign joins the corner of tuō and the arch of gōu. Keep your hand the same width as you move.
    altText: Three stacked octaves with the dà cuō sign, above a thumb and middle finger pinching.
    picture:
      view: side
      score: *example
      fingers: { thumb: { string: 8, move: out }, middle: { string: 13, move: in } }
