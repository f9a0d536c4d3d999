category: left-hand
order: 230
title: Harmonic
titleChinese: 泛音
titlePinyin: Fàn Yīn
techniqueId: fan-yin
summary: A feather-light touch in the middle of a string makes it chime like a small bell, an octave higher.
example: &example 'D2 "^fan-yin"D2 | A,2 "^fan-yin"A,2 |]'
steps:
  - title: Find the middle
    caption: This time your left hand crosses to the right of the bridges. Find the point halfway between the bridge and the right-hand end of the 1 string.
    altText: A left fingertip marks the point halfway between the bridge and the right end of a string.
    picture:
      view: front
      string: 11
      isHarmonic: true
      hasMeasure: true
      labels: { measure: Halfway }
  - title: Touch and pluck
    caption: Touch that point with your bare index fingertip, so lightly that the string doesn’t bend. Your little finger works just as well. Pluck near the right-hand end.
    altText: A left fingertip touches the middle of the string while the right thumb plucks near its end.
    picture:
      view: front
      string: 11
      isHarmonic: true
      isPlucking: true
      labels: { contact: Barely touching, pluck: Pluck here }
  - title: Lift at once
    caption: Lift your finger the instant the string sounds. The two halves ring separately, and you hear a pure note one octave higher.
    altText: The left finger lifts away, and the string vibrates in two halves.
    picture:
      view: front
      string: 11
      isHarmonic: true
      press: lifted
      move: up
      isSounding: true
      labels: { measure: Two halves ring }
  - title: A dull thud
    caption: A thud means that you pressed, stayed too long or missed the middle. Touch more lightly, and move along the string a little at a time until it chimes.
    altText: Wrong, the finger presses the string away from its middle. Right, it touches the middle lightly.
    picture:
      view: front
      string: 11
      isHarmonic: true
      isSounding: true
      verdict: "Light, in the middle"
      mistake:
        string: 11
        isHarmonic: true
        press: full
        contactShift: -55
        verdict: "Heavy, off centre"
  - title: Try it
    caption: A small circle above a number means fàn yīn. Play each string open, then as a harmonic. Every string has its own halfway point, so look before you touch.
    altText: The notes 1 and low 5, each played open and then with the harmonic circle, above both hands on one string.
    picture:
      view: front
      score: *example
      string: 11
      isHarmonic: true
      isPlucking: true
      isSounding: true
