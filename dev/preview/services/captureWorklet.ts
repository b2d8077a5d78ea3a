declare const sampleRate: number;
declare const AudioWorkletProcessor: new () => {port: MessagePort};
declare function registerProcessor(name: string, processor: typeof AudioWorkletProcessor): void;

/** Posts channel 0 in 100 ms chunks. */
class CaptureProcessor extends AudioWorkletProcessor {
  private readonly chunk = new Float32Array(sampleRate / 10);
  private sampleCount = 0;

  process([[samples]]: (Float32Array | undefined)[][]) {
    for (const sample of samples ?? []) {
      this.chunk[this.sampleCount++] = sample;
      if (this.sampleCount < this.chunk.length) continue;
      this.port.postMessage(this.chunk);
      this.sampleCount = 0;
    }
    return true;
  }
}

registerProcessor('capture', CaptureProcessor);

export {};
