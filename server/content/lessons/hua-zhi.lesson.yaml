category: glissando
order: 90
title: Flower sweep
titleChinese: 花指
titlePinyin: Huā Zhǐ
techniqueId: hua-zhi
summary: The thumb brushes a few high strings on its way to a note, like a splash of water.
example: &example '"^hua-zhi""^tuo"A2 "^tuo"F "^tuo"E | "^hua-zhi""^tuo"D4 |]'
steps:
  - title: Start on a higher string
    caption: The note you are heading for is the green 5. Set your thumb four or five strings nearer to you. The exact string doesn’t matter.
    altText: From above, the thumb waits on a high string, four strings nearer than the green 5.
    picture:
      view: top
      fingers: { thumb: { string: 4, move: out } }
      notes: [4, 8]
  - title: Brush away from you
    caption: Glide the pick across the strings in one light movement. It is one long tuō, with your arm carrying the thumb forward.
    altText: A long arrow shows the thumb sweeping away from the player across four strings.
    picture:
      view: top
      fingers: { thumb: { string: 4 } }
      sweep: [4, 7]
  - title: Land on the beat
    caption: Without a gap, play the main note with a firm tuō. The sweep is quiet and comes just before the beat. The main note is louder and comes right on it.
    altText: From the side, the thumb has just plucked the green 5, which vibrates.
    picture:
      view: side
      phase: after
      fingers: { thumb: { string: 8, move: out } }
      labels: { pick: Firm and on time }
  - title: Digging in
    caption: A stiff hand pushes the pick deep between the strings, so the sweep is bumpy and the main note is late. Skim the strings with the very tip.
    altText: Wrong, a low, flat hand digs the thumb into the strings. Right, a rounded hand skims them.
    picture:
      view: side
      verdict: Skims the top
      fingers: { thumb: { string: 5, move: out } }
      mistake: { pose: flat, wrist: low, fingers: { thumb: { string: 5 } }, verdict: Digs in }
  - title: Try it
    caption: A small star before a number means huā zhǐ. Count steadily, and fit each sweep in just ahead of the first beat of the bar.
    altText: Two bars that each start with the huā zhǐ sign, above a thumb sweeping to the green 5.
    picture:
      view: top
      score: *example
      fingers: { thumb: { string: 4 } }
      sweep: [4, 8]
