category: left-hand
order: 160
title: Slide and return
titleChinese: 回滑音
titlePinyin: Huí Huá Yīn
techniqueId: hui-hua-yin
summary: One pluck gives three notes. The sound glides up and comes home again.
example: &example 'E F E2 | "^hui-hua-yin"E4 |]'
steps:
  - title: Pluck the open string
    caption: Rest your left fingertips on the 2 string and pluck firmly. This one pluck has to last for the whole journey.
    altText: The right thumb plucks the 2 string while the left hand rests. A graph shows the pitch on 2.
    picture:
      view: front
      string: 10
      isPlucking: true
      isSounding: true
      labels: { contact: Resting, pluck: Pluck }
      pitch: { shape: open, low: "2", high: "3" }
  - title: Slide up
    caption: Press until the note reaches 3, just as you do in an upward slide.
    altText: The left hand presses the string down. A graph shows the pitch rising from 2 to 3.
    picture:
      view: front
      string: 10
      press: full
      move: down
      isSounding: true
      pitch: { shape: up, low: "2", high: "3" }
  - title: Come back
    caption: While the string is still ringing, let it lift your fingers again. Think of the press and the release as one smooth, rounded movement.
    altText: A U-shaped arrow shows the left hand going down and back up. A graph shows the pitch going from 2 to 3 and back.
    picture:
      view: front
      string: 10
      press: light
      move: return
      isSounding: true
      pitch: { shape: return, low: "2", high: "3" }
  - title: Turning back too early
    caption: It is easy to hurry and let go before you reach the top note. Go slowly, and wait until you really hear 3 before you return.
    altText: Wrong, the left hand turns back after a shallow press. Right, it presses fully before it returns.
    picture:
      view: front
      string: 10
      press: full
      move: return
      verdict: All the way
      pitch: { shape: return, low: "2", high: "3" }
      mistake:
        string: 10
        press: light
        move: return
        verdict: Only halfway
        pitch: { shape: half-return, low: "2", high: "3" }
  - title: Try it
    caption: An arrow that rises and falls means huí huá yīn. Play 2, 3, 2 on separate strings, then copy that tune with a single pluck.
    altText: The notes 2, 3, 2, then a long 2 with the slide-and-return sign, above both hands on the 2 string.
    picture:
      view: front
      score: *example
      string: 10
      press: full
      move: return
      isPlucking: true
      isSounding: true
