category: tremolo
order: 240
title: First tremolo
titleChinese: 摇指
titlePinyin: Yáo Zhǐ
techniqueId: yao-zhi
summary: The thumb pick swings back and forth across one string, so fast that the strokes join into one long note.
example: &example '"^tuo"A/"^pi"A/ "^tuo"A/"^pi"A/ "^tuo"A2 | "^yao-zhi"A4 |]'
steps:
  - title: Support the thumb pick
    caption: Bring your index fingertip against your thumb pick, as if you were holding a pencil lightly. Your other fingers stay loosely curled.
    altText: From the side, the index fingertip rests against the thumb pick above the green string.
    picture:
      view: side
      pose: pinch
      fingers: { thumb: { string: 8 } }
      labels: { pick: A gentle hold }
  - title: Steady your hand
    caption: Play near the right-hand end of the string. While you are learning, rest your little finger on the wood just past the end of the strings, like the point of a compass.
    altText: From above, the little finger rests past the right end of the strings while the thumb is on the green 5.
    picture:
      view: top
      isSupported: true
      fingers: { thumb: { string: 8, move: both } }
      labels: { little: Rests here }
  - title: Swing from the wrist
    caption: Swing the pick out and back across the string, tuō then pī. This time your wrist makes the movement and your thumb keeps still. Start with two strokes to a beat.
    altText: Two-way arrows at the wrist and at the thumb pick show the hand swinging across one string.
    picture:
      view: side
      pose: pinch
      wristMove: swing
      fingers: { thumb: { string: 8, move: both } }
  - title: Gripping and digging
    caption: A tight grip and a low wrist bury the pick, and it jams on the way back. Loosen your hold, level your wrist, and use only the tip of the pick.
    altText: Wrong, a sunken wrist buries the pick. Right, a level wrist swings the tip of the pick.
    picture:
      view: side
      pose: pinch
      verdict: Tip only
      fingers: { thumb: { string: 8, move: both } }
      mistake:
        { pose: pinch, wrist: low, fingers: { thumb: { string: 8, move: up } }, verdict: Pick jams }
  - title: Try it
    caption: Three small slashes by a number mean yáo zhǐ. Play four slow strokes and a long note. Then keep swinging for a whole bar, only as fast as you can stay even.
    altText: Four short notes and a long one, then a note with the tremolo sign, above a thumb swinging across the green string.
    picture:
      view: side
      score: *example
      pose: pinch
      fingers: { thumb: { string: 8, move: both } }
