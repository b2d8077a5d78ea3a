import {CommonStyles, createThemedStyles} from '../../Theme';

export const useStyles = createThemedStyles(() => ({
  times: {...CommonStyles.row, justifyContent: 'space-between'},
  time: {fontVariant: ['tabular-nums']},
  controls: {...CommonStyles.row, justifyContent: 'space-evenly'},
}));
