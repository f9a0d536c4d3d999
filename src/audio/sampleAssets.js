import sampleA2 from "../../assets/samples/A2.wav";
import sampleA3 from "../../assets/samples/A3.wav";
import sampleB5 from "../../assets/samples/B5.wav";
import sampleC3 from "../../assets/samples/C3.wav";
import sampleC4 from "../../assets/samples/C4.wav";
import sampleC5 from "../../assets/samples/C5.wav";
import sampleD2 from "../../assets/samples/D2.wav";
import sampleD3 from "../../assets/samples/D3.wav";
import sampleD4 from "../../assets/samples/D4.wav";
import sampleD5 from "../../assets/samples/D5.wav";
import sampleD6 from "../../assets/samples/D6.wav";
import sampleF3 from "../../assets/samples/F3.wav";
import sampleF4 from "../../assets/samples/F4.wav";
import sampleG2 from "../../assets/samples/G2.wav";
import sampleG3 from "../../assets/samples/G3.wav";
import sampleG4 from "../../assets/samples/G4.wav";
import sampleG5 from "../../assets/samples/G5.wav";

/** The bundled plucks, each tuned to its MIDI note at A4 = 440 Hz. */
export const SAMPLE_ASSETS = [
  { midi: 38, assetModule: sampleD2 },
  { midi: 43, assetModule: sampleG2 },
  { midi: 45, assetModule: sampleA2 },
  { midi: 48, assetModule: sampleC3 },
  { midi: 50, assetModule: sampleD3 },
  { midi: 53, assetModule: sampleF3 },
  { midi: 55, assetModule: sampleG3 },
  { midi: 57, assetModule: sampleA3 },
  { midi: 60, assetModule: sampleC4 },
  { midi: 62, assetModule: sampleD4 },
  { midi: 65, assetModule: sampleF4 },
  { midi: 67, assetModule: sampleG4 },
  { midi: 72, assetModule: sampleC5 },
  { midi: 74, assetModule: sampleD5 },
  { midi: 79, assetModule: sampleG5 },
  { midi: 83, assetModule: sampleB5 },
  { midi: 86, assetModule: sampleD6 },
];
