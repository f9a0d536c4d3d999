category: left-hand
order: 110
title: Vibrato
titleChinese: 颤音
titlePinyin: Chàn Yīn
techniqueId: chan-yin
summary: The left hand makes a note ripple, the way a singer’s voice does.
example: &example '"^chan-yin"B2 "^chan-yin"A2 | "^chan-yin"F4 |]'
steps:
  - title: Place your left hand
    caption: Follow the 6 string past its bridge to the left. About a hand’s length from the bridge, rest your index, middle and ring fingertips on it, close together and curved.
    altText: Three curved fingers of the left hand rest on a string, 16 to 19 centimetres to the left of its bridge.
    picture:
      view: front
      string: 7
      hasMeasure: true
      labels: { measure: 16 to 19 cm, fingers: Three fingertips }
  - title: Pluck first
    caption: Pluck the string with your right hand. For a moment your left hand does nothing, so that the plain note is heard.
    altText: The right thumb plucks while the left hand rests. A graph shows a steady pitch.
    picture:
      view: front
      string: 7
      isPlucking: true
      isSounding: true
      labels: { contact: Resting, pluck: Pluck }
      pitch: { shape: open, low: "6" }
  - title: Make small waves
    caption: Now press a little and let go, again and again. Keep the waves small and even, and keep your fingertips on the string the whole time.
    altText: A two-way arrow shows the left hand pressing and releasing lightly. A graph shows small, even waves of pitch.
    picture:
      view: front
      string: 7
      press: light
      move: wave
      isSounding: true
      pitch: { shape: vibrato, low: "6" }
  - title: Pressing too hard
    caption: Deep, tense pushes change the note and sound out of tune. Loosen your shoulder and use a light touch. Slow and even is better than fast and shaky.
    altText: Wrong, the left hand pushes the string far down. Right, it moves the string only a little.
    picture:
      view: front
      string: 7
      press: light
      move: wave
      verdict: Small waves
      pitch: { shape: vibrato, low: "6" }
      mistake:
        string: 7
        press: full
        move: wave
        verdict: Too deep
        pitch: { shape: wobble, low: "6" }
  - title: Try it
    caption: A short wavy line above a number means chàn yīn. Move your left hand to each new string along with your right. Pluck, listen, then ripple.
    altText: The notes 6, 5 and 3 with the vibrato sign, above both hands on one string.
    picture:
      view: front
      score: *example
      string: 7
      press: light
      move: wave
      isPlucking: true
      isSounding: true
