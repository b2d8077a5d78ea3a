import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CommonStyles, createThemedStyles, Spacing} from '../Theme';
import {AppBar, type AppBarProps} from './AppBar';

interface ScreenLayoutProps extends AppBarProps {
  /** False when the content scrolls itself, such as a FlatList or the map. It then has no padding. */
  isScrollable?: boolean;
  /** A change scrolls the content to its top. */
  scrollResetKey?: string;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ScreenLayout({
  isScrollable = true,
  scrollResetKey,
  footer,
  children,
  ...appBarProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({y: 0, animated: false});
  }, [scrollResetKey]);
  return (
    // The tab bar includes the bottom inset.
    <View style={[styles.screen, {paddingBottom: tabBarHeight === undefined ? insets.bottom : 0}]}>
      <AppBar {...appBarProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollView}
          style={CommonStyles.fill}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          bottomOffset={footerHeight + Spacing.xl}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={CommonStyles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{opened: tabBarHeight ?? insets.bottom}}>
          <View style={styles.footer} onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
  content: {...CommonStyles.padded, flexGrow: 1},
  footer: {
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.separator,
    backgroundColor: palette.background,
  },
}));
