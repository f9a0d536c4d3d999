/** Runs in the page: replaces the microphone with an oscillator that the tour controls. */
function installToneMicrophone() {
  const microphone = { permission: "granted", isBusy: false };
  globalThis.toneMicrophone = microphone;
  navigator.permissions.query = async () => ({ state: microphone.permission });
  navigator.mediaDevices.getUserMedia = async () => {
    if (microphone.permission === "prompt") await new Promise(() => {});
    if (microphone.isBusy) throw new DOMException("Device in use", "NotReadableError");
    const context = new AudioContext();
    const oscillator = new OscillatorNode(context, { frequency: 0 });
    const destination = new MediaStreamAudioDestinationNode(context);
    oscillator.connect(destination);
    oscillator.start();
    microphone.setFrequency = (frequencyHz) => (oscillator.frequency.value = frequencyHz);
    microphone.endTrack = () => destination.stream.getTracks()[0].dispatchEvent(new Event("ended"));
    return destination.stream;
  };
}

export async function captureScreens({ createDevice }) {
  const { page, context, openApp, captureScreen } = await createDevice();
  await context.addInitScript(installToneMicrophone);
  await openApp("/play");

  async function reopenTuner(microphoneState) {
    await page.getByRole("tab", { name: "Metronome" }).click();
    await page.evaluate(
      (state) => void Object.assign(globalThis.toneMicrophone, state),
      microphoneState,
    );
    await page.getByRole("tab", { name: "Tuner" }).click();
  }

  async function playTone(frequencyHz, expectedText) {
    await page.waitForFunction(() => globalThis.toneMicrophone.setFrequency);
    await page.evaluate((hz) => globalThis.toneMicrophone.setFrequency(hz), frequencyHz);
    await page.getByText(expectedText).waitFor();
  }

  async function captureState(name, text) {
    await page.getByText(text).evaluate((node) => node.scrollIntoView({ block: "end" }));
    await captureScreen(`tuner-${name}`);
  }

  await reopenTuner({ permission: "prompt" });
  await captureState("asking", "Let the tuner listen");
  await reopenTuner({ permission: "denied" });
  await page.getByRole("button", { name: "String 11, D4" }).click();
  await captureState("denied", "The microphone is off");
  await reopenTuner({ permission: "granted", isBusy: true });
  await captureState("busy", "The microphone is busy");

  await reopenTuner({ isBusy: false });
  await captureState("silent", "Pluck a string");
  for (const [index, frequencyHz] of [73.42, 82.41, 92.5, 110, 123.47].entries()) {
    await playTone(frequencyHz, `${index + 1} of 21 in tune`);
  }
  await playTone(185.2, "6 of 21 in tune");
  await captureState("in-tune", /^In tune$/);
  await playTone(442, "+8 cents");
  await captureState("high", "A little high");
  await page.getByRole("button", { name: "String 10, E4" }).click();
  await captureState("far-high", "Stop tightening");
  await page.getByRole("button", { name: /^Play the reference tone/ }).click();
  await captureState("reference", "Listen to the tone");
  await page.getByRole("radio", { name: "Key of F" }).click();
  await playTone(342, "Too low");
  await captureState("key-change", "Too low");
  await page.getByRole("button", { name: "Raise A4 by 1 Hz" }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen("tuner-pitch-standard");
  await page.evaluate(() => globalThis.toneMicrophone.endTrack());
  await captureState("failed", "The microphone stopped");
}
