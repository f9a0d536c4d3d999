category: right-hand
order: 20
title: Taping on your picks
titleChinese: 戴义甲
titlePinyin: Dài Yìjiǎ
summary: Picks give the guzheng its bright, clear voice. Tape on four of them so that they stay put.
steps:
  - title: Four picks
    caption: You need four picks and four strips of cloth tape. Start with your right hand only. If one pick has a bend in it, it is for your thumb. The little finger goes without.
    altText: A right hand from above, with picks taped to the thumb, index, middle and ring fingers, and a bare little finger.
    picture:
      view: top
      labels: { thumb: Thumb pick, middle: Three finger picks, little: No pick }
  - title: Lay it on the pad
    caption: Turn your palm up and lay the pick on the soft pad of your finger. It points the same way as the finger, stops short of the last joint, and reaches about half a centimetre past the tip.
    altText: An open right hand, palm up, with a pick lying along the pad of the index finger. The point of the pick reaches past the fingertip.
    picture:
      view: pick
      tape: none
      labels: { pick: Just past the tip, joint: Last joint, note: Palm up }
  - title: Wrap the tape
    caption: Stick one end of the tape across the pick, then wind it around your finger two or three times. Leave the joint free to bend. If your fingertip throbs or changes colour, the tape is too tight.
    altText: Tape lies across a pick on the pad of a finger. An arrow shows the loose end winding around the finger.
    picture:
      view: pick
      tape: loose
      labels: { joint: Joint stays free, tape: 2 or 3 turns }
  - title: Slant the thumb pick
    caption: Your thumb meets the string side-on, so slant its pick by about 45 degrees, away from your fingers. Rest it on a string to check. The flat face of the pick should lie against the string.
    altText: An open right hand, palm up. The pick is taped to the pad of the thumb and slants 45 degrees away from the fingers.
    picture:
      view: pick
      isThumb: true
      tape: wrapped
      labels: { angle: About 45° }
  - title: Picks on the fingernail
    caption: A pick taped over the fingernail is pulled away from your finger each time you pluck inward. Tape it to the pad, where your finger pushes from behind it.
    altText: Wrong, a pick taped on top of the fingernail. Right, a pick taped under the pad of the finger.
    picture:
      view: pick
      side: profile
      tape: wrapped
      verdict: On the pad
      mistake: { side: profile, tape: wrapped, pickSide: nail, verdict: On the nail }
