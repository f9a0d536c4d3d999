category: right-hand
order: 80
title: Small pinch
titleChinese: 小撮
titlePinyin: Xiǎo Cuō
techniqueId: xiao-cuo
summary: Thumb and index finger pluck two nearby strings together, to make a sweet harmony.
example: &example '"^xiao-cuo"[DA]2 "^xiao-cuo"[EB]2 | "^xiao-cuo"[DA]4 |]'
steps:
  - title: Choose two nearby strings
    caption: Put your thumb on the green 5 and your index finger on 1. A small pinch usually has only one or two strings between its notes.
    altText: From above, the thumb touches the 5 string and the index finger touches the 1 string.
    picture:
      view: top
      fingers: { thumb: { string: 8, move: out }, index: { string: 11, move: in } }
  - title: Pinch
    caption: Play tuō and mǒ at the same instant. Your other fingers stay loosely curved above the strings.
    altText: From the side, two arrows show the thumb and index finger moving toward each other.
    picture:
      view: side
      fingers: { thumb: { string: 8, move: out }, index: { string: 11, move: in } }
  - title: Balance the two notes
    caption: The thumb is stronger, so go gently with it until you hear both notes equally. Keep the strokes small, and the picks won’t click together.
    altText: From above, the thumb and index finger have moved toward each other, and both strings vibrate.
    picture:
      view: top
      phase: after
      fingers: { thumb: { string: 8, move: out }, index: { string: 11, move: in } }
  - title: Squeezing the hand shut
    caption: If your joints buckle, one pick slips off before the other and you hear two notes in a row. Keep a round shape between thumb and finger.
    altText: Wrong, the thumb and index finger buckle. Right, they keep a round shape as they pinch.
    picture:
      view: side
      verdict: Round shape
      fingers: { thumb: { string: 8, move: out }, index: { string: 11, move: in } }
      mistake:
        pose: collapsed
        fingers: { thumb: { string: 8 }, index: { string: 11 } }
        verdict: Joints buckle
  - title: Try it
    caption: The sign joins the corner of tuō and the slanting line of mǒ. Pinch 1 and 5, move both fingers one string toward you for 2 and 6, then go back.
    altText: Three pairs of stacked notes with the xiǎo cuō sign, above a thumb and index finger pinching.
    picture:
      view: top
      score: *example
      fingers: { thumb: { string: 8, move: out }, index: { string: 11, move: in } }
