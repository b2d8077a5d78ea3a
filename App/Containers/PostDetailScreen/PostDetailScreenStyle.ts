import {PixelRatio, StyleSheet} from 'react-native';

import {CommonStyles, createThemedStyles, getControlFrame, Sizes, Spacing, Typography} from '../../Theme';

export const useStyles = createThemedStyles(palette => ({
  post: {gap: Spacing.sm},
  postBody: {marginVertical: Spacing.sm},
  postFooter: {...CommonStyles.row, justifyContent: 'space-between', minHeight: Sizes.touchTarget},
  reaction: {
    ...CommonStyles.touchTarget,
    flexGrow: 1,
    padding: Spacing.xs,
    ...getControlFrame(palette),
  },
  activeReaction: {borderColor: palette.link, backgroundColor: palette.brandTint},
  comment: {paddingBottom: Spacing.md, borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.separator},
  commentHeader: {...CommonStyles.row, minHeight: Sizes.touchTarget},
  composer: {...CommonStyles.row, alignItems: 'flex-end'},
  composerInput: {
    ...Typography.body,
    flex: 1,
    minHeight: Sizes.controlHeight,
    maxHeight: 2.5 * Sizes.controlHeight,
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.sm + Spacing.xs,
    ...getControlFrame(palette),
    color: palette.text,
  },
  emptyComposerInput: {maxHeight: Sizes.controlHeight * PixelRatio.getFontScale()},
  sendButton: {...CommonStyles.centred, width: Sizes.touchTarget, height: Sizes.controlHeight},
}));
