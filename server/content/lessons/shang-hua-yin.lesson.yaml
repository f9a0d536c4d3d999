category: left-hand
order: 120
title: Upward slide
titleChinese: 上滑音
titlePinyin: Shàng Huá Yīn
techniqueId: shang-hua-yin
summary: Pluck, then press, and the note glides up to the pitch of the next string.
example: &example 'A B "^shang-hua-yin"A2 | E F "^shang-hua-yin"E2 |]'
steps:
  - title: Hear where you are going
    caption: A slide ends on the note of the next string toward you. Play 5, then 6, and keep the sound of 6 in your head.
    altText: From above, the green 5 string and the 6 string next to it are marked, with the thumb on 6.
    picture:
      view: top
      fingers: { thumb: { string: 7, move: out } }
      notes: [8, 7]
  - title: Pluck the open string
    caption: Rest your left fingertips on the 5 string, left of its bridge, without pressing. Pluck, and let the 5 sound for half of the note.
    altText: The right thumb plucks the green string while the left hand rests on it. A graph shows the pitch staying on 5.
    picture:
      view: front
      string: 8
      isPlucking: true
      isSounding: true
      labels: { contact: Resting, pluck: Pluck }
      pitch: { shape: open, low: "5", high: "6" }
  - title: Press and hold
    caption: Press smoothly straight down until you hear 6. Hold it there until you play the next note. Slides from 3 and from 6 have farther to go, so they need a deeper press.
    altText: An arrow shows the left hand pressing the string down. A graph shows the pitch gliding from 5 up to 6.
    picture:
      view: front
      string: 8
      press: full
      move: down
      isSounding: true
      pitch: { shape: up, low: "5", high: "6" }
  - title: Pressing too soon
    caption: If both hands move at once, the first note is lost and there is no slide to hear. Say “pluck, press” aloud, and do one thing on each word.
    altText: Wrong, the string is already down at the pluck, and the pitch starts on 6. Right, the hand waits, and the pitch glides from 5 to 6.
    picture:
      view: front
      string: 8
      isSounding: true
      verdict: Pluck first
      pitch: { shape: up, low: "5", high: "6" }
      mistake:
        string: 8
        press: full
        move: down
        isSounding: true
        verdict: Already down
        pitch: { shape: pressed, low: "5", high: "6" }
  - title: Try it
    caption: An arrow curving up after a number means shàng huá yīn. In each bar, play the two notes on their own strings first. Then make the same two notes with one slide.
    altText: The notes 5, 6, 5 with an upward slide, then 2, 3, 2 with an upward slide, above a pressing left hand.
    picture:
      view: front
      score: *example
      string: 8
      press: full
      move: down
      isPlucking: true
      isSounding: true
