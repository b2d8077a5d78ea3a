/** One value per complete second in each array, in tenths of a decibel. */
export interface LevelSeries {
  laeq: Int16Array;
  lafmax: Int16Array;
  lceq: Int16Array;
}
