export interface Model {
  url: string;
  fileName: string;
  bytes: number;
}

export const MODELS = {
  /** Qwen3.5 2B, which holds conversations. Apache-2.0. */
  brain: {
    url: 'https://huggingface.co/unsloth/Qwen3.5-2B-GGUF/resolve/main/Qwen3.5-2B-Q4_K_M.gguf',
    fileName: 'Qwen3.5-2B-Q4_K_M.gguf',
    bytes: 1_280_835_840,
  },
  /** YAMNet, which recognises everyday sounds. Apache-2.0. */
  ears: {
    url: 'https://storage.googleapis.com/mediapipe-models/audio_classifier/yamnet/float32/1/yamnet.tflite',
    fileName: 'yamnet.tflite',
    bytes: 4_126_810,
  },
} satisfies Record<string, Model>;
