category: right-hand
order: 40
title: Thumb out
titleChinese: 托
titlePinyin: Tuō
techniqueId: tuo
summary: The thumb pushes a string away from you. This is the stroke you will play most often.
example: &example '"^tuo"B "^tuo"A "^tuo"F "^tuo"E | "^tuo"D2 "^tuo"D2 |]'
steps:
  - title: Set your thumb
    caption: Put your thumb pick on the near side of the green 5 string. Rest your ring finger lightly on a string farther away, to keep your hand steady.
    altText: From above, the thumb pick touches the green 5 string while the ring finger rests six strings farther away.
    picture:
      view: top
      fingers: { thumb: { string: 8, move: out }, ring: { string: 14, move: rest } }
      labels: { ring: Rests here }
  - title: Push away
    caption: Push through the string, away from you and slightly down. Keep your thumb almost straight and move it from its base, where it joins your hand.
    altText: From the side, an arrow shows the thumb pushing the green string away from the player.
    picture:
      view: side
      fingers: { thumb: { string: 8, move: out } }
      labels: { thumb: Move from here }
  - title: Land on the next string
    caption: Let the pick come to rest against the next string without sounding it. Then relax your thumb and listen to the note ring.
    altText: The thumb has moved one string farther away and rests there, while the green string vibrates.
    picture:
      view: side
      phase: after
      fingers: { thumb: { string: 8, move: out } }
      labels: { pick: Stops here }
  - title: Hooking the string upward
    caption: If you bend the tip of your thumb and pull up, the string twangs and your hand jumps. Keep the thumb long and push it forward.
    altText: Wrong, a bent thumb pulls the string upward. Right, a straight thumb pushes it away.
    picture:
      view: side
      verdict: Pushes forward
      fingers: { thumb: { string: 8, move: out } }
      mistake: { pose: collapsed, fingers: { thumb: { string: 8, move: up } }, verdict: Pulls up }
  - title: Try it
    caption: A small corner above a number means tuō. Start on 6 and walk down the strings. Each stroke lands on the string you need next.
    altText: The notes 6, 5, 3, 2, 1, 1 with the tuō sign, above a thumb moving away across those strings.
    picture:
      view: top
      score: *example
      fingers: { thumb: { string: 7 } }
      sweep: [7, 11]
