import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { createQueue, quietly } from '@/lib/async';
import type { SamplesListener, SoundClassifier } from '@/services/soundClassifier';

const BUFFERS_PER_SECOND = 10;

// Recorders share one input on iOS, where a late stop would cut off the next recorder.
const inTurn = createQueue();

async function startRecorder(sampleRate: number, listener: SamplesListener) {
  // The speech recogniser owns the iOS audio session.
  AudioManager.disableSessionManagement();

  const recorder = new AudioRecorder();
  recorder.onAudioReady(
    { sampleRate, bufferLength: sampleRate / BUFFERS_PER_SECOND, channelCount: 1 },
    ({ buffer }) => listener(buffer.getChannelData(0), buffer.sampleRate),
  );
  await recorder.start();
  return recorder;
}

function stopRecorder(recorder: AudioRecorder) {
  recorder.clearOnAudioReady();
  return recorder.stop();
}

export const soundClassifier: SoundClassifier = {
  async loadModel(fileUri) {
    const model = await loadTensorflowModel({ url: fileUri }, []);
    return async (window) => {
      const [scores] = await model.run([window.buffer]);
      if (!scores) throw new Error('The sound model gave no scores');
      return new Float32Array(scores);
    };
  },

  openMicrophone(preferredRate, listener) {
    const starting = inTurn(() => startRecorder(preferredRate, listener));
    quietly(starting);
    return () => quietly(inTurn(() => starting.then(stopRecorder)));
  },
};
