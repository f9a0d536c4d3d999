category: glissando
order: 100
title: Long sweep, up and down
titleChinese: 刮奏
titlePinyin: Guā Zòu
techniqueId: gua-zou
summary: One finger runs across many strings. This is the flowing-water sound the guzheng is famous for.
example: &example '"^gua-zou"A,2 a2 | "^gua-zou"a2 A,2 |]'
steps:
  - title: Rise with your index finger
    caption: Start on a low string and draw your index finger toward you across the strings. The notes climb. You can use your middle finger instead.
    altText: From above, a long arrow shows the index finger sweeping toward the player, from the low 5 upward.
    picture:
      view: top
      fingers: { index: { string: 13 } }
      sweep: [13, 6]
  - title: Fall with your thumb
    caption: Start on a high string and push your thumb away from you across the strings. The notes tumble down.
    altText: From above, a long arrow shows the thumb sweeping away from the player, from the high 5 downward.
    picture:
      view: top
      fingers: { thumb: { string: 3 } }
      sweep: [3, 10]
  - title: Let your arm lead
    caption: Your arm travels and the finger follows, like a paintbrush. Keep an even speed, so that every string sounds as clearly as the one before.
    altText: From the side, arrows at the wrist and the index finger show the whole hand travelling toward the player.
    picture:
      view: side
      wristMove: in
      fingers: { index: { string: 12, move: in } }
      labels: { note: Arm leads }
  - title: Catching on the strings
    caption: If the pick goes in too deep, your finger buckles and the sweep stutters. Keep the finger curved and use only the tip of the pick.
    altText: Wrong, the index finger buckles against a string. Right, a curved finger glides across.
    picture:
      view: side
      verdict: Glides
      fingers: { index: { string: 12, move: in } }
      mistake: { pose: collapsed, fingers: { index: { string: 12 } }, verdict: Catches }
  - title: Try it
    caption: A wavy line between two numbers means guā zòu. Sweep from the first note to the second, playing every string on the way. Go up, and then come back down.
    altText: A rising and a falling wavy line between low and high 5, above an index finger starting the rising sweep.
    picture:
      view: top
      score: *example
      fingers: { index: { string: 13 } }
      sweep: [13, 8]
