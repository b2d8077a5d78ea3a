import type {ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';

import {useAppSelector} from '../../Stores/Hooks';
import {DarkPalette, DimPalette, LightPalette, PaletteContext} from '../../Theme';
import {selectNight} from '../../Stores/Measurement/Selectors';

export function PaletteProvider({children}: {children: ReactNode}) {
  const systemPalette = useColorScheme() === 'dark' ? DarkPalette : LightPalette;
  const isNight = useAppSelector(selectNight) !== null;
  return (
    <PaletteContext value={isNight ? DimPalette : systemPalette}>
      <StatusBar barStyle={isNight ? 'light-content' : 'dark-content'} />
      {children}
    </PaletteContext>
  );
}
