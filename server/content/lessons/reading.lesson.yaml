category: right-hand
order: 30
title: Strings and numbered notes
titleChinese: 认弦识谱
titlePinyin: Rèn Xián Shí Pǔ
summary: Guzheng music is written in numbers. Match each number to its string, and count how long it lasts.
example: &example D E F A | B d d2 |]
steps:
  - title: Follow the green strings
    caption: The string nearest you is the highest, and the farthest is the lowest. Four strings are green (red on some guzhengs). In the usual key, D, each of them is the note 5.
    altText: All 21 strings from above. The four green strings are each marked with the note 5.
    picture:
      view: instrument
      hasGreenNotes: true
      labels: { lowest: Lowest string, highest: Highest string }
  - title: Five notes, over and over
    caption: Find the second green string from you. That is 5. Three strings farther away is 1. Coming back toward you, the notes are 1, 2, 3, 5, 6. There are no strings for 4 and 7.
    altText: Five neighbouring strings marked 1, 2, 3, 5 and 6, from far to near. The index finger points at 1, and 5 is green.
    picture:
      view: top
      fingers: { index: { string: 11 } }
      notes: [11, 10, 9, 8, 7]
  - title: Dots mean higher or lower
    caption: The same five notes repeat all the way across. A dot above a number means the next set toward you, which is higher. A dot below means the next set away from you, which is lower.
    altText: The notes low 5, 5, 1 and high 1, with their dots, each matched to its string.
    picture:
      view: top
      score: A,2 A2 | D2 d2 |]
      notes: [13, 11, 8, 6]
      fingers: { thumb: { string: 8 }, middle: { string: 13 } }
  - title: Lines and dashes count time
    caption: A plain number lasts one beat. A line under it makes it half as long. Each dash after it adds one more beat, and 0 is a beat of silence. Tap your foot and count these two bars.
    altText: Two bars of the note 5 with one-beat notes, half-beat notes, a dash and a rest, above a thumb on the green string.
    picture:
      view: side
      score: A A A/A/ A | A2 A z |]
      fingers: { thumb: { string: 8 } }
  - title: Looking for a 4 string
    caption: The string after 3 is 5, not 4. If you count 1, 2, 3, 4, 5 along the strings, you land one string too high. Use the green string to check where 5 is.
    altText: Wrong, the thumb on the 6 string, one past the green string. Right, the thumb on the green 5 string, next to the 3 string.
    picture:
      view: top
      verdict: 5 is green
      fingers: { thumb: { string: 8 } }
      notes: [9, 8]
      mistake: { fingers: { thumb: { string: 7 } }, notes: [9, 7], verdict: One too far }
  - title: Your first scale
    caption: Start on 1 and pluck each string in turn, coming toward you. Say each number aloud as you play it. The last note is held for two beats.
    altText: The notes 1, 2, 3, 5, 6 and high 1, above an arrow that crosses their strings toward the player.
    picture:
      view: top
      score: *example
      fingers: { index: { string: 11 } }
      sweep: [11, 6]
