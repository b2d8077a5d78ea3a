import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {CommonStyles, createThemedStyles, Sizes} from '../Theme';
import {AppText} from './AppText';

const FADE_DURATION_MS = 120;

interface CentredModalProps {
  title: string;
  children: ReactNode;
  onDismiss?(): void;
}

/** Open while mounted. Closing has no animation, since iOS cannot present a modal while another is leaving. */
export function CentredModal({title, children, onDismiss}: CentredModalProps) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // The modal's own `avoidKeyboard` does nothing on Android, where an edge-to-edge window is not resized.
  const keyboardHeight = useKeyboardState(state => state.height);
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
        <ScrollView contentContainerStyle={CommonStyles.padded} keyboardShouldPersistTaps="handled">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(palette => ({
  dialog: {maxHeight: '90%', borderRadius: Sizes.cardRadius, backgroundColor: palette.surface},
}));
