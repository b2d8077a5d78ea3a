import {CommonStyles, createThemedStyles, Sizes} from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  slider: {height: Sizes.touchTarget},
  times: {...CommonStyles.row, justifyContent: 'space-between'},
  time: {fontVariant: ['tabular-nums']},
  controls: {...CommonStyles.row, justifyContent: 'space-evenly'},
}));
