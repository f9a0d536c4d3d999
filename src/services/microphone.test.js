import { getRecordingPermissionsAsync } from "expo-audio";

import { createMicrophoneService } from "./microphone.js";

let mockRecorder;

jest.mock("expo-audio", () => ({ getRecordingPermissionsAsync: jest.fn() }));
jest.mock("react-native-audio-api", () => ({ AudioRecorder: jest.fn(() => mockRecorder) }));

beforeEach(() => {
  mockRecorder = {
    onAudioReady: jest.fn(() => ({ status: "success" })),
    start: jest.fn(async () => ({ status: "success" })),
    stop: jest.fn(async () => ({ status: "success" })),
    onError: jest.fn(),
    clearOnAudioReady: jest.fn(),
    clearOnError: jest.fn(),
  };
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %j to %s", async (response, expected) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);

  expect(await createMicrophoneService().getPermission()).toBe(expected);
});

test("passes on the filled frames at the buffer's own sample rate", async () => {
  const onSamples = jest.fn();
  await createMicrophoneService().startCapture({ onSamples });
  const [, emitAudio] = mockRecorder.onAudioReady.mock.calls[0];

  emitAudio({
    buffer: { sampleRate: 44100, getChannelData: () => Float32Array.of(1, 2, 0) },
    numFrames: 2,
  });

  expect(onSamples).toHaveBeenCalledWith(Float32Array.of(1, 2), 44100);
});

test("rejects and removes its listeners when the recorder does not start", async () => {
  mockRecorder.start.mockResolvedValue({ status: "error", message: "in use" });

  await expect(createMicrophoneService().startCapture({})).rejects.toThrow("start failed: in use");
  expect(mockRecorder.clearOnAudioReady).toHaveBeenCalled();
});

test("stops the recorder when capture stops", async () => {
  const microphone = createMicrophoneService();
  await microphone.startCapture({});

  await microphone.stopCapture();

  expect(mockRecorder.stop).toHaveBeenCalledTimes(1);
});
