export const DECIMATION_FACTOR = 3;

/**
 * Converts 48 kHz to 16 kHz through a polyphase low-pass: three branches of two all-pass sections, each running at
 * the output rate. Flat to 7 kHz; whatever would alias into that range is attenuated by at least 52 dB.
 */
export function createDecimator() {
  let state = [0, 0, 0, 0, 0, 0];

  /** Samples after the last complete group of DECIMATION_FACTOR are dropped. */
  return (samples: Int16Array): Float64Array => {
    const output = new Float64Array(Math.floor(samples.length / DECIMATION_FACTOR));
    let [z0, z1, z2, z3, z4, z5] = state;
    for (let index = 0, offset = 0, length = output.length; index < length; index += 1, offset += 3) {
      const input0 = +samples[offset + 2];
      const stage0 = 0.07562 * input0 + z0;
      z0 = input0 - 0.07562 * stage0;
      const branch0 = 0.6101448 * stage0 + z1;
      z1 = stage0 - 0.6101448 * branch0;

      const input1 = +samples[offset + 1];
      const stage1 = 0.2109515 * input1 + z2;
      z2 = input1 - 0.2109515 * stage1;
      const branch1 = 0.8051549 * stage1 + z3;
      z3 = stage1 - 0.8051549 * branch1;

      const input2 = +samples[offset];
      const stage2 = 0.4262615 * input2 + z4;
      z4 = input2 - 0.4262615 * stage2;
      const branch2 = 0.9232321 * stage2 + z5;
      z5 = stage2 - 0.9232321 * branch2;

      output[index] = (branch0 + branch1 + branch2) * (1 / 3);
    }
    state = [z0, z1, z2, z3, z4, z5];
    return output;
  };
}
