category: right-hand
order: 10
title: Sitting and hand shape
titleChinese: 坐姿与手型
titlePinyin: Zuòzī yǔ Shǒuxíng
summary: Sit so that your arms are free, and find the rounded hand that every technique starts from.
steps:
  - title: Sit tall
    caption: Sit on the front half of your seat with both feet flat. Keep your back straight and let your shoulders drop. If your feet don’t reach the floor, put a box under them.
    altText: A player seen from the side, sitting upright on the front of a stool with low shoulders and flat feet.
    picture:
      view: posture
      labels: { shoulders: Low shoulders, seat: Front half, feet: Feet flat, gap: One or two fists }
  - title: Find your place
    caption: The shortest, thinnest strings go nearest to you. Sit in line with the first bridge, one or two fists from the edge. Your right hand plucks to the right of the bridges. Your left hand presses to the left of them.
    altText: The guzheng from above. The right hand is to the right of the slanting row of bridges, and the left hand is to the left.
    picture:
      view: instrument
      hasHands: true
      labels: { left: Left presses, right: Right plucks, firstBridge: First bridge }
  - title: Hold a small ball
    caption: Let your right arm hang loose and notice how the fingers curve. Lift that shape over the strings, as if you were holding a small ball. Your wrist stays level with your arm.
    altText: A right hand above the strings, with thumb and fingers curved around a small ball and the wrist level.
    picture:
      view: side
      hasBall: true
      labels: { wrist: Level wrist, joint: Every joint curved }
  - title: Four fingers play
    caption: You pluck with your thumb, index, middle and ring fingers. The little finger just relaxes. Hold the picks over the strings, a few centimetres in from the right-hand end.
    altText: A right hand from above. The thumb, index, middle and ring fingers wear picks and are labelled.
    picture:
      view: top
      labels: { thumb: Thumb, index: Index, middle: Middle, ring: Ring }
  - title: A flat, stiff hand
    caption: When the wrist sinks, the fingers stick out straight and can hardly move. Shake your hand loose, lift your wrist until it is level, and hold the ball again.
    altText: Wrong, a sunken wrist with straight fingers. Right, a level wrist with curved fingers.
    picture:
      view: side
      verdict: Level and round
      mistake: { pose: flat, wrist: low, verdict: Wrist sinks }
  - title: Leaning over the strings
    caption: It is tempting to bend down for a closer look, but your neck and shoulders soon get tired. Sit tall and look down with your eyes. If anything aches, stop and rest.
    altText: Wrong, a player hunched over the guzheng. Right, the same player sitting upright.
    picture:
      view: posture
      verdict: Tall and loose
      mistake: { pose: slouched, verdict: Hunched }
