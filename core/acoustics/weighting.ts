/**
 * The IEC 61672-1 curves as one cascade: two 20.6 Hz high-pass sections and a low-pass give C weighting, and two
 * further high-pass sections give A weighting.
 */
interface WeightingFilter {
  /** Each is 1 − pole of a first-order, matched-z high-pass section. */
  highPass20Hz: number;
  highPass108Hz: number;
  highPass738Hz: number;
  /** A least-squares fit to the analog curve; a bilinear transform would be 6 to 8 dB low at 16 kHz. */
  lowPass: {b1: number; b2: number; a1: number; a2: number};
  gainA: number;
  gainC: number;
}

const FITTED_SECTIONS: Record<number, Pick<WeightingFilter, 'lowPass' | 'gainA' | 'gainC'> | undefined> = {
  44_100: {
    lowPass: {b1: -0.16322601555025334, b2: -0.17686092993783586, a1: -0.788338661962773, a2: 0.14434763893989555},
    gainA: 0.6376717736006825,
    gainC: 0.5415814944270412,
  },
  48_000: {
    lowPass: {b1: 0.09561353008321394, b2: -0.08764776244694887, a1: -0.5881606902365755, a2: 0.09475065000034778},
    gainA: 0.5972005200286667,
    gainC: 0.5047697241913134,
  },
};

export function getWeightingFilter(sampleRateHz: number): WeightingFilter {
  const fittedSection = FITTED_SECTIONS[sampleRateHz];
  if (!fittedSection) throw new RangeError(`sampleRateHz must be 44100 or 48000, received ${sampleRateHz}`);
  const computeCoefficient = (cornerHz: number) => 1 - Math.exp((-2 * Math.PI * cornerHz) / sampleRateHz);
  return {
    ...fittedSection,
    highPass20Hz: computeCoefficient(20.598997),
    highPass108Hz: computeCoefficient(107.65265),
    highPass738Hz: computeCoefficient(737.86223),
  };
}
