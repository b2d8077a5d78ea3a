import {createThemedStyles} from '../../Theme';

const MIN_TIME_FIELD_WIDTH = 112;

export const useStyles = createThemedStyles(() => ({
  timeField: {flexGrow: 1, flexBasis: MIN_TIME_FIELD_WIDTH},
}));
