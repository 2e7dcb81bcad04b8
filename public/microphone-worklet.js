// Metro cannot bundle an AudioWorklet module, so this file is served as it is.

const BUFFER_SECONDS = 0.1;

/** Posts its mono input to the main thread in buffers of BUFFER_SECONDS. */
class MicrophoneProcessor extends AudioWorkletProcessor {
  samples = new Float32Array(Math.round(sampleRate * BUFFER_SECONDS));
  sampleCount = 0;

  process([[channel = []]]) {
    for (const sample of channel) {
      this.samples[this.sampleCount++] = sample;
      if (this.sampleCount === this.samples.length) {
        this.port.postMessage(this.samples);
        this.sampleCount = 0;
      }
    }
    return true;
  }
}

registerProcessor('microphone', MicrophoneProcessor);
