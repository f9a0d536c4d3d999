category: left-hand
order: 130
title: Downward slide
titleChinese: 下滑音
titlePinyin: Xià Huá Yīn
techniqueId: xia-hua-yin
summary: Press, pluck, then ease off, and the note sinks like a sigh.
example: &example 'B A "^xia-hua-yin"A2 | F E "^xia-hua-yin"E2 |]'
steps:
  - title: Press in silence
    caption: Before you pluck, press the 5 string down as far as you did for the upward slide. It is now ready to sound 6.
    altText: An arrow shows the left hand pressing the green string down before any pluck.
    picture:
      view: front
      string: 8
      press: full
      move: down
      labels: { fingers: Press first }
  - title: Pluck while you hold
    caption: Keep your left hand still and pluck. You should hear 6. Check it against the real 6 string until your hand remembers the depth.
    altText: The right thumb plucks while the left hand holds the string down. A graph shows the pitch on 6.
    picture:
      view: front
      string: 8
      press: full
      isPlucking: true
      isSounding: true
      labels: { contact: Hold, pluck: Pluck }
      pitch: { shape: pressed, low: "5", high: "6" }
  - title: Ease off slowly
    caption: Relax and let the string lift your fingers. As the string comes up, the note glides down to 5.
    altText: An arrow shows the left hand rising with the string. A graph shows the pitch gliding from 6 down to 5.
    picture:
      view: front
      string: 8
      move: up
      isSounding: true
      pitch: { shape: down, low: "5", high: "6" }
  - title: Jumping off the string
    caption: If your hand springs away, the note drops with a bump. Keep your fingertips touching the string all the way up.
    altText: Wrong, the left hand has lifted clear of the string. Right, the fingertips stay on it as it rises.
    picture:
      view: front
      string: 8
      press: light
      move: up
      verdict: Stays in touch
      pitch: { shape: down, low: "5", high: "6" }
      mistake:
        string: 8
        press: lifted
        move: up
        verdict: Jumps off
        pitch: { shape: drop, low: "5", high: "6" }
  - title: Try it
    caption: In our scores, an arrow curving down into a number means xià huá yīn. The number is the string you play, and the note you end on. Press, pluck, release.
    altText: The notes 6, 5, 5 with a downward slide, then 3, 2, 2 with a downward slide, above a rising left hand.
    picture:
      view: front
      score: *example
      string: 8
      press: light
      move: up
      isPlucking: true
      isSounding: true
