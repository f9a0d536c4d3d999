category: left-hand
order: 140
title: Pressed notes 4 and 7
titleChinese: 按音
titlePinyin: Àn Yīn
techniqueId: an-yin
summary: The notes 4 and 7 have no strings of their own. Your left hand makes them from 3 and 6.
example: &example 'F "^an-yin"G A2 | B "^an-yin"c d2 |]'
steps:
  - title: Borrow the string below
    caption: Pressing tightens a string and makes it higher. So 4 is played on the 3 string, and 7 is played on the 6 string. They lie on either side of the green 5.
    altText: From above, the 3 string and the 6 string are marked on either side of the green string.
    picture:
      view: top
      fingers: { thumb: { string: 9 } }
      notes: [9, 7]
  - title: A light press for 4
    caption: Press the 3 string a little, hold it still, and then pluck. The step from 3 to 4 is a small one. In the key of D, the note you want is G.
    altText: The left hand presses the 3 string a little while the right thumb plucks. A graph shows a steady 4.
    picture:
      view: front
      string: 9
      press: light
      move: down
      isPlucking: true
      isSounding: true
      pitch: { shape: pressed, low: "3", high: "4" }
  - title: A deeper press for 7
    caption: The step from 6 to 7 is twice as big, so press the 6 string deeper. Use the weight of your arm. Hold it down until the next note begins.
    altText: The left hand presses the 6 string deeply while the right thumb plucks. A graph shows a steady 7.
    picture:
      view: front
      string: 7
      press: full
      move: down
      isPlucking: true
      isSounding: true
      pitch: { shape: pressed, low: "6", high: "7" }
  - title: Not quite high enough
    caption: When your fingertips cave in, the string doesn’t go down far enough and the note is too low. Stand your fingers up and press from your arm. Sing the scale to check.
    altText: Wrong, caved-in fingers barely move the string. Right, curved fingers press it fully.
    picture:
      view: front
      string: 7
      press: full
      move: down
      verdict: In tune
      pitch: { shape: pressed, low: "6", high: "7" }
      mistake:
        string: 7
        press: light
        pose: collapsed
        verdict: Too low
        pitch: { shape: flat, low: "6", high: "7" }
  - title: Try it
    caption: A circle round a number means àn yīn, but every 4 and 7 is pressed even without one. Arrive at the full depth before you pluck, so that you hear one clear note and no slide.
    altText: The notes 3, 4, 5, then 6, 7, high 1, above the left hand pressing the 3 string.
    picture:
      view: front
      score: *example
      string: 9
      press: light
      move: down
      isPlucking: true
