category: left-hand
order: 170
title: Quick tap
titleChinese: 点音
titlePinyin: Diǎn Yīn
techniqueId: dian-yin
summary: One quick dip of the left hand puts a sparkle in a note, like a dragonfly touching a pond.
example: &example 'A2 "^dian-yin"A2 | E2 "^dian-yin"E2 |]'
steps:
  - title: Be ready on the string
    caption: Rest your left fingertips on the 5 string in the usual place, left of the bridge. Keep your wrist loose and springy.
    altText: The left fingertips rest on the green string with a relaxed wrist.
    picture:
      view: front
      string: 8
      labels: { wrist: Springy wrist, contact: "Touching, not pressing" }
  - title: Pluck, then dip
    caption: Pluck, and straight away give the string one quick push. Let it bounce back at once, as if it were hot.
    altText: The right thumb plucks and the left hand dips once. A graph shows one brief spike in the pitch.
    picture:
      view: front
      string: 8
      press: light
      move: return
      isPlucking: true
      isSounding: true
      pitch: { shape: dot, low: "5" }
  - title: Let the note ring
    caption: After the dip, stay still. You should hear the same note as before, with one little flick near its start.
    altText: The left hand rests again while the string goes on vibrating.
    picture:
      view: front
      string: 8
      isSounding: true
      labels: { fingers: Still again }
  - title: Staying down
    caption: A slow or heavy press turns the tap into a slide. Think about the bounce back up more than the push down.
    altText: Wrong, the left hand holds the string far down. Right, it dips lightly and returns.
    picture:
      view: front
      string: 8
      press: light
      move: return
      verdict: Bounces back
      pitch: { shape: dot, low: "5" }
      mistake:
        string: 8
        press: full
        move: down
        verdict: Stays down
        pitch: { shape: up, low: "5" }
  - title: Try it
    caption: The small downward arrow above a number means diǎn yīn. Play each note plain, then with a tap, and listen to the difference.
    altText: The notes 5 and 2, each played plain and then with the diǎn yīn sign, above a dipping left hand.
    picture:
      view: front
      score: *example
      string: 8
      press: light
      move: return
      isPlucking: true
      isSounding: true
