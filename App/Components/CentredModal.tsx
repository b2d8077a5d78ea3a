import {useRef, type ReactNode} from 'react';
import {ScrollView, View, type LayoutChangeEvent} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {CommonStyles, createThemedStyles, Sizes, Spacing} from '../Theme';
import {AppText} from './AppText';

const FADE_DURATION_MS = 120;

interface CentredModalProps {
  title: string;
  children: ReactNode;
  /** Pinned below content that scrolls, unless the keyboard needs the space. */
  buttons?: ReactNode;
  onDismiss?(): void;
}

/** Open while mounted. Closing has no animation, since iOS cannot present a modal while another is leaving. */
export function CentredModal({title, children, buttons, onDismiss}: CentredModalProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // The modal's own `avoidKeyboard` does nothing on Android, where an edge-to-edge window is not resized.
  const keyboardHeight = useKeyboardState(state => state.height);
  const scrollView = useRef<ScrollView>(null);
  const previousContent = useRef({title, height: Infinity});
  const buttonGroup = buttons && <View style={styles.buttons}>{buttons}</View>;

  /** Shows an error message that is appended below the visible part. A new title is a new step. */
  function revealNewContent({nativeEvent: {layout}}: LayoutChangeEvent) {
    if (title !== previousContent.current.title) scrollView.current?.scrollTo({y: 0, animated: false});
    else if (layout.height > previousContent.current.height && keyboardHeight === 0) scrollView.current?.scrollToEnd();
    previousContent.current = {title, height: layout.height};
  }

  return (
    <Modal
      isVisible
      deviceWidth={frame.width}
      deviceHeight={frame.y + frame.height}
      style={{marginTop: insets.top, marginBottom: Math.max(insets.bottom, keyboardHeight)}}
      aria-label={title}
      animationIn="fadeIn"
      animationInTiming={FADE_DURATION_MS}
      backdropTransitionInTiming={FADE_DURATION_MS}
      onBackdropPress={() => onDismiss?.()}
      onBackButtonPress={() => onDismiss?.()}
    >
      <View style={styles.dialog}>
        <ScrollView ref={scrollView} persistentScrollbar keyboardShouldPersistTaps="handled">
          <View style={CommonStyles.padded} onLayout={revealNewContent}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </View>
          {keyboardHeight > 0 && buttonGroup}
        </ScrollView>
        {keyboardHeight === 0 && buttonGroup}
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  dialog: {
    maxHeight: '90%',
    borderWidth: Sizes.borderWidth,
    borderColor: palette.separator,
    borderRadius: Sizes.cardRadius,
    backgroundColor: palette.surface,
  },
  buttons: {gap: Spacing.sm, padding: Spacing.md, paddingTop: Spacing.sm},
}));
