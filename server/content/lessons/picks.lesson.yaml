category: right-hand
order: 20
title: Taping on your picks
titleChinese: 戴义甲
titlePinyin: Dài Yìjiǎ
summary: Picks give the guzheng its bright, clear voice. Tape on four of them so that they stay put.
steps:
  - title: Four picks
    caption: You need four picks and four strips of cloth tape. Start with your right hand only. The pick with a bend in it is for your thumb, and the little finger goes without.
    altText: A right hand from above, with picks taped to the thumb, index, middle and ring fingers, and a bare little finger.
    picture:
      view: top
      labels: { thumb: Bent pick, middle: Three straight picks, little: No pick }
  - title: Lay it on the pad
    caption: Turn your palm up and lay the pick on the soft pad of your finger. It points the same way as the finger, and about a third of it reaches past the tip.
    altText: The pad of a finger with a pick lying along it. The point of the pick reaches past the fingertip.
    picture:
      view: pick
      tape: none
      labels: { pick: A third sticks out, joint: Last joint }
  - title: Wrap the tape
    caption: Stick one end of the tape across the pick, then wind it around your finger two or three times. Make it snug but never tight, and leave the joint free to bend.
    altText: Tape lies across a pick on the pad of a finger. An arrow shows the loose end winding around the finger.
    picture:
      view: pick
      tape: loose
      labels: { joint: Joint stays free, tape: 2 or 3 turns }
  - title: Slant the thumb pick
    caption: Your thumb meets the string side-on, so its pick is slanted by about 45 degrees. Rest it on a string to check. The flat face of the pick should lie against the string.
    altText: The pad of a thumb with its pick taped on at a slant of 45 degrees.
    picture:
      view: pick
      isThumb: true
      tape: wrapped
      labels: { angle: About 45°, note: Thumb }
  - title: Picks on the fingernail
    caption: A pick taped over the fingernail is pulled away from your finger each time you pluck inward. Tape it to the pad, where your finger pushes from behind it.
    altText: Wrong, a pick taped on top of the fingernail. Right, a pick taped under the pad of the finger.
    picture:
      view: pick
      side: profile
      tape: wrapped
      verdict: On the pad
      mistake: { side: profile, tape: wrapped, pickSide: nail, verdict: On the nail }
