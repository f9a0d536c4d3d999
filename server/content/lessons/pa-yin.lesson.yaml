category: right-hand
order: 220
title: Rolled chord
titleChinese: 琶音
titlePinyin: Pá Yīn
techniqueId: pa-yin
summary: A chord is several notes that ring together. Play them one after another, from low to high, and they ripple like a harp.
example: &example 'F A d f | "^pa-yin"[FAdf]4 |]'
steps:
  - title: Place all four fingers
    caption: Before you play, put your ring finger on 3, your middle finger on 5, your index finger on high 1 and your thumb on high 3.
    altText: From above, four picks rest on the strings 3, 5, high 1 and high 3.
    picture:
      view: top
      fingers:
        ring: { string: 9 }
        middle: { string: 8 }
        index: { string: 6 }
        thumb: { string: 4 }
  - title: Roll from low to high
    caption: Play ring, middle, index, thumb. Each finger waits on its string until its turn. Start slowly, with four even notes.
    altText: The ring, middle and index fingers and the thumb are numbered first to fourth. The three fingers move toward the player, and the thumb moves away.
    picture:
      view: top
      fingers:
        ring: { string: 9, move: in, order: 1 }
        middle: { string: 8, move: in, order: 2 }
        index: { string: 6, move: in, order: 3 }
        thumb: { string: 4, move: out, order: 4 }
  - title: Finish with the thumb
    caption: The three fingers pluck toward you, and the thumb pushes away. The thumb has the tune, so make it the clearest note. Let all four strings ring.
    altText: From the side, the thumb pushes the top note away from the player to finish the chord.
    picture:
      view: side
      phase: after
      fingers: { thumb: { string: 4, move: out } }
      labels: { pick: The tune }
  - title: Grabbing the chord
    caption: If you pull your hand up, the notes come out in a clump and the ring finger is lost. Keep your wrist level and give each finger its own moment.
    altText: Wrong, the hand pulls several strings up at once. Right, the ring finger starts alone.
    picture:
      view: side
      verdict: One at a time
      fingers: { ring: { string: 9, move: in } }
      mistake:
        wrist: high
        fingers:
          ring: { string: 9, move: up }
          middle: { string: 8 }
          index: { string: 6 }
          thumb: { string: 3, move: up }
        verdict: All at once
  - title: Try it
    caption: An upright wavy line beside a stack of numbers means pá yīn. Play the four notes one to a beat, then roll them quickly from the bottom up.
    altText: The notes 3, 5, high 1 and high 3, then the same notes stacked with a wavy line, above a hand ready to roll them.
    picture:
      view: top
      score: *example
      fingers:
        ring: { string: 9 }
        middle: { string: 8 }
        index: { string: 6 }
        thumb: { string: 4 }
      notes: [9, 8, 6, 4]
      sweep: [9, 4]
