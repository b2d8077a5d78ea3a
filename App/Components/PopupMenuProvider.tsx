import type {ReactNode} from 'react';
import {MenuProvider} from 'react-native-popup-menu';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Sizes} from '../Theme';

/** Keeps menus between the app bar and the home bar. The library's default is 30 points from either edge. */
export function PopupMenuProvider({children}: {children: ReactNode}) {
  const insets = useSafeAreaInsets();
  const safeArea = {paddingTop: insets.top + Sizes.appBarHeight, paddingBottom: insets.bottom};
  return (
    <MenuProvider backHandler customStyles={{safeArea}}>
      {children}
    </MenuProvider>
  );
}
